import type { Sql } from '@/features/database/database';
import type { Point } from '@/metrics/reading';
import { HOUR } from '@/metrics/time';

import type { Bucket, Period } from './history';
import { addBucket, bucketOf } from './summarize';

/** One series' samples in one UTC hour. `at` and `span` reach from the first of them to the last. */
interface Rollup extends Bucket {
  /** Whole hours since 1970. */
  hour: number;
  count: number;
}

interface SeriesRollup extends Rollup {
  series: number;
}

export const hourOf = (at: number) => Math.floor(at / HOUR);

export function rollUp(points: readonly Point[]): Rollup[] {
  const hours = new Map<number, Rollup>();
  for (const point of points) {
    const hour = hourOf(point.at);
    const rollup = hours.get(hour);
    if (rollup) {
      addBucket(rollup, bucketOf(point));
      rollup.count++;
    } else {
      hours.set(hour, { ...bucketOf(point), hour, count: 1 });
    }
  }
  return [...hours.values()];
}

const COLUMNS = Array.from({ length: 10 }, (_, index) => `value ->> ${index}`).join();

/** Times are stored from the hour's start, which takes half the room. */
function rowsOf(rollups: readonly SeriesRollup[]): string {
  const rows = rollups.map(({ hour, series, min, value, max, count, covered, at, span, maxAt }) => {
    const times = [at - span, at, maxAt].map((time) => time - hour * HOUR);
    return [hour, series, min, value, max, count, covered, ...times];
  });
  return JSON.stringify(rows);
}

export function mergeRollups(sql: Sql, rollups: readonly SeriesRollup[]): Promise<void> {
  return sql.run(
    `INSERT INTO rollups SELECT ${COLUMNS} FROM json_each(?) WHERE true ON CONFLICT DO UPDATE SET
       min = min(min, excluded.min), max = max(max, excluded.max),
       avg = avg + (excluded.avg - avg) * excluded.covered / (covered + excluded.covered),
       count = count + excluded.count, covered = covered + excluded.covered,
       first_ms = min(first_ms, excluded.first_ms), last_ms = max(last_ms, excluded.last_ms),
       max_ms = iif(excluded.max > max, excluded.max_ms, max_ms)`,
    [rowsOf(rollups)],
  );
}

export function replaceRollups(sql: Sql, rollups: readonly SeriesRollup[]): Promise<void> {
  return sql.run(`INSERT OR REPLACE INTO rollups SELECT ${COLUMNS} FROM json_each(?)`, [rowsOf(rollups)]);
}

/** The rollups of the hours that a period touches, oldest first. Each is looked up, so other series cost nothing. */
export function readRollups(
  sql: Sql,
  { from, to }: Period,
  series: readonly number[],
): Promise<SeriesRollup[]> {
  return sql.all(
    `WITH RECURSIVE hours (hour) AS (
       SELECT min(hour) FROM rollups WHERE hour >= ?
       UNION ALL SELECT (SELECT min(hour) FROM rollups WHERE hour > hours.hour) FROM hours WHERE hour < ?)
     SELECT hour, series, min, avg AS value, max, count, covered, hour * ${HOUR} + last_ms AS at,
       last_ms - first_ms AS span, hour * ${HOUR} + max_ms AS maxAt
     FROM rollups WHERE hour IN (SELECT hour FROM hours WHERE hour <= ?) AND series IN (${series.join()})
     ORDER BY hour, series`,
    [hourOf(from), hourOf(to), hourOf(to)],
  );
}
