import * as v from 'valibot';

import { clockSchema, type Clock } from '@/metrics/snapshot';
import { DAY, MINUTE } from '@/metrics/time';

/** The wall clock and the one that runs from boot, when last seen together. */
export const clockWatchSchema = v.object({
  at: v.number(),
  clock: clockSchema,
  /** Set while the wall clock is in doubt: when it jumped, by its new time, and how long the doubt has left. */
  doubt: v.optional(v.object({ since: v.number(), leftMs: v.number() })),
});
export type ClockWatch = v.InferOutput<typeof clockWatchSchema>;

const MOST_DRIFT_MS = 5 * MINUTE;
/** Nothing measures the time that a device was off. Longer than this may be a wrong date. */
const LONGEST_SHUTDOWN_MS = 7 * DAY;

/** A wall clock that has jumped is doubted for a day, in case it is put right. */
export function watchClock(before: ClockWatch | undefined, at: number, clock: Clock): ClockWatch {
  if (!before) return { at, clock };
  const wallMs = at - before.at;
  const isSameBoot = clock.bootId === before.clock.bootId;
  const passedMs = isSameBoot ? clock.elapsedMs - before.clock.elapsedMs : wallMs;
  // A device that is seldom on must not be doubted for ever.
  const wasLongOff = !isSameBoot && wallMs > LONGEST_SHUTDOWN_MS && !before.doubt;
  if (wasLongOff || wallMs < -MOST_DRIFT_MS || Math.abs(wallMs - passedMs) > MOST_DRIFT_MS) {
    return { at, clock, doubt: { since: at, leftMs: DAY } };
  }
  if (!before.doubt || before.doubt.leftMs <= passedMs) return { at, clock };
  return { at, clock, doubt: { since: before.doubt.since, leftMs: before.doubt.leftMs - passedMs } };
}
