import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { countReading } from '@/features/data-usage/count-reading';
import { readLedger, saveLedger } from '@/features/data-usage/ledger-storage';
import { summarize } from '@/features/data-usage/usage-store';
import { openDatabase } from '@/features/database/open-database';
import { useStorageTrouble } from '@/features/database/storage-trouble';
import { files } from '@/features/database/testing/fake-expo-sqlite';
import { HistoryStore } from '@/features/history/history-store';
import { SECOND } from '@/metrics/time';

jest.mock('expo-sqlite', () => require('@/features/database/testing/fake-expo-sqlite'));

const FILE = readFileSync(join(__dirname, '../database/testing/format-1/monitor-1.db'));
/** SQLite checks these itself. */
const HEADER_BYTES = 100;
const USED_BYTES = [...FILE.keys()].filter((index) => index >= HEADER_BYTES && FILE[index] !== 0);
/** Some minutes after the file was written. */
const NOW = Date.UTC(2027, 0, 6, 9, 30);

const ticks = { busy: [9e6, 0, 0, 0, 0, 0], idle: [9e6, 0] };
const SNAPSHOT = {
  clock: { bootId: 'first-boot', elapsedMs: 9e6 },
  samples: [],
  cpu: { method: 'ticks', bits: 64, total: ticks, cores: [...'0123'].map((id) => ({ id, ...ticks })) },
  network: {
    bits: 64,
    interfaces: [{ id: 'wlan0', type: 'wifi', counted: true, rxBytes: 9e7, txBytes: 9e7 }],
  },
};

/** Reads, records and saves as a launch does. */
async function launch() {
  const database = await openDatabase(() => {});
  try {
    const store = await HistoryStore.open(database, { retentionDays: () => 30, onErase() {}, onChange() {} });
    const series = { metric: 'fan', sourceId: 'new' };
    await store.trails();
    store.record({
      at: NOW,
      snapshot: SNAPSHOT,
      samples: [{ ...series, at: NOW, span: SECOND, value: 900 }],
    });
    await store.flush();
    const ledger = await database.transaction(readLedger);
    countReading(ledger, { at: NOW, ...SNAPSHOT }, false);
    await saveLedger(database, ledger);
    const { stats } = await store.summarize(series, { from: NOW - SECOND, to: NOW }, 10);
    return { fan: stats.max, hasUsage: Number.isFinite(summarize(ledger, null, NOW).month.all.total) };
  } finally {
    await database.close();
  }
}

async function launchWith(bytes) {
  files.clear();
  files.set('monitor-1.db', bytes);
  await AsyncStorage.clear();
  useStorageTrouble.setState(useStorageTrouble.getInitialState());
  const outcome = await launch().catch(String);
  await jest.advanceTimersByTimeAsync(0);
  return useStorageTrouble.getState().setAside ?? outcome;
}

test('a file with any one bit changed is either set aside or goes on recording', async () => {
  jest.useFakeTimers({ now: NOW });
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  expect(await launchWith(FILE)).toEqual({ fan: 900, hasUsage: true });
  await fc.assert(
    fc.asyncProperty(fc.noBias(fc.constantFrom(...USED_BYTES)), fc.nat(7), async (index, bit) => {
      const bytes = Uint8Array.from(FILE);
      bytes[index] ^= 1 << bit;
      expect([{ fan: 900, hasUsage: true }, 'damaged', 'newer']).toContainEqual(await launchWith(bytes));
    }),
    { numRuns: 300 },
  );
});
