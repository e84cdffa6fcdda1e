import type { Missing } from '@/metrics/snapshot';

import { createBatteryReader } from './battery';
import { createBluetoothReader } from './bluetooth';
import { createClock } from './clock';
import { parseStat } from './cpu';
import { createDiskReader } from './disks';
import { createFiles } from './files';
import { createGpuReader, queryNvidia } from './gpu';
import { createFanReader, createTemperatureReader } from './hwmon';
import { createMemoryReader } from './memory';
import { createNetworkReader } from './network';
import { createDiskSpaceReader } from '../disk-space';
import type { Readers } from '../readers';

/** With a `root`, only the files under it are read: no system bus and no vendor tool. */
export function createLinuxReaders(root?: string): Readers {
  const files = createFiles(root);

  function from<T>(path: string, parse: (text: string) => T | undefined): () => T | Missing {
    let hasWorked = false;
    return () => {
      const value = parse(files.text(path) ?? '');
      hasWorked ||= value !== undefined;
      return value ?? { reason: hasWorked ? 'noValue' : 'unavailable', detail: `Nothing usable in ${path}` };
    };
  }

  return {
    clock: createClock(files),
    cpu: from('/proc/stat', parseStat),
    memory: from('/proc/meminfo', createMemoryReader(files)),
    diskSpace: createDiskSpaceReader(),
    diskIO: from('/proc/diskstats', createDiskReader(files)),
    network: from('/proc/net/dev', createNetworkReader(files)),
    battery: createBatteryReader(files),
    cpuTemp: createTemperatureReader(files),
    fan: createFanReader(files),
    gpu: createGpuReader(files, root ? undefined : queryNvidia),
    btBattery: root ? undefined : createBluetoothReader(files),
  };
}
