import AsyncStorage from '@react-native-async-storage/async-storage';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { readLedger } from '@/features/data-usage/ledger-storage';
import { openDatabase } from '@/features/database/open-database';
import { useStorageTrouble } from '@/features/database/storage-trouble';
import { files } from '@/features/database/testing/fake-expo-sqlite';
import { readEntitlement } from '@/features/entitlement/entitlement';
import { HistoryStore } from '@/features/history/history-store';
import { getPreferences, loadPreferences } from '@/features/preferences/preferences';
import { DAY, HOUR } from '@/metrics/time';

jest.mock('expo-sqlite', () => require('@/features/database/testing/fake-expo-sqlite'));

const fixture = (name) => readFileSync(join(__dirname, '../database/testing/format-1', name));
/** Some minutes after the database was written. */
const SOON_AFTER = Date.UTC(2027, 0, 6, 9, 30);

test('opens a database that the first release wrote', async () => {
  files.set('monitor-1.db', fixture('monitor-1.db'));
  const database = await openDatabase(() => {});
  const store = await HistoryStore.open(database, { retentionDays: () => 30, onErase() {}, onChange() {} });
  expect(useStorageTrouble.getState().setAside).toBeNull();

  const period = { from: SOON_AFTER - HOUR, to: SOON_AFTER };
  // First from samples, then from rollups.
  for (const now of [SOON_AFTER, SOON_AFTER + DAY]) {
    jest.spyOn(Date, 'now').mockReturnValue(now);
    const { stats } = await store.summarize({ metric: 'cpu', sourceId: '' }, period, 100);
    expect(stats).toMatchObject({ min: 40, avg: 40, max: 40 });
  }
  expect(await store.awayIn(period)).toMatchObject([{ cpuPercent: 40, bytesMoved: 20e6 }]);
  expect([...(await readLedger(database)).days.values()]).toMatchObject([{ wifi: { down: 25e6, up: 1e6 } }]);
});

test('opens preferences that the first release wrote', async () => {
  const records = Object.entries(JSON.parse(fixture('records.json').toString()));
  await AsyncStorage.multiSet(records);
  await loadPreferences();
  const stored = records.map(([key, text]) => [key.replace('preferences/', ''), JSON.parse(text).value]);
  expect(getPreferences()).toMatchObject(Object.fromEntries(stored));
  expect(getPreferences()['metric.cpu'].color).toBe('#123456');
});

test('opens an Entitlement that the first release cached', async () => {
  await AsyncStorage.multiSet(Object.entries(JSON.parse(fixture('entitlement.json').toString())));
  expect(await readEntitlement()).toMatchObject({ isPro: true, productType: 'yearly' });
});
