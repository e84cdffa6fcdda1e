import * as v from 'valibot';

import type { Source } from '@/features/sources/source';
import type { Clock, DiskSpace, Missing, Part, Snapshot } from '@/metrics/snapshot';

import { guardedSource, messageOf } from '../guarded-source';
import { deviceCounters } from './native';
import { readReply, type IosReply } from './replies';

/** How one platform's raw reply becomes a snapshot. A decoder throws when its part holds nothing usable. */
export interface Decoders {
  clock(raw: unknown): Clock | Promise<Clock>;
  /** In the order of reading: counters first, close to the clock, and what is slow last. */
  parts: { [P in Part]?: (raw: unknown) => Partial<Snapshot> };
}

/** The phone's own counters: one native call for all the parts that are due. */
export function createDeviceSource(decoders: Decoders): Source {
  const parts = Object.keys(decoders.parts) as Part[];
  return guardedSource({
    parts,
    async read(asked) {
      const due = parts.filter((part) => asked.includes(part));
      const reply = v.parse(readReply, await deviceCounters().read(due));
      const missing: Partial<Record<Part, Missing>> = {};
      const snapshot: Snapshot = { clock: await decoders.clock(reply.clock), samples: [], missing };

      for (const part of due) {
        try {
          const { samples = [], ...counters } = decoders.parts[part]?.(reply.values[part]) ?? {};
          Object.assign(snapshot, counters).samples.push(...samples);
        } catch (error) {
          missing[part] = { reason: 'unavailable', detail: reply.errors[part] ?? messageOf(error) };
        }
      }
      return snapshot;
    },
  });
}

/** Both systems count what they could clear (caches, copies of cloud files) as available. */
export function toDiskSpace({ totalBytes, availableBytes }: IosReply<'diskSpace'>): DiskSpace {
  const free = Math.min(availableBytes, totalBytes);
  return { total: totalBytes, used: totalBytes - free, free };
}
