import { createAndroidDecoders } from './android-decoders';
import { createDeviceSource } from './device-source';
import { installFakePhone } from './testing/fake-phone';
import { GIB } from './testing/raw-replies';

let phone, source;
beforeEach(() => {
  phone = installFakePhone('android');
  source = createDeviceSource(createAndroidDecoders());
});

/** What a part comes to when the native code returns `raw` for it. */
async function decode(part, raw) {
  if (raw) phone.values[part] = raw;
  const snapshot = await source.read([part]);
  return snapshot.missing[part]?.reason ?? snapshot[part] ?? snapshot.samples[0].value;
}

describe('processor', () => {
  const core = { online: '1\n', kilohertz: '300000\n', idleMicros: ['1000\n', '4000\n'] };

  it('leaves out an offline core, and the others keep their ids', async () => {
    expect((await decode('cpu', { cores: [core, { ...core, online: '0\n' }, core] })).cores).toEqual([
      { id: '0', idleMs: 5, hertz: 3e8 },
      { id: '2', idleMs: 5, hertz: 3e8 },
    ]);
  });

  it.each([[[]], [['', '']], [['1000\n', '']], [['0\n', '0\n']]])(
    'gives the clock speed alone when idle times read %j',
    async (idleMicros) => {
      expect((await decode('cpu', { cores: [{ ...core, idleMicros }] })).cores).toEqual([
        { id: '0', hertz: 3e8 },
      ]);
    },
  );

  it('is unavailable when every file is denied', async () => {
    expect(await decode('cpu', { cores: [{ online: null, kilohertz: null, idleMicros: [] }] })).toBe(
      'unavailable',
    );
  });

  it('counts the phone’s sleep as idle, and not the jitter between its two clocks', async () => {
    const idleAt = async (elapsedMs, awakeMs) => {
      phone.clock = { elapsedMs, awakeMs };
      return (await decode('cpu', { cores: [core] })).cores[0].idleMs;
    };
    expect(await idleAt(90_000, 30_000)).toBe(60_005);
    expect(await idleAt(91_000, 31_001)).toBe(60_005);
  });
});

it.each([
  ['the hottest core, not the trip point', undefined, 47],
  ['past a broken sensor', ['3892313987\n', '39000\n', null], 39],
  ['no value from a sensor that reads 0', ['0\n'], null],
  ['nothing when denied', [null], 'unavailable'],
  ['nothing without zones', [], 'unavailable'],
])('temperature reads %s', async (_, temps, expected) => {
  expect(await decode('cpuTemp', temps && { zones: temps.map((temp) => ({ type: 'BIG\n', temp })) })).toBe(
    expected,
  );
});

it.each([
  ['12 %\n', null, 12],
  ['0\n', '   5 10\n', 0],
  [null, ' 250000 1000000\n', 25],
  [null, '      0       0\n', 0],
  [null, null, 'unavailable'],
  ['', '', 'unavailable'],
])('graphics reads %j and %j', async (percent, busyAndTotal, expected) => {
  expect(await decode('gpu', { percent, busyAndTotal })).toBe(expected);
});

it.each([
  [0, 'nominal'],
  [2, 'fair'],
  [3, 'serious'],
  [6, 'critical'],
])('thermal status %d is %s', async (level, state) => {
  expect(await decode('thermal', { level })).toBe(state);
});

it('reads memory and swap from meminfo, or the summary where that is denied', async () => {
  expect(await decode('memory')).toMatchObject({ total: 4 * GIB, available: 2 * GIB, swapUsed: 0.5 * GIB });
  expect(await decode('memory', { totalBytes: 8, availableBytes: 3 })).toEqual({ total: 8, available: 3 });
});

describe('network', () => {
  it('lists the interfaces that have counters, by their transport', async () => {
    const { interfaces } = await decode('network');
    expect(interfaces.map(({ id, type }) => [id, type])).toEqual([
      ['wlan0', 'wifi'],
      ['rmnet_data1', 'cellular'],
    ]);
  });

  it('leaves out what an interface carried before the app first saw it, until the next boot', async () => {
    const firstSeen = { bootCount: phone.boots, rxBytes: 3e9, txBytes: 2e8 };
    const counters = async (rxBytes, txBytes) => {
      const interfaces = [{ name: 'rmnet0', transport: 0, rxBytes, txBytes, firstSeen }];
      const [link] = (await decode('network', { interfaces })).interfaces;
      return [link.rxBytes, link.txBytes];
    };
    expect(await counters(3e9, 2e8)).toEqual([0, 0]);
    expect(await counters(3e9 + 700, 2e8 + 50)).toEqual([700, 50]);
    phone.reboot(60);
    expect(await counters(4e9, 90)).toEqual([4e9, 90]);
  });

  it('before Android 12, gives the totals under the connection in use, as estimates under a VPN', async () => {
    const totals = async (transports) => {
      const { estimated, interfaces } = await decode('network', { transports, rxBytes: 9, txBytes: 4 });
      expect(interfaces).toMatchObject([{ id: 'total', counted: true, rxBytes: 9, txBytes: 4 }]);
      return [interfaces[0].type, estimated];
    };
    expect(await totals([0, 1])).toEqual(['wifi', false]);
    expect(await totals([4, 0])).toEqual(['cellular', true]);
    expect(await totals([])).toEqual(['cellular', false]);
  });

  it('is unavailable where the system keeps no totals', async () => {
    expect(await decode('network', { transports: [1], rxBytes: -1, txBytes: -1 })).toBe('unavailable');
  });
});
