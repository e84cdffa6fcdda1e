import { create } from 'zustand';

import type { SyncTrouble } from './sync-store';

export interface SyncedDevice {
  id: string;
  name: string;
}

interface SyncState {
  /** How the last attempt ended. Null before the first. */
  outcome: { syncedAt: number } | { trouble: SyncTrouble } | null;
  devices: SyncedDevice[];
}

export const useSyncState = create<SyncState>(() => ({ outcome: null, devices: [] }));
