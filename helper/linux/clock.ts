import { uptime } from 'node:os';

import type { Clock } from '@/metrics/snapshot';

import type { Files } from './files';
import { createElapsed } from '../elapsed';

const UPTIME = /^\d{1,12}(\.\d+)?(?= |$)/;
const UPTIME_STEP_MS = 10;

export function createClock(files: Files): () => Clock {
  const elapsed = createElapsed(UPTIME_STEP_MS);
  let bootId = 'unknown';
  let seconds: number | undefined;
  return () => {
    // A file caught in the middle of a rewrite is empty, which is not a reboot.
    bootId = files.text('/proc/sys/kernel/random/boot_id')?.slice(0, 64) || bootId;
    const written = files.text('/proc/uptime')?.match(UPTIME)?.[0];
    if (written) seconds = Number(written);
    return { bootId, elapsedMs: elapsed(seconds ?? uptime()) };
  };
}
