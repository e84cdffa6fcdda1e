import { useSyncState, type SyncedDevice } from './sync-state';

/** The owner's other devices whose history is stored here. */
export function useDevices(): SyncedDevice[] {
  return useSyncState((state) => state.devices);
}
