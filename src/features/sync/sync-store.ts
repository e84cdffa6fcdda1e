export interface SyncRecord {
  /** At most 60 bytes. */
  key: string;
  updatedAt: number;
  /** JSON. It stays text until a record turns out to be news. */
  body: string;
}

export type SyncTrouble = 'unavailable' | 'full';

export class SyncError extends Error {
  constructor(readonly trouble: SyncTrouble) {
    super(`Sync: ${trouble}`);
  }
}

export interface SyncStore {
  /** Writes in order, passing over a record older than the one held. Rejects with a `SyncError`. */
  push(records: readonly SyncRecord[]): Promise<void>;
  /** The records updated after `since`. */
  pull(since: number): Promise<SyncRecord[]>;
  remove(keys: readonly string[]): Promise<void>;
  /** Tells of other devices' writes, and of changes to the account. */
  watch(onChange: () => void): void;
}

export type HeldRecords = ReadonlyMap<string, SyncRecord>;
