import fc from 'fast-check';

import { METRICS } from './catalogue';
import { measure } from './measure';
import { parseMeminfo } from './meminfo';
import { pressureBand } from './pressure';

const at = (elapsedMs, parts, bootId = 'a') => ({ samples: [], clock: { bootId, elapsedMs }, ...parts });
const between = (part, before, after) => measure(part, after, measure(part, before).baseline).values;
const ticks = (total, cores = [], bits = 64) => ({ cpu: { method: 'ticks', bits, total, cores } });
const core = (id, busy, idle) => ({ id, busy: [busy], idle: [idle] });
const sensor = (kind, ...values) =>
  measure(kind, { samples: values.map((value, id) => ({ kind, sourceId: `${id}`, value, unit: '' })) })
    .values[kind];

describe('processor', () => {
  const load = (before, after, bits) =>
    between('cpu', at(0, ticks(before, [], bits)), at(1000, ticks(after, [], bits))).cpu;

  it('waits for a second reading, also after a reboot', () => {
    const counters = ticks({ busy: [5], idle: [5] });
    expect(measure('cpu', at(0, counters)).values.cpu).toBe('waiting');
    expect(between('cpu', at(0, counters), at(1000, counters, 'b')).cpu).toBe('waiting');
  });

  it('keeps the sample when iowait steps back', () => {
    expect(load({ busy: [0], idle: [0, 10] }, { busy: [25], idle: [75, 9] })).toBe(25);
  });

  it('follows a 32-bit counter through its wrap', () => {
    expect(load({ busy: [2 ** 32 - 10], idle: [0] }, { busy: [30], idle: [60] }, 32)).toBe(40);
  });

  it('has no value when no tick passed', () => {
    expect(load({ busy: [5], idle: [5] }, { busy: [5], idle: [5] })).toBe('noValue');
  });

  it('keeps the ids of cores, without a spike, when others go offline', () => {
    const all = ['0', '1', '2', '3'].map((id) => core(id, 100, 1000));
    const values = between(
      'cpu',
      at(0, ticks({ busy: [400], idle: [4000] }, all)),
      at(1000, ticks({ busy: [440], idle: [2160] }, [core('0', 110, 1090), core('2', 130, 1070)])),
    );
    expect(values).toMatchObject({ cpu: 20, cpuBusiest: 30 });
    expect(values.cpuCore).toEqual([
      { id: '0', reading: 10 },
      { id: '2', reading: 30 },
    ]);
  });

  it('estimates load from idle time, and gives only the clock speed when that is not sane', () => {
    const idle = (idleMs) => ({ cpu: { method: 'residency', cores: [{ id: '0', idleMs, hertz: 1.8e9 }] } });
    expect(between('cpu', at(0, idle(100)), at(1000, idle(850))).cpu).toBe(25);
    expect(between('cpu', at(0, idle(100)), at(1000, idle(9000)))).toMatchObject({
      cpu: 'noValue',
      cpuClock: 1.8e9,
    });
  });

  it('is within 0 to 100 or absent, for any counters', () => {
    const counters = fc.array(fc.integer({ min: 0, max: 2 ** 32 }), { maxLength: 4 });
    const any = fc.record({ busy: counters, idle: counters });
    fc.assert(
      fc.property(any, any, fc.constantFrom(32, 64), (before, after, bits) => {
        const cpu = load(before, after, bits);
        expect(cpu === 'noValue' || (cpu >= 0 && cpu <= 100)).toBe(true);
      }),
    );
  });
});

describe('memory', () => {
  const values = (memory) => measure('memory', at(0, { memory })).values;

  it('does not count the cache as used', () => {
    const memory = parseMeminfo('MemTotal: 16268680 kB\nMemFree: 349408 kB\nMemAvailable: 8366284 kB\n');
    expect(values(memory).ram).toBeCloseTo(48.6, 1);
  });

  it("counts Apple's compressed memory once", () => {
    expect(values({ total: 100, app: 40, wired: 20, compressed: 10 })).toMatchObject({
      ram: 70,
      pressure: 70,
      ramFree: 30,
    });
  });

  it('has no swap when its size is 0, and no share when more is available than exists', () => {
    const result = values({ total: 100, available: 200, swapTotal: 0, swapUsed: 0 });
    expect([result.swap, result.ram, result.ramUsed]).toEqual([undefined, 'noValue', 'noValue']);
  });

  it('bands pressure at 70 and 90', () => {
    expect([69.9, 70, 89.9, 90].map(pressureBand)).toEqual(['normal', 'warn', 'warn', 'critical']);
  });
});

describe('disk', () => {
  const disks = (sizes) => ({
    diskIO: {
      disks: Object.entries(sizes).map(([id, bytes]) => ({ id, readBytes: 0, writtenBytes: bytes })),
    },
  });

  it('is not disturbed by a disk that appears, vanishes or resets', () => {
    const values = between(
      'diskIO',
      at(0, disks({ a: 0, b: 9e9, c: 9e9 })),
      at(2000, disks({ a: 1e8, c: 5, d: 9e9 })),
    );
    expect(values).toEqual({ diskRead: 0, diskWrite: 5e7 });
  });

  it('leaves reserved blocks out of the percentage, as df does', () => {
    expect(
      measure('diskSpace', at(0, { diskSpace: { total: 100, used: 45, free: 45 } })).values.diskPercent,
    ).toBe(50);
  });
});

describe('battery', () => {
  const values = (battery) => measure('battery', at(0, { battery })).values;

  it('shows a level of 117 as 100, and a fault code as nothing', () => {
    expect([117, 255, -1, 0].map((level) => values({ level }).battery)).toEqual([
      100,
      'noValue',
      'noValue',
      0,
    ]);
  });

  it('works out health from both capacities, when they are plausible', () => {
    expect(values({ fullCapacity: 4000, designCapacity: 5000 }).batteryHealth).toBe(80);
    expect(values({ fullCapacity: 1, designCapacity: 5000 }).batteryHealth).toBe('noValue');
    expect(values({ fullCapacity: 4000, designCapacity: 0 }).batteryHealth).toBe('noValue');
    expect(values({ fullCapacity: 4000 }).batteryHealth).toBeUndefined();
  });

  it('takes 0 cycles as unknown', () => {
    expect(values({ cycles: 0 }).batteryCycles).toBe('noValue');
  });
});

describe('sensors', () => {
  it('drops impossible temperatures and shows the hottest package', () => {
    expect([sensor('cpuTemp', 3892313.987), sensor('cpuTemp', 0)]).toEqual(['noValue', 'noValue']);
    expect(sensor('cpuTemp', 0, 55, 61)).toBe(61);
  });

  it('keeps a stopped fan, and drops an accessory level of 127', () => {
    expect(sensor('fan', 0)[0].reading).toBe(0);
    expect(sensor('btBattery', 127, null).map((device) => device.reading)).toEqual(['noValue', 'noValue']);
  });

  it("passes on the source's reason for a missing part", () => {
    expect(measure('fan', { samples: [] })).toBe('unavailable');
    expect(measure('fan', { samples: [], missing: { fan: { reason: 'helperRequired' } } })).toBe(
      'helperRequired',
    );
  });

  it('never lets a value out of bounds through', () => {
    fc.assert(
      fc.property(fc.constantFrom('fan', 'gpu', 'btBattery'), fc.double(), (kind, value) => {
        const [{ reading }] = sensor(kind, value);
        const [low, high] = METRICS[kind].bounds;
        expect(reading).toBe(value >= low && value <= high ? value : 'noValue');
      }),
    );
  });
});
