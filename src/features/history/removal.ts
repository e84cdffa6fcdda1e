import type { Sql } from '@/features/database/database';
import { metricsOf } from '@/metrics/catalogue';
import type { Kind } from '@/metrics/kinds';
import { DAY, HOUR } from '@/metrics/time';

import { MEASURE_OF_KIND } from './away';
import type { ClockWatch } from './clock-watch';
import { hourOf } from './rollup-table';
import { RAW_MS } from './run-table';
import { dropUnusedSeries } from './series-table';

/** Deletes what has aged out, and what a wrong clock dated in the future. */
export async function purge(sql: Sql, { at: now, doubt }: ClockWatch, retentionMs: number): Promise<void> {
  if (doubt) {
    // Only the age of samples taken since the jump is certain.
    return sql.run('DELETE FROM runs WHERE at >= ? AND at < ?', [doubt.since, now - RAW_MS]);
  }
  const [oldest, latest] = [now - retentionMs, now + DAY];
  await sql.run('DELETE FROM runs WHERE at < ? OR at > ?', [now - RAW_MS, latest]);
  await sql.run('DELETE FROM rollups WHERE hour < ? OR hour > ?', [hourOf(oldest), hourOf(latest)]);
  await sql.run('DELETE FROM aways WHERE at < ? OR at > ?', [oldest, latest]);
  await dropUnusedSeries(sql);
}

/** Deletes, for every device, what each kind recorded before its time. */
export async function eraseBefore(sql: Sql, times: readonly (readonly [Kind, number])[]): Promise<void> {
  for (const [kind, time] of times) {
    const ofKind = 'series IN (SELECT id FROM series WHERE metric IN (SELECT value FROM json_each(?)))';
    const values = [JSON.stringify(metricsOf(kind)), time];
    await sql.run(`DELETE FROM runs WHERE ${ofKind} AND at < ?`, values);
    await sql.run(`DELETE FROM rollups WHERE ${ofKind} AND hour * ${HOUR} + first_ms < ?`, values);
    await sql.run('DELETE FROM aways WHERE measure = ? AND at - span < ?', [
      MEASURE_OF_KIND[kind] ?? null,
      time,
    ]);
  }
  await dropUnusedSeries(sql);
}
