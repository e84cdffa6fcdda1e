import type { Page } from '@playwright/test';

import { memoryDatabase } from '../../src/features/database/testing/memory-database';
import { writeAways } from '../../src/features/history/away';
import { rounded, writeBatch } from '../../src/features/history/batch';
import { writeFacts } from '../../src/features/history/facts';
import { mergeRollups, rollUp } from '../../src/features/history/rollup-table';
import { RAW_MS } from '../../src/features/history/run-table';
import { registerSeries } from '../../src/features/history/series-table';
import { METRIC_IDS, METRICS } from '../../src/metrics/catalogue';
import { DAY, HOUR, MINUTE, SECOND } from '../../src/metrics/time';

const DEVICE = 'preset';
const FILE = 'monitor-1.db';
/** expo-sqlite keeps each file in the browser's storage behind a header that starts with its path. */
const HEADER_BYTES = 4096;

const TYPICAL = {
  percent: 24,
  celsius: 52,
  memoryBytes: 4e8,
  diskBytes: 2e11,
  diskRate: 3e6,
  networkRate: 8e5,
  rpm: 1800,
};

/** The processor's spikes in full history, highest first. */
const SPIKES = [
  { ago: 12 * DAY, value: 99, lasts: SECOND },
  { ago: 5 * HOUR, value: 93, lasts: SECOND },
  { ago: 20 * MINUTE, value: 88, lasts: 20 * SECOND },
];

/** Each single metric, then as many fans as make up the number. */
function seriesList(count: number) {
  const single = METRIC_IDS.filter(
    (id) => METRICS[id].keep === 'history' && !METRICS[id].lead && id !== 'cpuClock',
  );
  const fans = Array.from({ length: Math.max(0, count - single.length) }, (_, index) => ({
    metric: 'fan',
    sourceId: String(index),
    label: `Fan ${index + 1}`,
  }));
  return [...single.map((metric) => ({ metric, sourceId: '' })), ...fans];
}

function valueAt(metric, index: number, at: number, now: number) {
  const spike = SPIKES.find(({ ago, lasts }) => at <= now - ago && at > now - ago - lasts);
  if (metric === 'cpu' && spike) return spike.value;
  const swing = 0.35 * Math.sin((at / DAY) * 2 * Math.PI + index) + 0.2 * Math.sin(at / (7 * MINUTE) + index);
  const jitter = 0.12 * Math.sin((at / SECOND) * 1.7) * Math.sin(at / (23 * SECOND));
  return rounded(
    TYPICAL[METRICS[metric].unit] * (1 + (swing + jitter) * (metric.match(/Used|Free/) ? 0.02 : 1)),
  );
}

interface HistoryShape {
  /** `full`: 30 days without a gap. `sparse`: two minutes a day, the last of them ten minutes ago. */
  shape?: 'full' | 'sparse';
  series?: number;
  now?: number;
}

/** A database file with made-up history, written by the app's own code. */
export async function historyFile({ shape = 'full', series = 15, now = Date.now() }: HistoryShape = {}) {
  const database = await memoryDatabase();
  const list = seriesList(series);
  const tracks = (from: number, to: number, span: number) =>
    list.map((one, index) => ({
      ...one,
      points: Array.from({ length: (to - from) / span }, (_, step) => {
        const at = from + (step + 1) * span;
        return { at, span, value: valueAt(one.metric, index, at, now) };
      }),
    }));

  await database.transaction(async (sql) => {
    await writeFacts(sql, { deviceId: DEVICE });
    const numberOf = await registerSeries(sql, DEVICE, list);
    const rollUpOnly = (old) =>
      mergeRollups(
        sql,
        old.flatMap((one) => rollUp(one.points).map((rollup) => ({ ...rollup, series: numberOf(one) }))),
      );

    if (shape === 'full') {
      for (let end = now - RAW_MS - 29 * DAY; end <= now - RAW_MS; end += DAY) {
        await rollUpOnly(tracks(end - DAY, end, 5 * MINUTE));
      }
      const old = SPIKES.filter(({ ago }) => ago > RAW_MS);
      const points = old.map(({ ago, value, lasts }) => ({ at: now - ago, span: lasts, value }));
      await rollUpOnly([{ metric: 'cpu', sourceId: '', points }]);
      for (let at = now - RAW_MS; at < now; at += 10 * SECOND) {
        await writeBatch(sql, DEVICE, tracks(at, at + 10 * SECOND, SECOND));
      }
      return;
    }
    for (let day = 29; day >= 0; day--) {
      const end = now - 10 * MINUTE - day * DAY;
      const look = tracks(end - 2 * MINUTE, end, SECOND);
      await (day === 0 ? writeBatch(sql, DEVICE, look) : rollUpOnly(look));
      const gap = { at: end - 2 * MINUTE, span: DAY - 2 * MINUTE };
      await writeAways(sql, [
        { ...gap, measure: 'cpuPercent', value: 31 - (day % 7) },
        { ...gap, measure: 'bytesMoved', value: 1.2e9 + (day % 5) * 1e8 },
      ]);
    }
  });
  return database.bytes();
}

/** Ends the app by going to an empty page of the same origin, from which its files can be reached. */
export async function leaveApp(page: Page, origin = new URL(page.url()).origin) {
  const url = `${origin}/outside-the-app`;
  await page.route(url, (route) => route.fulfill({ contentType: 'text/html', body: '' }), { times: 1 });
  await page.goto(url);
}

/** The name and size of each of SQLite's files, and the name that the browser keeps it under. */
export function databaseFiles(page: Page) {
  return page.evaluate(async (headerBytes) => {
    const root = await navigator.storage.getDirectory();
    const files = [];
    for await (const [entry, handle] of await root.getDirectoryHandle('expo-sqlite', { create: true })) {
      const file = await handle.getFile();
      const header = await file
        .slice(0, 64)
        .text()
        .catch(() => '');
      const name = header.split('\0')[0].slice(1);
      if (name) files.push({ name, entry, size: file.size - headerBytes });
    }
    return files;
  }, HEADER_BYTES);
}

/** One of SQLite's files. The app must have been left. */
export async function readDatabaseFile(page: Page, name = FILE): Promise<Buffer> {
  const { entry } = (await databaseFiles(page)).find((file) => file.name === name)!;
  const url = await page.evaluate(
    async ([entry, headerBytes]) => {
      const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
      const reader = new FileReader();
      reader.readAsDataURL((await (await folder.getFileHandle(entry)).getFile()).slice(headerBytes));
      await new Promise((resolve) => (reader.onload = resolve));
      return reader.result;
    },
    [entry, HEADER_BYTES],
  );
  return Buffer.from(url.split(',')[1] ?? '', 'base64');
}

/** Puts `bytes` in the database's place for the next launch. It opens the app once, so presets go before it. */
export async function presetDatabase(page: Page, bytes: Uint8Array, url = '/') {
  await page.goto(url);
  const hasLog = async () => (await databaseFiles(page)).some(({ name }) => name === `${FILE}-wal`);
  while (!(await hasLog())) await page.waitForTimeout(100);
  await leaveApp(page);

  for (const { name, entry } of await databaseFiles(page)) {
    const base64 = name === FILE ? Buffer.from(bytes).toString('base64') : '';
    await page.evaluate(
      async ([entry, base64, headerBytes]) => {
        const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
        const handle = await folder.getFileHandle(entry);
        let writer;
        // The app's worker holds the file for a moment after its page has gone.
        while (!(writer = await handle.createWritable({ keepExistingData: true }).catch(() => null))) {
          await new Promise((resolve) => setTimeout(resolve, 50));
        }
        await writer.truncate(headerBytes);
        await writer.seek(headerBytes);
        await writer.write(await (await fetch(`data:;base64,${base64}`)).arrayBuffer());
        await writer.close();
      },
      [entry, base64, HEADER_BYTES],
    );
  }
}

/** Gives the next launch made-up history. `url` is the app's, where the page has no base URL. */
export async function presetHistory(page: Page, shape: HistoryShape = {}, url = '/') {
  await presetDatabase(page, await historyFile(shape), url);
}
