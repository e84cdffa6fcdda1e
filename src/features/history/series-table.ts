import type { Sql } from '@/features/database/database';
import { METRICS, type SeriesId } from '@/metrics/catalogue';

import type { NamedSeries } from './history';

interface StoredSeries extends NamedSeries {
  id: number;
}

export const keyOf = ({ metric, sourceId }: SeriesId) => `${metric}/${sourceId}`;

export const nameOf = ({ metric, sourceId, label }: NamedSeries): NamedSeries => ({
  metric,
  sourceId,
  label,
});

export async function readSeries(sql: Sql, device: string): Promise<StoredSeries[]> {
  const rows = await sql.all<SeriesId & { id: number; label: string | null }>(
    'SELECT id, metric, source AS sourceId, label FROM series WHERE device = ? ORDER BY id',
    [device],
  );
  return rows
    .filter((row) => row.metric in METRICS)
    .map((row) => ({ ...row, label: row.label ?? undefined }));
}

/** Adds the series that are new, renames those that were renamed, and gives the number of each. */
export async function registerSeries(sql: Sql, device: string, wanted: readonly NamedSeries[]) {
  const read = async () => new Map((await readSeries(sql, device)).map((series) => [keyOf(series), series]));
  let known = await read();
  const changed = wanted.filter((series) => {
    const stored = known.get(keyOf(series));
    return !stored || (series.label !== undefined && series.label !== stored.label);
  });
  if (changed.length > 0) {
    await sql.run(
      `INSERT INTO series (device, metric, source, label)
       SELECT ?, value ->> 0, value ->> 1, value ->> 2 FROM json_each(?) WHERE true
       ON CONFLICT DO UPDATE SET label = excluded.label`,
      [device, JSON.stringify(changed.map(({ metric, sourceId, label }) => [metric, sourceId, label]))],
    );
    known = await read();
  }
  // Text that is not well-formed Unicode comes back altered, and so has no number.
  return (series: SeriesId) => known.get(keyOf(series))?.id;
}

/** A device's name goes with the last of its readings. */
export function dropUnusedSeries(sql: Sql): Promise<void> {
  return sql.run(
    'DELETE FROM series WHERE id NOT IN (SELECT series FROM rollups) AND id NOT IN (SELECT series FROM runs)',
  );
}
