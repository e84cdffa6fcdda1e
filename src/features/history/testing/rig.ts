import { memoryDatabase } from '@/features/database/testing/memory-database';
import { SECOND } from '@/metrics/time';

import { HistoryStore } from '../history-store';

export const CPU = { metric: 'cpu', sourceId: '' } as const;
export const START = Date.UTC(2026, 4, 4, 10);

/** A store on a real SQLite, and a device with two clocks. It needs Jest's fake timers. */
export async function historyRig() {
  const rig = {
    database: await memoryDatabase(),
    retentionDays: 30,
    bootId: 'first',
    elapsedMs: 0,
    onErase: jest.fn(),
    store: undefined as HistoryStore,

    /** Starts the app again, with no chance to save. */
    async relaunch() {
      rig.store?.stop();
      const options = { retentionDays: () => rig.retentionDays, onErase: rig.onErase, onChange() {} };
      rig.store = await HistoryStore.open(rig.database, options);
    },
    pass(ms: number) {
      rig.elapsedMs += ms;
      jest.setSystemTime(Date.now() + ms);
    },
    /** Lets `span` pass, and takes one sample of it. */
    sample(value: number, { span = SECOND, series = CPU, parts = {} } = {}) {
      rig.pass(span);
      const at = Date.now();
      const snapshot = { clock: { bootId: rig.bootId, elapsedMs: rig.elapsedMs }, samples: [], ...parts };
      rig.store.record({ at, snapshot, samples: [{ ...series, at, span, value }] });
    },
    last: (ms: number, series = CPU, deviceId?: string) =>
      rig.store.summarize(series, { from: Date.now() - ms, to: Date.now() }, 200, deviceId),
    rows: async (table: string) => (await rig.database.all(`SELECT count(*) AS n FROM ${table}`))[0].n,
  };
  await rig.relaunch();
  return rig;
}

export function useFakeTime() {
  beforeEach(() => jest.useFakeTimers({ now: START, doNotFake: ['nextTick', 'setImmediate'] }));
  afterEach(() => jest.useRealTimers());
}
