import AsyncStorage from '@react-native-async-storage/async-storage';

import { DAY, HOUR } from '@/metrics/time';

import { createBootTracker } from './boot-tracker';

const NOON = Date.UTC(2026, 4, 1, 12);
const FIRST = { elapsedMs: 5 * HOUR, wallMs: NOON };
const launch = (moment) => createBootTracker()(moment);

beforeEach(() => AsyncStorage.clear());

it.each([
  ['a relaunch', 7 * HOUR, 2 * HOUR, false],
  ['the clock set a day back', 7 * HOUR, 2 * HOUR - DAY, false],
  ['the clock set an hour ahead', 7 * HOUR, 3 * HOUR, false],
  ['a reboot a moment ago', 1000, 2 * HOUR, true],
  ['a reboot with a longer uptime than before', 9 * HOUR, 10 * HOUR, true],
])('judges %s', async (_, elapsedMs, later, rebooted) => {
  const before = await launch(FIRST);
  expect((await launch({ elapsedMs, wallMs: NOON + later })) !== before).toBe(rebooted);
});

it('keeps the id when the clock is set months ahead while the app runs, and at the next launch', async () => {
  const nameBoot = createBootTracker();
  const id = await nameBoot(FIRST);
  expect(await nameBoot({ elapsedMs: 6 * HOUR, wallMs: NOON + 210 * DAY })).toBe(id);
  expect(await launch({ elapsedMs: 7 * HOUR, wallMs: NOON + 210 * DAY + HOUR })).toBe(id);
});

it('names the boot when storage fails or is damaged', async () => {
  await AsyncStorage.setItem('last-boot', '{');
  const id = await launch(FIRST);
  AsyncStorage.getItem.mockRejectedValueOnce(new Error('locked'));
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('full'));
  expect(await launch(FIRST)).toBe(id);
});
