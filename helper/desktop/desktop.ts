import { cpus, uptime } from 'node:os';

import { readBootId } from './boot-id';
import { cpuCounters, readDisks, readNetwork } from './counters';
import { readBattery, readBluetooth, readFans, readGpu, readMemory, readTemperature } from './gauges';
import { inBackground } from '../background';
import { createDiskSpaceReader } from '../disk-space';
import { createElapsed } from '../elapsed';
import { failure, isMissing, type Readers } from '../readers';

const UPTIME_STEP_MS = 1000;

/** macOS and Windows. Most of these readers start a process, so they answer from a cache. */
export async function createDesktopReaders(platform: string = process.platform): Promise<Readers> {
  const bootId = await readBootId(platform);
  const elapsed = createElapsed(UPTIME_STEP_MS);
  const now = () => ({ bootId, elapsedMs: elapsed(uptime()) });

  // A reply has one clock, and a cached counter makes a right rate only with the time when it was read.
  const counters = inBackground(async () => {
    const [network, diskIO] = await Promise.all([
      readNetwork(platform).catch(failure),
      readDisks().catch(failure),
    ]);
    return { network, diskIO, clock: now() };
  });
  function cached<Name extends 'network' | 'diskIO' | 'clock'>(name: Name) {
    const result = counters();
    return isMissing(result) ? result : result[name];
  }

  return {
    clock(parts) {
      const clock = parts.includes('network') || parts.includes('diskIO') ? cached('clock') : now();
      return isMissing(clock) ? now() : clock;
    },
    cpu: () => cpuCounters(cpus()),
    memory: inBackground(() => readMemory(platform)),
    diskSpace: createDiskSpaceReader(),
    diskIO: () => cached('diskIO'),
    network: () => cached('network'),
    battery: inBackground(readBattery),
    cpuTemp: inBackground(readTemperature),
    fan: inBackground(readFans),
    gpu: inBackground(() => readGpu(platform)),
    btBattery: inBackground(() => readBluetooth(platform)),
  };
}
