import { createClock } from './clock';
import { parseStat } from './cpu';
import { createDiskReader } from './disks';
import { createFiles } from './files';
import { createMemoryReader } from './memory';
import { createNetworkReader } from './network';
import { createDiskSpaceReader } from '../disk-space';
import { Absent, type Readers } from '../readers';

/** With a `root`, only the files under it are read: no system bus and no vendor tool. */
export function createLinuxReaders(root?: string): Readers {
  const files = createFiles(root);

  function from<T>(path: string, parse: (text: string) => T | undefined): () => T | Absent {
    let hasWorked = false;
    return () => {
      const value = parse(files.text(path) ?? '');
      hasWorked ||= value !== undefined;
      return value ?? new Absent(hasWorked ? 'noValue' : 'unavailable', `Nothing usable in ${path}`);
    };
  }

  return {
    clock: createClock(files),
    cpu: from('/proc/stat', parseStat),
    memory: from('/proc/meminfo', createMemoryReader(files)),
    diskSpace: createDiskSpaceReader(),
    diskIO: from('/proc/diskstats', createDiskReader(files)),
    network: from('/proc/net/dev', createNetworkReader(files)),
  };
}
