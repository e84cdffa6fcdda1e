import type { Source } from '@/features/sources/source';
import { absentSnapshot } from '@/metrics/snapshot';

export function messageOf(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

/** Makes a missing native module or a call that throws read as "unavailable", with the error as its detail. */
export function guardedSource(source: Source): Source {
  return {
    ...source,
    read: (parts) =>
      source.read(parts).catch((error: unknown) => absentSnapshot(parts, 'unavailable', messageOf(error))),
  };
}
