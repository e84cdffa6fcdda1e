import { inBackground } from './background';

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

const pass = (ms) => jest.advanceTimersByTimeAsync(ms);
const slowClock = () => jest.fn(() => new Promise((resolve) => setTimeout(() => resolve(Date.now()), 400)));

test('runs only while it is asked, and has a fresh value for each ask', async () => {
  const reader = slowClock();
  const read = inBackground(reader);
  await pass(60_000);
  expect(reader).not.toHaveBeenCalled();

  expect(read()).toEqual({ reason: 'waiting' });
  await pass(10_000);
  read();
  await pass(10_000);
  expect(Date.now() - read()).toBeLessThan(500);

  await pass(600_000);
  expect(reader).toHaveBeenCalledTimes(3);
  expect(read()).toEqual({ reason: 'waiting' });
});

test('a reader that hangs is not started again, and its last value expires', async () => {
  const reader = jest
    .fn()
    .mockResolvedValueOnce(1)
    .mockReturnValue(new Promise(() => {}));
  const read = inBackground(reader);
  for (let second = 0; second < 40; second++) {
    read();
    await pass(1000);
  }
  expect(read()).toEqual({ reason: 'noValue' });
  expect(reader).toHaveBeenCalledTimes(2);
});

test('a reader that fails gives its reason and is tried less often', async () => {
  const reader = jest.fn().mockRejectedValue(new Error('No driver'));
  const read = inBackground(reader);
  for (let second = 0; second < 15; second++) {
    read();
    await pass(1000);
  }
  expect(read()).toEqual({ reason: 'unavailable', detail: 'No driver' });
  expect(reader).toHaveBeenCalledTimes(2);
});
