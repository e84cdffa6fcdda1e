import type { Part, Snapshot } from '@/metrics/snapshot';

/** Somewhere that raw readings come from. Each part belongs to one source. */
export interface Source {
  parts: readonly Part[];
  /** Resolves with a reason in `missing` for what it cannot give. Called one request at a time. */
  read(parts: readonly Part[]): Promise<Snapshot>;
}
