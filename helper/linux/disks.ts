import type { DiskCounters } from '@/metrics/snapshot';

import { hasHardware, type Files } from './files';

const SECTOR_BYTES = 512;
const LINE = /^ *\d+ +\d+ +(\S{1,64}) +\d+ +\d+ +(\d{1,16}) +\d+ +\d+ +\d+ +(\d{1,16})(?= |$)/gm;
const WHOLE_DISK_NAME = /^((sd|vd|xvd|hd)[a-z]+|nvme\d+n\d+|mmcblk\d+)$/;

/** Partitions, RAID, LVM, loop and zram devices have no hardware of their own. */
function isPhysical(files: Files, name: string): boolean {
  const folder = `/sys/block/${name.replaceAll('/', '!')}`;
  // A hidden disk is one path to an NVMe disk that is listed as well.
  if (hasHardware(files, folder)) return files.number(`${folder}/hidden`) !== 1;
  // Only where /sys is missing or partial does the name decide.
  return WHOLE_DISK_NAME.test(name) && !files.target(folder).includes('virtual/');
}

export function createDiskReader(files: Files): (diskstats: string) => DiskCounters | undefined {
  const verdicts = new Map<string, boolean>();
  return (diskstats) => {
    const disks = [];
    for (const row of diskstats.matchAll(LINE)) {
      const id = row[1]!;
      if (!verdicts.has(id)) verdicts.set(id, isPhysical(files, id));
      if (!verdicts.get(id)) continue;
      disks.push({ id, readBytes: +row[2]! * SECTOR_BYTES, writtenBytes: +row[3]! * SECTOR_BYTES });
    }
    return disks.length > 0 ? { disks } : undefined;
  };
}
