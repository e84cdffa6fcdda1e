import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';

import { MINUTE } from '@/metrics/time';

const KEY = 'last-boot';

const sighting = v.object({
  version: v.literal(1),
  id: v.string(),
  elapsedMs: v.number(),
  wallMs: v.number(),
});
type Sighting = v.InferOutput<typeof sighting>;
type Moment = Pick<Sighting, 'elapsedMs' | 'wallMs'>;

const bootTimeOf = ({ wallMs, elapsedMs }: Moment) => wallMs - elapsedMs;

/** Setting the clock moves the boot time too, but only a reboot puts it after the last time we ran. */
function rebootedSince(last: Sighting, now: Moment): boolean {
  return now.elapsedMs < last.elapsedMs || bootTimeOf(now) > last.wallMs;
}

async function identify(now: Moment): Promise<string> {
  const stored = await AsyncStorage.getItem(KEY).catch(() => null);
  const last = v.safeParse(v.pipe(v.string(), v.parseJson(), sighting), stored);
  return last.success && !rebootedSince(last.output, now) ? last.output.id : `${Math.round(bootTimeOf(now))}`;
}

/** Names the current boot on a system that gives no id for it. */
export function createBootTracker(): (now: Moment) => Promise<string> {
  // No process outlives a reboot, so the question is settled once.
  let settled: Promise<string> | undefined;
  let savedAt = -Infinity;

  return async (now) => {
    const id = await (settled ??= identify(now));
    if (Math.abs(now.wallMs - savedAt) > MINUTE) {
      savedAt = now.wallMs;
      const latest: Sighting = { version: 1, id, ...now };
      // A failed write leaves the sighting before it, which serves nearly as well.
      await AsyncStorage.setItem(KEY, JSON.stringify(latest)).catch(() => {});
    }
    return id;
  };
}
