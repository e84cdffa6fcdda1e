import { parseMeminfo } from '@/metrics/meminfo';
import type { MemorySizes } from '@/metrics/snapshot';

import type { Files } from './files';
import { remember } from '../remember';

/** The third column of mm_stat: the RAM that the device takes, bookkeeping included. */
const ZRAM_USED = /^\d+ +\d+ +(\d{1,18})\b/;

export function createMemoryReader(files: Files): (meminfo: string) => MemorySizes | undefined {
  const zrams = remember(() => files.list('/sys/block').filter((name) => name.startsWith('zram')));
  return (meminfo) => {
    const memory = parseMeminfo(meminfo);
    if (!memory) return undefined;
    for (const name of zrams()) {
      const used = files.text(`/sys/block/${name}/mm_stat`)?.match(ZRAM_USED)?.[1];
      if (used) memory.compressed = (memory.compressed ?? 0) + Number(used);
    }
    return memory;
  };
}
