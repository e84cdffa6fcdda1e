import fc from 'fast-check';

import { MAX_REPLY_LENGTH } from '@/metrics/protocol';
import { absenceOf } from '@/metrics/snapshot';

import { createHelperSource } from './helper-source';
import { createStandInHelper } from './testing/stand-in-helper';

function setUp(behaviour, isExpected = true) {
  const client = createStandInHelper(behaviour);
  const onVersion = jest.fn();
  const source = createHelperSource({ client, parts: ['fan'], isExpected: () => isExpected, onVersion });
  return { client, onVersion, read: () => source.read(['fan']) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each(['1.5.0', '1.10.0', '2.0.0-beta'])(
  'helper %s gives its samples and its version',
  async (version) => {
    const { read, onVersion } = setUp({ version });
    expect(await read()).toEqual({ samples: [{ kind: 'fan', sourceId: '0', value: 1820, unit: 'rpm' }] });
    expect(onVersion).toHaveBeenCalledWith(version);
  },
);

test.each(['1.4.9', '0.9.0', 'dev'])('helper %s is outdated, whatever else it says', async (v) => {
  const { read, onVersion } = setUp({ rawReply: JSON.stringify({ v, samples: 'an older form' }) });
  expect(absenceOf(await read(), 'fan')).toBe('helperOutdated');
  expect(onVersion).toHaveBeenCalledWith(v);
});

test.each([
  ['stopped', { isRunning: false }],
  ['late', { delayMs: 2001 }],
  ['not JSON', { rawReply: '<html>' }],
  ['malformed', { rawReply: '{"v":"1.5.0","samples":[{"kind":"fan"}]}' }],
  ['huge', { rawReply: '{"v":"1.5.0","samples":[]}'.padEnd(MAX_REPLY_LENGTH + 1) }],
])('a helper that is %s is required within 2 s, and readings resume', async (_, behaviour) => {
  const { client, read, onVersion } = setUp(behaviour);
  const reading = read();
  await jest.advanceTimersByTimeAsync(2000);
  expect(absenceOf(await reading, 'fan')).toBe('helperRequired');
  expect(onVersion).not.toHaveBeenCalled();

  Object.assign(client, { isRunning: true, delayMs: 0, rawReply: undefined });
  expect((await read()).samples).toHaveLength(1);
});

test('where no helper is expected, its parts are unavailable and it is rarely looked for', async () => {
  const { client, read } = setUp({ isRunning: false }, false);
  for (let minute = 0; minute < 6; minute++) {
    expect(absenceOf(await read(), 'fan')).toBe('unavailable');
    jest.advanceTimersByTime(60_000);
  }
  expect(client.requests).toHaveLength(2);
});

test('any reply gives finite values or a reason', async () => {
  const sample = fc.record({
    kind: fc.constant('fan'),
    sourceId: fc.string(),
    unit: fc.string(),
    value: fc.jsonValue(),
  });
  const reply = fc.record({
    v: fc.constant('1.5.0'),
    samples: fc.array(sample, { minLength: 1, maxLength: 2 }),
  });
  await fc.assert(
    fc.asyncProperty(fc.oneof(fc.string(), fc.json(), reply.map(JSON.stringify)), async (rawReply) => {
      const { samples, missing } = await setUp({ rawReply }).read();
      expect(samples.every(({ value }) => value === null || Number.isFinite(value))).toBe(true);
      expect(samples.length > 0 || missing.fan.reason === 'helperRequired').toBe(true);
    }),
  );
});
