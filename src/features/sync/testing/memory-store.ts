import { SyncError, type SyncRecord, type SyncStore } from '../sync-store';

/** An account in memory, with iCloud's limits. Each `connect` is one device's view of it. */
export function memoryCloud() {
  const records = new Map<string, SyncRecord>();
  const watchers = new Map<SyncStore, () => void>();
  const cloud = {
    records,
    isSignedIn: true,
    connect(): SyncStore {
      const store: SyncStore = {
        async push(pushed) {
          if (!cloud.isSignedIn) throw new SyncError('unavailable');
          for (const record of pushed) {
            if (record.updatedAt < (records.get(record.key)?.updatedAt ?? 0)) continue;
            const after = [...new Map(records).set(record.key, record).values()];
            const bytes = after.reduce((total, { key, body }) => total + key.length + body.length, 0);
            if (after.length > 1024 || bytes > 2 ** 20) throw new SyncError('full');
            records.set(record.key, record);
            watchers.forEach((onChange, other) => other !== store && onChange());
          }
        },
        pull: async (since) => [...records.values()].filter(({ updatedAt }) => updatedAt > since),
        remove: async (keys) => keys.forEach((key) => records.delete(key)),
        watch: (onChange) => void watchers.set(store, onChange),
      };
      return store;
    },
  };
  return cloud;
}
