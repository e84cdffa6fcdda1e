import { existsSync, statfsSync } from 'node:fs';
import { homedir } from 'node:os';

import type { DiskSpace } from '@/metrics/snapshot';

/** The one volume that holds the user's files, as `df` reports it. */
export function createDiskSpaceReader(): () => DiskSpace {
  // A service account may have no home.
  const folder = existsSync(homedir()) ? homedir() : '/';
  return () => {
    const { bsize, blocks, bfree, bavail } = statfsSync(folder);
    return { total: blocks * bsize, used: (blocks - bfree) * bsize, free: bavail * bsize };
  };
}
