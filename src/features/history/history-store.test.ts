import fc from 'fast-check';

import { DAY, HOUR, MINUTE, SECOND } from '@/metrics/time';

import { CPU, historyRig, START, useFakeTime } from './testing/rig';

const FAN = { metric: 'fan', sourceId: 'left', label: "Left'); --" };
let rig;
useFakeTime();
beforeEach(async () => (rig = await historyRig()));

async function sampleAndSave(value) {
  rig.sample(value);
  await rig.store.flush();
}

describe('recording', () => {
  test('a sample is read once, before and after it is written, and is written within 10 s', async () => {
    rig.sample(40);
    const expected = { min: 40, avg: 40, max: 40, covered: SECOND };
    expect((await rig.last(HOUR)).stats).toEqual(expected);
    expect(await rig.rows('runs')).toBe(0);
    await jest.advanceTimersByTimeAsync(10 * SECOND);
    expect((await rig.last(HOUR)).stats).toEqual(expected);
    await rig.relaunch();
    expect((await rig.last(DAY)).stats).toEqual(expected);
  });

  test('unwritten samples are recovered once by a later launch, unless they were erased', async () => {
    rig.sample(10);
    const writing = rig.store.flush();
    await Promise.resolve();
    rig.sample(30);
    const { unwritten } = rig.store;
    expect(unwritten.map(({ value }) => value)).toEqual([10, 30]);
    await writing;
    for (let launch = 0; launch < 2; launch++) {
      await rig.relaunch();
      rig.store.recover(unwritten);
      await rig.store.flush();
      expect((await rig.last(DAY)).stats).toMatchObject({ avg: 20, covered: 2 * SECOND });
    }
    await rig.store.erase(['cpu']);
    await rig.relaunch();
    rig.store.recover(unwritten);
    expect((await rig.last(DAY)).stats).toBeNull();
  });

  test('rollups give the statistics that their samples did, however those were batched', async () => {
    const step = fc.record({
      gap: fc.constantFrom(0, 0, 7, 25 * MINUTE),
      span: fc.integer({ min: 400, max: 30_000 }),
      value: fc.nat(100),
      saves: fc.boolean(),
    });
    const holds = async (steps) => {
      await rig.store.erase(['cpu']);
      rig.pass(SECOND);
      const points = [];
      for (const { gap, span, value, saves } of steps) {
        rig.pass(gap);
        rig.sample(value, { span });
        points.push({ at: Date.now(), span, value });
        if (saves) await rig.store.flush();
      }
      await rig.store.flush();
      const recent = points.filter(({ at }) => at >= Date.now() - HOUR);
      expect((await rig.last(HOUR)).buckets).toMatchObject(recent);
      const covered = points.reduce((sum, { span }) => sum + span, 0);
      const values = points.map(({ value }) => value);
      for (const wait of [0, 3 * HOUR]) {
        rig.pass(wait);
        const { stats } = await rig.last(DAY);
        expect(stats).toMatchObject({ min: Math.min(...values), max: Math.max(...values), covered });
        expect(stats.avg).toBeCloseTo(points.reduce((sum, p) => sum + p.value * p.span, 0) / covered, 6);
      }
    };
    await fc.assert(fc.asyncProperty(fc.array(step, { minLength: 1, maxLength: 20 }), holds), {
      numRuns: 30,
    });
  });

  test('a one-second spike keeps its time at 30 days, and its length while samples remain', async () => {
    for (const value of [5, 5, 97, 5, 5]) rig.sample(value);
    await rig.store.flush();
    const at = START + 3 * SECOND;
    expect((await rig.last(30 * DAY)).peaks).toEqual([{ at, value: 97, lasted: SECOND }]);
    rig.pass(20 * DAY);
    const { peaks, buckets } = await rig.last(30 * DAY);
    expect(peaks).toEqual([{ at, value: 97 }]);
    expect(buckets).toMatchObject([{ at: START + 5 * SECOND, span: 5 * SECOND, min: 5, max: 97 }]);
  });

  test('a moment has every series: its samples, or later its hour', async () => {
    for (const value of [10, 30]) {
      rig.sample(value);
      rig.sample(value * 100, { series: FAN, span: 2 * SECOND });
      await rig.store.flush();
    }
    const values = (cpu) => [
      { ...CPU, value: cpu },
      { ...FAN, value: cpu * 100 },
    ];
    const at = START + 4.5 * SECOND;
    expect(await rig.store.momentAt(at)).toEqual({ precision: 'sample', values: values(30) });
    rig.pass(DAY);
    expect(await rig.store.momentAt(at)).toEqual({ precision: 'hour', values: values(20) });
    expect(await rig.store.seriesOf('fan')).toEqual([FAN]);
  });

  test('the last 60 samples come back after a relaunch', async () => {
    for (let value = 0; value < 90; value++) rig.sample(value);
    await rig.store.flush();
    rig.pass(HOUR);
    await rig.relaunch();
    const [{ points }] = await rig.store.trails();
    expect(points.map((point) => point.value)).toEqual([...Array(90).keys()].slice(30));
  });

  test('a batch that fails halfway leaves nothing, and is written once when there is room', async () => {
    await sampleAndSave(10);
    await rig.database.run(
      "CREATE TRIGGER full BEFORE INSERT ON facts BEGIN SELECT raise(FAIL, 'full'); END",
    );
    await expect(sampleAndSave(20)).rejects.toThrow('full');
    expect((await rig.last(HOUR)).stats.avg).toBe(15);
    await rig.database.run('DROP TRIGGER full');
    await sampleAndSave(60);
    rig.pass(3 * HOUR);
    expect((await rig.last(DAY)).stats).toEqual({ min: 10, avg: 30, max: 60, covered: 3 * SECOND });
  });

  test('erasing takes written and pending samples of that kind alone', async () => {
    rig.sample(900, { series: FAN });
    await sampleAndSave(10);
    rig.sample(950, { series: FAN });
    await rig.store.erase(['fan']);
    await rig.store.flush();
    expect((await rig.last(DAY, FAN)).stats).toBeNull();
    expect(await rig.store.seriesOf('fan')).toEqual([]);
    expect(rig.onErase).toHaveBeenCalledWith(['fan']);
    expect((await rig.last(DAY)).stats.avg).toBe(10);
  });
});

describe('age and the clock', () => {
  test('samples go after 2 hours and rollups after the retention', async () => {
    await sampleAndSave(10);
    rig.pass(8 * DAY);
    await sampleAndSave(20);
    expect([await rig.rows('runs'), await rig.rows('rollups')]).toEqual([1, 2]);
    rig.retentionDays = 7;
    expect((await rig.last(30 * DAY)).stats.min).toBe(20);
    rig.store.purgeSoon();
    await sampleAndSave(20);
    expect(await rig.rows('rollups')).toBe(1);
  });

  test.each([
    ['while open', 210, () => {}],
    ['while open', -210, () => {}],
    ['while closed', 210, () => rig.relaunch()],
    ['over a reboot', 210, () => ((rig.bootId += '+'), rig.relaunch())],
    ['over a reboot', -210, () => ((rig.bootId += '+'), rig.relaunch())],
  ])('%s, a clock set by %i days and then back loses nothing', async (_, days, between) => {
    await sampleAndSave(10);
    jest.setSystemTime(Date.now() + days * DAY);
    await between();
    await sampleAndSave(50);
    rig.pass(2 * HOUR);
    await sampleAndSave(60);
    expect((await rig.last(DAY)).stats).toMatchObject({ min: 50, max: 60 });
    jest.setSystemTime(Date.now() - days * DAY);
    await between();
    await sampleAndSave(30);
    expect((await rig.last(30 * DAY)).stats).toMatchObject({ min: 10, avg: 20, max: 30 });

    rig.pass(DAY);
    await sampleAndSave(20);
    expect(await rig.rows('rollups')).toBe(3);
  });

  test('the purge still runs when no reading comes with a clock', async () => {
    await sampleAndSave(10);
    rig.pass(DAY);
    await rig.relaunch();
    for (let tick = 0; tick < 6; tick++) rig.sample(20, { parts: { clock: undefined } });
    await rig.store.flush();
    expect(await rig.rows('runs')).toBe(1);
  });
});

describe('time away', () => {
  const look = (busy, idle, rxBytes) => {
    const ticks = { busy: [busy], idle: [idle] };
    const link = { id: 'en0', type: 'wifi', counted: true, rxBytes, txBytes: 1 };
    const tunnel = { ...link, id: 'tun0', counted: false };
    const cpu = { method: 'ticks', bits: 64, total: ticks, cores: [{ id: '0', ...ticks }] };
    rig.sample(1, { parts: { cpu, network: { bits: 64, interfaces: [link, tunnel] } } });
  };
  const aways = () => rig.store.awayIn({ from: START, to: Date.now() });
  beforeEach(async () => {
    look(0, 0, 100);
    look(100, 100, 500);
    await rig.store.flush();
    rig.pass(9 * HOUR);
    await rig.relaunch();
  });

  test('is measured across a relaunch, and kept', async () => {
    look(410, 790, 1.2e9 + 500);
    const expected = [{ from: START + 2 * SECOND, to: Date.now(), cpuPercent: 31, bytesMoved: 1.2e9 }];
    expect(await aways()).toEqual(expected);
    await rig.store.flush();
    await rig.relaunch();
    expect(await aways()).toEqual(expected);
    await rig.store.erase(['cpu']);
    expect(await aways()).toEqual([{ ...expected[0], cpuPercent: undefined }]);
  });

  test('says nothing of bytes after a reset', async () => {
    look(200, 200, 7);
    expect(await aways()).toEqual([{ from: expect.any(Number), to: Date.now(), cpuPercent: 50 }]);
  });

  test('says nothing after a reboot', async () => {
    rig.bootId = 'second';
    look(900, 900, 9000);
    expect(await aways()).toEqual([]);
  });
});
