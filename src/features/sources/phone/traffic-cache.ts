import type { Source } from '@/features/sources/source';
import type { Snapshot } from '@/metrics/snapshot';
import { SECOND } from '@/metrics/time';

const CACHE_LASTS = SECOND;

/**
 * Newer Androids repeat their traffic counters for a second after a call. Under a new time, those would read as
 * no traffic and then twice as much. So the network gets a source of its own, which repeats the time as well.
 */
export function aroundTrafficCache(device: Source): Source[] {
  let last: { snapshot: Snapshot; at: number } | undefined;

  async function read(): Promise<Snapshot> {
    if (!last || Math.abs(Date.now() - last.at) > CACHE_LASTS) {
      const snapshot = await device.read(['network']);
      last = { snapshot, at: Date.now() };
    }
    return last.snapshot;
  }

  return [
    { ...device, parts: ['network'], read },
    { ...device, parts: device.parts.filter((part) => part !== 'network') },
  ];
}
