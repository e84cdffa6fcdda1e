import type { HistorySync } from './history-sync';
import { mergeSettings, type LocalSettings } from './settings-sync';
import { SyncError, type SyncStore } from './sync-store';

interface Round {
  store: SyncStore;
  settings: LocalSettings;
  /** Left out while the database is not open. */
  history?: HistorySync;
  withOwnDays: boolean;
}

/**
 * Compares everything held with what is here, and moves whichever is later. There is no cursor to go stale:
 * iCloud delivers records late and out of order, and may keep the older of two writes.
 */
export async function runRound({ store, settings, history, withOwnDays }: Round): Promise<void> {
  const held = new Map((await store.pull(0)).map((record) => [record.key, record]));
  const settingWrites = mergeSettings(held, settings);
  const changes = await history?.merge(held, withOwnDays);
  if (changes) await store.remove(changes.removals);
  await store.push([...settingWrites, ...(changes?.writes ?? [])]);
  if (changes?.isFull) throw new SyncError('full');
}
