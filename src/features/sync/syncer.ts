import { useHistory } from '@/features/history/history';
import { useRollupExchange } from '@/features/history/rollup-exchange';
import {
  getPreferences,
  preferenceRecord,
  putPreferenceRecord,
  usePreferences,
} from '@/features/preferences/preferences';
import { i18n } from '@/locales/i18n';
import { createQueue } from '@/metrics/queue';
import { MINUTE, SECOND } from '@/metrics/time';

import { HistorySync } from './history-sync';
import { SYNCED_KEYS } from './settings-sync';
import { runRound } from './sync-round';
import { useSyncState, type SyncedDevice } from './sync-state';
import { SyncError, type SyncStore } from './sync-store';

const SETTLE_MS = SECOND;
/** Today's rollups change all the time, and iCloud throttles an app that writes often. */
const OWN_DAYS_EVERY = 15 * MINUTE;

export interface Syncer {
  resume(): void;
  pause(): void;
  /** Runs a whole round, if sync is on. It never rejects. */
  flush(): Promise<void>;
}

/** An id is a model and a random part. The end of that tells two devices of one model apart. */
function named(ids: readonly string[]): SyncedDevice[] {
  const modelOf = (id: string) => id.slice(0, id.indexOf('-'));
  return [...ids].sort().map((id) => {
    const model = modelOf(id);
    const isAlone = ids.filter((other) => modelOf(other) === model).length === 1;
    return {
      id,
      name: isAlone ? model : i18n.t('sync.deviceName', { model, tag: id.slice(-4).toUpperCase() }),
    };
  });
}

/** Decides when to sync. The store is not opened until sync is first turned on. */
export function createSyncer(openStore: () => SyncStore, model: string): Syncer {
  const inTurn = createQueue();
  const settings = { get: preferenceRecord, put: putPreferenceRecord };
  let store: SyncStore | undefined;
  let history: HistorySync | undefined;
  let settling: ReturnType<typeof setTimeout> | undefined;
  let interval: ReturnType<typeof setInterval> | undefined;

  const sync = (withOwnDays: boolean) =>
    inTurn(async () => {
      if (!getPreferences().syncEnabled) return;
      try {
        if (!store) (store = openStore()).watch(syncSoon);
        await runRound({ store, settings, history, withOwnDays });
        useSyncState.setState({ outcome: { syncedAt: Date.now() } });
      } catch (error) {
        useSyncState.setState({
          outcome: { trouble: error instanceof SyncError ? error.trouble : 'unavailable' },
        });
      }
    });
  const flush = () => sync(true);

  /** Without this device's days: two open apps would otherwise answer each other's writes without end. */
  function syncSoon(): void {
    if (!getPreferences().syncEnabled) return;
    clearTimeout(settling);
    settling = setTimeout(() => void sync(false), SETTLE_MS);
  }

  async function listDevices(): Promise<void> {
    const ids = await useRollupExchange
      .getState()
      .exchange?.devices()
      .catch(() => undefined);
    if (ids) useSyncState.setState({ devices: named(ids) });
  }

  usePreferences.subscribe((now, before) => {
    if (now.syncEnabled !== before.syncEnabled) {
      useSyncState.setState({ outcome: null });
      void flush();
    } else if (SYNCED_KEYS.some((key) => now[key] !== before[key])) {
      syncSoon();
    }
  });
  useRollupExchange.subscribe(({ exchange }) => {
    history = exchange ? new HistorySync(exchange, model) : undefined;
    if (!exchange) return;
    void listDevices();
    void flush();
  });
  useHistory.subscribe((now, before) => {
    if (now.revision === before.revision) return;
    void listDevices();
    syncSoon();
  });

  return {
    flush,
    resume() {
      void flush();
      interval ??= setInterval(flush, OWN_DAYS_EVERY);
    },
    pause() {
      clearInterval(interval);
      interval = undefined;
    },
  };
}
