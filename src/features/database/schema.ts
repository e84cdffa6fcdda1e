import type { Database } from './database';
import { USAGE_TABLES } from './usage-tables';

export const FORMAT = 1;

/** Keys lead with time, so that a batch touches the few pages at each table's end. */
const HISTORY_TABLES = [
  'CREATE TABLE facts (name TEXT PRIMARY KEY, json TEXT NOT NULL) WITHOUT ROWID',
  `CREATE TABLE series (
    id INTEGER PRIMARY KEY, device TEXT NOT NULL, metric TEXT NOT NULL, source TEXT NOT NULL, label TEXT,
    UNIQUE (device, metric, source))`,
  // With time and series in one rising number, SQLite appends rows without reshuffling its last pages.
  `CREATE TABLE runs (
    key INTEGER PRIMARY KEY, points TEXT NOT NULL, at INTEGER AS (key >> 16), series INTEGER AS (key & 65535))`,
  `CREATE TABLE rollups (
    hour INTEGER NOT NULL, series INTEGER NOT NULL, min REAL NOT NULL, avg REAL NOT NULL, max REAL NOT NULL,
    count INTEGER NOT NULL, covered INTEGER NOT NULL,
    first_ms INTEGER NOT NULL, last_ms INTEGER NOT NULL, max_ms INTEGER NOT NULL,
    PRIMARY KEY (hour, series)) WITHOUT ROWID`,
  `CREATE TABLE aways (
    at INTEGER NOT NULL, measure TEXT NOT NULL, span INTEGER NOT NULL, value REAL NOT NULL,
    PRIMARY KEY (at, measure)) WITHOUT ROWID`,
];

const TABLES = [...HISTORY_TABLES, ...USAGE_TABLES];

export function createTables(database: Database): Promise<void> {
  return database.transaction(async (sql) => {
    for (const table of TABLES) await sql.run(table);
    await sql.run(`PRAGMA user_version = ${FORMAT}`);
  });
}

/** Looks for the damage that raises no error: in a table's definition, or in the index that finds a series. */
export async function isSound(database: Database): Promise<boolean> {
  const squeeze = (text: unknown) => String(text).replace(/\s+/g, ' ');
  const stored = await database.all<{ sql: unknown }>('SELECT sql FROM sqlite_schema');
  const definitions = stored.map(({ sql }) => squeeze(sql));
  const [series] = await database.all<{ integrity_check: string }>('PRAGMA integrity_check(series)');
  return series?.integrity_check === 'ok' && TABLES.every((table) => definitions.includes(squeeze(table)));
}
