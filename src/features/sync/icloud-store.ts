import {
  CloudKVChangeReason,
  CloudKVStorage,
  CloudStorage,
  CloudStorageError,
  CloudStorageErrorCode,
  CloudStorageProvider,
} from 'react-native-cloud-storage';

import { SyncError, type SyncRecord, type SyncStore } from './sync-store';

/** The format's version. A later format gets other keys, which this one never touches. */
const PREFIX = '1/';
const STAMP = /^\d{1,15} /;

function recordOf(key: string, text: string | null): SyncRecord | undefined {
  const stamp = text && STAMP.exec(text)?.[0];
  return stamp ? { key, updatedAt: Number(stamp), body: text.slice(stamp.length) } : undefined;
}

async function translatingErrors<Result>(work: () => Promise<Result>): Promise<Result> {
  try {
    return await work();
  } catch (error) {
    if (error instanceof SyncError) throw error;
    const isFull =
      error instanceof CloudStorageError && error.code === CloudStorageErrorCode.KV_QUOTA_EXCEEDED;
    throw new SyncError(isFull ? 'full' : 'unavailable');
  }
}

/** iCloud's key-value storage. Calls reach a copy on the device, which the system keeps in step. */
export function createICloudStore(): SyncStore {
  const storage = new CloudKVStorage(CloudStorageProvider.ICloud);
  const account = new CloudStorage(CloudStorageProvider.ICloud);
  let lastReason: CloudKVChangeReason | undefined;
  let isOverQuota = false;
  let onChange: (() => void) | undefined;

  storage.subscribeToExternalChanges(({ reason }) => {
    lastReason = reason;
    // Until the next launch: writing again would only be refused again, for ever.
    isOverQuota ||= reason === CloudKVChangeReason.QuotaViolation;
    onChange?.();
  });

  /** The library asks about iCloud Drive, which key-value storage can work without. News from iCloud settles it. */
  async function isSignedIn(): Promise<boolean> {
    return (
      (lastReason !== undefined && lastReason !== CloudKVChangeReason.AccountChange) ||
      account.isCloudAvailable()
    );
  }

  return {
    push: (records) =>
      translatingErrors(async () => {
        if (isOverQuota) throw new SyncError('full');
        for (const { key, updatedAt, body } of records) {
          const held = recordOf(key, await storage.getItem(PREFIX + key));
          if (!held || held.updatedAt <= updatedAt)
            await storage.setItem(PREFIX + key, `${updatedAt} ${body}`);
        }
        if (!(await isSignedIn())) throw new SyncError('unavailable');
      }),
    pull: (since) =>
      translatingErrors(async () => {
        if (!(await storage.sync())) throw new SyncError('unavailable');
        return Object.entries(await storage.getAllItems()).flatMap(([key, text]) => {
          const record = key.startsWith(PREFIX) && recordOf(key.slice(PREFIX.length), text);
          return record && record.updatedAt > since ? [record] : [];
        });
      }),
    remove: (keys) => translatingErrors(() => storage.multiRemove(keys.map((key) => PREFIX + key))),
    watch(listener) {
      onChange = listener;
    },
  };
}
