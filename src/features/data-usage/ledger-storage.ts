import * as v from 'valibot';

import type { Database, Sql } from '@/features/database/database';
import { DAY } from '@/metrics/time';

import { CONNECTIONS } from './buckets';
import { dayOf, monthOf } from './calendar';
import { HOURS_KEPT_MS, Ledger, MONTHS_KEPT, PERIODS, type Period } from './ledger';
import { ledgerStateSchema } from './ledger-state';

const NUMBER_COLUMNS = [
  ...(['start', 'observed_ms', 'flags'] as const),
  ...CONNECTIONS.flatMap((connection) => [`${connection}_down`, `${connection}_up`] as const),
];
const bucketRows = v.array(
  v.object({ period: v.picklist(PERIODS), ...v.entriesFromList(NUMBER_COLUMNS, v.number()) }),
);
const stateRows = v.array(
  v.object({ revision: v.number(), state: v.pipe(v.string(), v.parseJson(), ledgerStateSchema) }),
);

/** Ten values a row, within the 999 that every SQLite allows a statement. */
const ROWS_A_STATEMENT = 99;

export async function readLedger(sql: Sql): Promise<Ledger> {
  const [stored] = v.parse(stateRows, await sql.all('SELECT * FROM usage_state'));
  const ledger = new Ledger(stored?.state, stored?.revision);
  for (const row of v.parse(bucketRows, await sql.all('SELECT * FROM usage_buckets'))) {
    ledger[row.period].set(row.start, {
      wifi: { down: row.wifi_down, up: row.wifi_up },
      cellular: { down: row.cellular_down, up: row.cellular_up },
      wired: { down: row.wired_down, up: row.wired_up },
      observedMs: row.observed_ms,
      flags: row.flags,
    });
  }
  return ledger;
}

async function storedRevision(sql: Sql): Promise<number> {
  const [stored] = await sql.all<{ revision: number }>('SELECT revision FROM usage_state');
  return stored?.revision ?? 0;
}

function writeState(sql: Sql, revision: number, state: string): Promise<void> {
  return sql.run('INSERT OR REPLACE INTO usage_state VALUES (1, ?, ?)', [revision, state]);
}

/** For each period that has outlived buckets, the oldest start to keep. None until the clock has held for a day. */
function expiries(ledger: Ledger): [Period, number][] {
  const { lastAt, steadyMs } = ledger.state;
  if (lastAt === undefined || steadyMs < DAY) return [];
  const oldest: [Period, number][] = [
    ['days', monthOf(dayOf(lastAt), -MONTHS_KEPT).first],
    ['hours', lastAt - HOURS_KEPT_MS],
  ];
  return oldest.filter(([period, start]) => Math.min(...ledger[period].keys()) < start);
}

/**
 * Stores the totals with the counters that they were counted up to, so a crash loses both or neither.
 * If another instance has written meanwhile, it returns that ledger instead: counting on from there adds nothing twice.
 */
export async function saveLedger(database: Database, ledger: Ledger): Promise<Ledger> {
  const state = JSON.stringify(ledger.state);
  const expired = expiries(ledger);
  const pending = PERIODS.flatMap((period) =>
    [...ledger.unsaved[period]].map((start) => ({ period, start, bucket: ledger[period].get(start)! })),
  );
  const rows = pending.map(({ period, start, bucket }) => {
    const bytes = CONNECTIONS.flatMap((connection) => [bucket[connection].down, bucket[connection].up]);
    return [period, start, ...bytes, bucket.observedMs, bucket.flags];
  });

  const newer = await database.transaction(async (sql) => {
    if ((await storedRevision(sql)) !== ledger.revision) return readLedger(sql);
    for (let index = 0; index < rows.length; index += ROWS_A_STATEMENT) {
      const batch = rows.slice(index, index + ROWS_A_STATEMENT);
      const places = batch.map(() => '(?,?,?,?,?,?,?,?,?,?)').join();
      await sql.run(`INSERT OR REPLACE INTO usage_buckets VALUES ${places}`, batch.flat());
    }
    for (const expiry of expired)
      await sql.run('DELETE FROM usage_buckets WHERE period = ? AND start < ?', expiry);
    await writeState(sql, ledger.revision + 1, state);
  });
  if (newer) return newer;

  ledger.revision++;
  for (const { period, start, bucket } of pending) {
    if (ledger[period].get(start) === bucket) ledger.unsaved[period].delete(start);
  }
  for (const [period, oldest] of expired) {
    for (const start of ledger[period].keys()) {
      if (start < oldest && !ledger.unsaved[period].has(start)) ledger[period].delete(start);
    }
  }
  return ledger;
}

export function eraseLedger(database: Database, deletedAt: number): Promise<Ledger> {
  return database.transaction(async (sql) => {
    const ledger = new Ledger({ steadyMs: 0, deletedAt }, (await storedRevision(sql)) + 1);
    await sql.run('DELETE FROM usage_buckets');
    await writeState(sql, ledger.revision, JSON.stringify(ledger.state));
    return ledger;
  });
}
