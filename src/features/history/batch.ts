import type { Sql } from '@/features/database/database';
import type { Point } from '@/metrics/reading';

import type { NamedSeries } from './history';
import { mergeRollups, rollUp } from './rollup-table';
import { writeRuns } from './run-table';
import { registerSeries } from './series-table';

/** One series with samples of it, in the order that they were taken. */
export interface Track extends NamedSeries {
  points: Point[];
}

/** Hundredths, or whole numbers from 10,000 up: finer than any reading is shown, in a third of the room. */
export function rounded(value: number): number {
  return value < 10_000 ? Math.round(value * 100) / 100 : Math.round(value);
}

/** Stores samples and adds them to their rollups. Call it within a transaction. */
export async function writeBatch(sql: Sql, device: string, tracks: readonly Track[]): Promise<void> {
  if (tracks.length === 0) return;
  const numberOf = await registerSeries(sql, device, tracks);
  const batch = tracks.flatMap((track) => {
    const series = numberOf(track);
    return series === undefined ? [] : [{ series, points: track.points }];
  });
  await writeRuns(sql, batch);
  await mergeRollups(
    sql,
    batch.flatMap(({ series, points }) => rollUp(points).map((rollup) => ({ ...rollup, series }))),
  );
}
