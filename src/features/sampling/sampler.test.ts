import { DEFAULTS } from '@/features/preferences/definitions';
import { setMetricSetting, usePreferences } from '@/features/preferences/preferences';
import { absentSnapshot } from '@/metrics/snapshot';

import { useLive } from './live-store';
import { clearTrails, restoreTrails } from './live-update';
import { Sampler } from './sampler';

const live = (metric) => useLive.getState().metrics[metric];
const pass = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);

/** A machine at 25 % load that receives 1 kB a second. */
function fakeSource(parts, delayMs = 30) {
  const source = {
    parts,
    asked: [],
    inFlight: 0,
    mostInFlight: 0,
    sleptMs: 0,
    failure: undefined,
  };
  source.read = async (asked) => {
    source.asked.push({ at: performance.now(), parts: asked });
    source.mostInFlight = Math.max(source.mostInFlight, ++source.inFlight);
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    source.inFlight--;
    if (source.failure instanceof Error) throw source.failure;
    if (source.failure) return absentSnapshot(asked, source.failure);
    const ms = performance.now() + source.sleptMs + 1;
    return {
      clock: { bootId: 'a', elapsedMs: ms },
      samples: [{ kind: 'fan', sourceId: '0', value: 1820, unit: 'rpm' }],
      cpu: { method: 'ticks', bits: 64, total: { busy: [ms], idle: [3 * ms] }, cores: [] },
      memory: { total: 100, available: 40 },
      network: { bits: 64, interfaces: [{ id: 'e', type: 'wired', counted: true, rxBytes: ms, txBytes: 0 }] },
    };
  };
  return source;
}

let sampler;
function start(...sources) {
  sampler = new Sampler();
  sampler.setSources(sources);
  sampler.start();
  return sources[0];
}

beforeEach(() => {
  jest.useFakeTimers();
  usePreferences.setState(DEFAULTS);
  useLive.setState(useLive.getInitialState());
});
afterEach(() => {
  sampler.stop();
  jest.useRealTimers();
});

it('shows levels at once and rates a second later, even at the slowest rate', async () => {
  setMetricSetting('cpu', { refreshSeconds: 30 });
  start(fakeSource(['cpu', 'memory']));
  await pass(0.1);
  expect([live('ram').reading, live('cpu').reading, live('diskRead').reading]).toEqual([
    60,
    'waiting',
    'unavailable',
  ]);
  await pass(1);
  expect(live('cpu').reading).toBe(25);
});

it('does not drift, and asks once for all that is due', async () => {
  const { asked } = start(fakeSource(['cpu', 'memory'], 300));
  await pass(600.5);
  expect(asked).toHaveLength(601);
  expect(asked.at(-1)).toEqual({ at: asked[0].at + 600_000, parts: ['cpu', 'memory'] });
  expect(live('cpu').points).toHaveLength(60);
});

it('keeps one request in flight, and lets a slow source hold up no other', async () => {
  const slow = start(fakeSource(['fan'], 7000), fakeSource(['memory']));
  void sampler.fetch('fan');
  await pass(20.5);
  expect(slow.mostInFlight).toBe(1);
  expect(live('ram').points).toHaveLength(21);
  expect(live('fan').reading).toBe(1820);
});

it('applies a new rate without waiting out the old one', async () => {
  setMetricSetting('ram', { refreshSeconds: 30 });
  start(fakeSource(['memory']));
  await pass(3.5);
  setMetricSetting('ram', { refreshSeconds: 1 });
  await pass(2);
  expect(live('ram').points.length).toBeGreaterThanOrEqual(3);
});

it('reads nothing for a metric that is off, or while stopped', async () => {
  setMetricSetting('cpu', { enabled: false });
  const { asked } = start(fakeSource(['cpu', 'memory']));
  await pass(2.5);
  sampler.stop();
  await pass(10);
  expect(asked.map(({ parts }) => parts)).toEqual([['memory'], ['memory'], ['memory']]);
  expect(live('cpu').reading).toBe('off');
});

it('leaves a gap after sleep, and no sample for it', async () => {
  const source = start(fakeSource(['network']));
  const samples = [];
  sampler.onTick((tick) => samples.push(...tick.samples.filter(({ metric }) => metric === 'netDown')));
  await pass(2.5);
  source.sleptMs = 3_600_000;
  await pass(2);
  expect(samples.map(({ span, value }) => [span, value])).toEqual(Array(3).fill([1000, 1000]));
});

it('withdraws every value when the helper stops, and resumes by itself', async () => {
  setMetricSetting('fan', { refreshSeconds: 30 });
  const source = start(fakeSource(['memory', 'fan']));
  await pass(1.5);
  source.failure = 'helperRequired';
  await pass(1);
  expect(live('fan')).toMatchObject({ reading: 'helperRequired', sources: [{ reading: 'helperRequired' }] });
  source.failure = undefined;
  await pass(1);
  expect(live('fan')).toMatchObject({ reading: 1820, points: { length: 2 } });
});

it('shows a source that throws as not available', async () => {
  start(fakeSource(['memory'])).failure = new Error('denied');
  await pass(1);
  expect(live('ram').reading).toBe('unavailable');
});

it('goes on when a listener throws', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  const later = jest.fn();
  start(fakeSource(['memory']));
  sampler.onTick(() => {
    throw new Error('broken');
  });
  sampler.onTick(later);
  await pass(2.5);
  expect(later).toHaveBeenCalledTimes(3);
  warn.mockRestore();
});

it('measures afresh when uptime starts again under the same boot id', async () => {
  const source = start(fakeSource(['cpu']));
  source.sleptMs = 3_600_000;
  await pass(1.5);
  source.sleptMs = 0;
  await pass(3);
  expect(live('cpu').points.map(({ value }) => value)).toEqual([25, 25, 25]);
});

it('puts restored points before live ones, and clears both', async () => {
  start(fakeSource(['fan']));
  await pass(0.5);
  restoreTrails([{ metric: 'fan', sourceId: '0', points: [{ at: 1, span: 1000, value: 900 }] }]);
  expect(live('fan').points.map((point) => point.value)).toEqual([900, 1820]);
  clearTrails(['fan']);
  expect([live('fan').points, live('fan').sources[0].points]).toEqual([[], []]);
});
