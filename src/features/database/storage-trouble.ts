import { create } from 'zustand';

export type SetAsideReason = 'damaged' | 'newer';

interface StorageTrouble {
  /** Why the last database was left as it is, and a new one started. */
  setAside: SetAsideReason | null;
  saveFailed: boolean;
  cannotOpen: boolean;
}

/** What the owner must be told about the database. */
export const useStorageTrouble = create<StorageTrouble>(() => ({
  setAside: null,
  saveFailed: false,
  cannotOpen: false,
}));
