import type { Missing } from '@/metrics/snapshot';

import { failure, isMissing } from './readers';

/** A little over the slowest refresh rate. After a longer silence, nobody was watching. */
const STALE_MS = 35_000;
/** Asks this close together belong to one tick of the app. */
const SAME_TICK_MS = 500;
const MARGIN_MS = 150;
/** How long to leave a reader alone after it found no hardware. */
const REST_MS = 9000;

/**
 * Turns a slow reader into one that answers at once from its last result. Each ask books one more run,
 * timed to finish just before the next ask, so nothing runs once the asking stops.
 */
export function inBackground<T>(read: () => Promise<T | Missing>): () => T | Missing {
  let last: { result: T | Missing; at: number; took: number } | undefined;
  let askedAt = -Infinity;
  let isRunning = false;
  let timer: NodeJS.Timeout | undefined;

  async function run() {
    if (isRunning) return;
    isRunning = true;
    const startedAt = Date.now();
    const result = await read().catch(failure);
    last = { result, at: Date.now(), took: Date.now() - startedAt };
    isRunning = false;
  }

  return () => {
    const now = Date.now();
    const age = last ? Math.abs(now - last.at) : Infinity;
    const foundNothing = isMissing(last?.result) && last.result.reason === 'unavailable';
    const interval = Math.abs(now - askedAt);
    if (interval >= SAME_TICK_MS) {
      askedAt = now;
      clearTimeout(timer);
      if (!foundNothing || age >= REST_MS) {
        const delay = last && interval < STALE_MS ? interval - last.took - MARGIN_MS : 0;
        timer = setTimeout(run, Math.max(0, delay)).unref();
      }
    }
    if (last && (age < STALE_MS || foundNothing)) return last.result;
    // A reader that hangs must not leave its last value posing as live.
    return { reason: isRunning && last ? 'noValue' : 'waiting' };
  };
}
