import * as v from 'valibot';

import { measure } from '@/metrics/measure';
import { absenceOf, snapshotSchema } from '@/metrics/snapshot';
import { SECOND } from '@/metrics/time';

import { RIGS } from './testing/rigs';

describe.each(Object.keys(RIGS))('the %s source', (name) => {
  let rig, baselines;

  /** What the sampler would show for a part, `seconds` after its last reading. */
  async function shown(part, seconds = 1) {
    jest.advanceTimersByTime(seconds * SECOND);
    const result = measure(part, await rig.source.read([part]), baselines[part]);
    baselines[part] = result.baseline;
    return result.values ?? result;
  }

  beforeEach(() => {
    jest.useFakeTimers();
    rig = RIGS[name]();
    baselines = {};
  });
  afterEach(() => rig.close());

  it('gives every part that it claims, in the shared shape', async () => {
    const snapshot = await rig.source.read(rig.source.parts);
    expect(v.safeParse(snapshotSchema, snapshot).issues).toBeUndefined();
    const given = rig.source.parts.filter((part) => typeof measure(part, snapshot) !== 'string');
    expect(given).toEqual(rig.source.parts);
  });

  it('gives only what it is asked for', async () => {
    const { clock, samples, missing, ...parts } = await rig.source.read(['memory']);
    expect([Object.keys(parts), samples]).toEqual([['memory'], []]);
  });

  it('takes a baseline, then measures the processor and each core', async () => {
    expect((await shown('cpu')).cpu).toBe('waiting');
    const { cpu, cpuCore } = await shown('cpu', 2);
    expect([cpu, ...cpuCore.map(({ reading }) => reading)]).toEqual([25, 25, 25]);
  });

  it('counts used memory once', async () => {
    expect((await shown('memory')).ram).toBe(50);
  });

  it('counts traffic once under a VPN, per second of the interval', async () => {
    await shown('network');
    expect(await shown('network', 10)).toMatchObject({ netDown: 2e6, netUp: 1e5 });
  });

  it.each([
    ['network', 'netDown', 2e6, 2 ** 32 / 2e6],
    ['cpu', 'cpu', 25, 2 ** 32 / 150],
  ])('keeps %s steady as a counter passes 32 bits', async (part, metric, expected, wrapsAt) => {
    rig.reboot(Math.floor(wrapsAt) - 3);
    await shown(part);
    expect((await shown(part, 4))[metric]).toBeCloseTo(expected);
  });

  it('plots nothing for an interface whose counters restart, then recovers', async () => {
    const wifi = async () =>
      (await shown('network')).linkDown.find(({ id }) => /^(en|wlan)0$/.test(id)).reading;
    await wifi();
    rig.restartLinks();
    expect([await wifi(), await wifi()]).toEqual(['noValue', 2e6]);
  });

  it('keeps its boot id and counts sleep, and starts afresh after a reboot', async () => {
    const clock = async () => (await rig.source.read(['network'])).clock;
    const first = await clock();
    await shown('network', 3600);
    expect(await clock()).toEqual({ bootId: first.bootId, elapsedMs: first.elapsedMs + 3600 * SECOND });

    rig.reboot(9000);
    expect((await clock()).bootId).not.toBe(first.bootId);
    expect((await shown('network')).netDown).toBe('waiting');
  });

  it.each(['deny', 'garble'])('loses only the part that is spoilt (%s), and says why', async (spoil) => {
    rig[spoil]();
    const snapshot = await rig.source.read(['cpu', 'memory']);
    expect(snapshot.memory).toBeUndefined();
    expect(snapshot.missing).toEqual({ memory: { reason: 'unavailable', detail: expect.any(String) } });
    expect(snapshot.cpu).toBeDefined();
  });

  it('answers "unavailable" instead of throwing when nothing is behind it', async () => {
    rig.cutOff();
    const snapshot = await rig.source.read(['cpu', 'memory']);
    expect([absenceOf(snapshot, 'cpu'), snapshot.cpu, snapshot.memory]).toEqual([
      'unavailable',
      undefined,
      undefined,
    ]);
  });
});
