/** Format 1 of the data usage tables, one statement each. */
export const USAGE_TABLES: string[] = [
  // `start` is a calendar day's number for days, and wall-clock milliseconds for hours.
  `CREATE TABLE usage_buckets (
    period TEXT NOT NULL CHECK (period IN ('days', 'hours')),
    start INTEGER NOT NULL,
    wifi_down INTEGER NOT NULL,
    wifi_up INTEGER NOT NULL,
    cellular_down INTEGER NOT NULL,
    cellular_up INTEGER NOT NULL,
    wired_down INTEGER NOT NULL,
    wired_up INTEGER NOT NULL,
    observed_ms INTEGER NOT NULL,
    flags INTEGER NOT NULL,
    PRIMARY KEY (period, start)
  ) WITHOUT ROWID`,
  // One row: the last raw counters, and the rest of what counting carries from one reading to the next.
  `CREATE TABLE usage_state (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    revision INTEGER NOT NULL,
    state TEXT NOT NULL
  )`,
];
