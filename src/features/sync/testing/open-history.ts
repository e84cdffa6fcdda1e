import { memoryDatabase } from '@/features/database/testing/memory-database';
import { HistoryStore } from '@/features/history/history-store';
import { createRollupExchange } from '@/features/history/rollup-exchange';
import type { MetricId } from '@/metrics/catalogue';
import { DAY, SECOND } from '@/metrics/time';

export async function openHistory(onChange = () => {}) {
  const store = await HistoryStore.open(await memoryDatabase(), {
    retentionDays: () => 30,
    onErase() {},
    onChange,
  });
  return {
    store,
    exchange: createRollupExchange(store),
    async record(metric: MetricId, value: number, at = Date.now(), sourceId = '') {
      store.record({ at, snapshot: {}, samples: [{ metric, sourceId, at, span: SECOND, value }] });
      await store.flush();
    },
    /** Over the last 30 days, of another device if its id is given. */
    async stats(metric: MetricId, deviceId?: string) {
      const period = { from: Date.now() - 30 * DAY, to: Date.now() + 1 };
      return (await store.summarize({ metric, sourceId: '' }, period, 30, deviceId)).stats;
    },
  };
}
