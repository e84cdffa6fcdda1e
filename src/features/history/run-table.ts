import type { Sql } from '@/features/database/database';
import type { Point } from '@/metrics/reading';
import { HOUR, MINUTE } from '@/metrics/time';

import type { Period } from './history';

/** How long raw samples are kept. */
export const RAW_MS = 2 * HOUR;
/** A row holds one series' samples from one batch, and never more than this much time. */
const LONGEST_RUN_MS = MINUTE;

interface SeriesPoints {
  series: number;
  points: readonly Point[];
}

/** Three numbers a sample: how far its start is from the end of the one before, its span and its value. */
function pack(points: readonly Point[]): [at: number, text: string][] {
  const runs: { start: number; end: number; numbers: number[] }[] = [];
  for (const { at, span, value } of points) {
    let run = runs.at(-1);
    if (!run || at <= run.end || at - run.start > LONGEST_RUN_MS) {
      runs.push((run = { start: at, end: at - span, numbers: [] }));
    }
    run.numbers.push(at - span - run.end, span, value);
    run.end = at;
  }
  return runs.map(({ end, numbers }) => [end, numbers.join()]);
}

function unpack(end: number, numbers: number[]): Point[] {
  if (numbers.length % 3 !== 0 || numbers.some(Number.isNaN)) return [];
  const points: Point[] = [];
  for (let index = numbers.length - 3, at = end; index >= 0; index -= 3) {
    const span = numbers[index + 1]!;
    points.push({ at, span, value: numbers[index + 2]! });
    at -= span + numbers[index]!;
  }
  return points.reverse();
}

export function writeRuns(sql: Sql, batch: readonly SeriesPoints[]): Promise<void> {
  const rows = batch.flatMap(({ series, points }) => pack(points).map(([at, text]) => [at, series, text]));
  return sql.run(
    `INSERT OR REPLACE INTO runs
     SELECT ((value ->> 0) << 16) + (value ->> 1), value ->> 2 FROM json_each(?) ORDER BY 1`,
    [JSON.stringify(rows)],
  );
}

/** The samples of some series in a period. They come as one text, which costs a fraction of a row each. */
export async function readRuns(sql: Sql, { from, to }: Period, series: readonly number[]) {
  const [row] = await sql.all<{ runs: string | null }>(
    `SELECT group_concat((key & 65535) || ',' || (key >> 16) || ',' || points, ';') AS runs FROM runs
     WHERE key >= (? << 16) AND key < (? << 16) AND key & 65535 IN (${series.join()})`,
    [from, to + LONGEST_RUN_MS + 1],
  );
  const found = new Map(series.map((id): [number, Point[]] => [id, []]));
  for (const run of row?.runs?.split(';') ?? []) {
    const [id, end, ...numbers] = run.split(',').map(Number);
    const points = found.get(id!);
    for (const point of unpack(end!, numbers)) if (point.at >= from && point.at <= to) points?.push(point);
  }
  return found;
}

/** When the last sample up to `now` was taken. */
export async function lastRunAt(sql: Sql, now: number): Promise<number> {
  const [row] = await sql.all<{ at: number | null }>(
    'SELECT max(key) >> 16 AS at FROM runs WHERE key < (? << 16)',
    [now + 1],
  );
  return row?.at ?? 0;
}
