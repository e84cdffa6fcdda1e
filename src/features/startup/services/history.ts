import { useHistory } from '@/features/history/history';
import { HistoryStore } from '@/features/history/history-store';
import { parkedSamples } from '@/features/history/parked-samples';
import { createRollupExchange, useRollupExchange } from '@/features/history/rollup-exchange';
import { getPreferences, usePreferences } from '@/features/preferences/preferences';
import { clearTrails, restoreTrails } from '@/features/sampling/live-update';
import { sampler, type Tick } from '@/features/sampling/sampler';

import type { Service } from '../service';

/** Sampling starts before the database is open. This many ticks wait for it. */
const MOST_EARLY_TICKS = 120;

let store: HistoryStore | undefined;
let early: Tick[] = [];

const announceChange = () => useHistory.setState(({ revision }) => ({ revision: revision + 1 }));

async function flush(): Promise<void> {
  if (!store) return;
  await store.flush();
  await parkedSamples.clear();
}

export const historyService: Service = {
  launch() {
    sampler.onTick((tick) => {
      if (store) store.record(tick);
      else early = [...early.slice(1 - MOST_EARLY_TICKS), tick];
    });
    usePreferences.subscribe((now, before) => {
      if (now.retentionDays === before.retentionDays) return;
      store?.purgeSoon();
      announceChange();
    });
  },
  async attach(database) {
    const opened = await HistoryStore.open(database, {
      retentionDays: () => getPreferences().retentionDays,
      onErase: clearTrails,
      onChange: announceChange,
    });
    const parked = (await parkedSamples.read()) ?? [];
    opened.recover(parked);
    store = opened;
    opened.catchUp(early);
    early = [];
    useHistory.setState({ history: opened });
    useRollupExchange.setState({ exchange: createRollupExchange(opened) });
    restoreTrails(await opened.trails());
    if (parked.length > 0) await flush();
  },
  resume: () => store?.purgeSoon(),
  pause: () => store && parkedSamples.park(store.unwritten),
  flush,
  detach() {
    store?.stop();
    store = undefined;
    useHistory.setState({ history: null });
    useRollupExchange.setState({ exchange: null });
  },
};
