import { memoryDatabase } from '@/features/database/testing/memory-database';
import { HistoryStore } from '@/features/history/history-store';
import { createRollupExchange } from '@/features/history/rollup-exchange';
import type { MetricId } from '@/metrics/catalogue';
import { DAY, SECOND } from '@/metrics/time';

/** An empty history. A property test passes the same `database` again, since SQLite's memory is never freed. */
export async function openHistory({ onChange = () => {}, database = undefined } = {}) {
  database ??= await memoryDatabase();
  for (const { name } of await database.all("SELECT name FROM sqlite_master WHERE type = 'table'")) {
    await database.run(`DELETE FROM ${name}`);
  }
  const store = await HistoryStore.open(database, {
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
