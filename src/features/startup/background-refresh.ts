import { sampler } from '@/features/sampling/sampler';
import { SECOND } from '@/metrics/time';

import { flushServices, whenAttached } from './lifecycle';

async function refresh(): Promise<void> {
  await whenAttached();
  if (!sampler.isRunning) {
    // Load and rates are differences, so they need two readings.
    await sampler.sampleNow();
    await new Promise((resolve) => setTimeout(resolve, SECOND));
    await sampler.sampleNow();
  }
  await flushServices();
}

let running: Promise<void> | undefined;

/** Takes readings, saves them with the data usage, and redraws the widgets. Calls that overlap share one run. */
export function refreshInBackground(): Promise<void> {
  return (running ??= refresh().finally(() => (running = undefined)));
}
