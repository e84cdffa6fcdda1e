import type { Database } from './database';
import { USAGE_TABLES } from './usage-tables';

export const FORMAT = 1;

/** Keys lead with time, so that a batch touches the few pages at each table's end. */
const HISTORY_TABLES = [
  'CREATE TABLE facts (name TEXT PRIMARY KEY, json TEXT NOT NULL) WITHOUT ROWID',
  `CREATE TABLE series (
    id INTEGER PRIMARY KEY, device TEXT NOT NULL, metric TEXT NOT NULL, source TEXT NOT NULL, label TEXT,
    UNIQUE (device, metric, source))`,
  `CREATE TABLE runs (
    at INTEGER NOT NULL, series INTEGER NOT NULL, points TEXT NOT NULL,
    PRIMARY KEY (at, series)) WITHOUT ROWID`,
  `CREATE TABLE rollups (
    hour INTEGER NOT NULL, series INTEGER NOT NULL, min REAL NOT NULL, avg REAL NOT NULL, max REAL NOT NULL,
    count INTEGER NOT NULL, covered INTEGER NOT NULL,
    first_ms INTEGER NOT NULL, last_ms INTEGER NOT NULL, max_ms INTEGER NOT NULL,
    PRIMARY KEY (hour, series)) WITHOUT ROWID`,
  `CREATE TABLE aways (
    at INTEGER NOT NULL, measure TEXT NOT NULL, span INTEGER NOT NULL, value REAL NOT NULL,
    PRIMARY KEY (at, measure)) WITHOUT ROWID`,
];

/** Half the usual size: a batch changes little of each page that it rewrites. */
export const PAGE_SIZE = 2048;

export function createTables(database: Database): Promise<void> {
  return database.transaction(async (sql) => {
    for (const table of [...HISTORY_TABLES, ...USAGE_TABLES]) await sql.run(table);
    await sql.run(`PRAGMA user_version = ${FORMAT}`);
  });
}
