import type { Sql } from '@/features/database/database';
import type { SeriesId } from '@/metrics/catalogue';
import type { Point } from '@/metrics/reading';
import { HOUR, LIVE_POINTS, MINUTE, SECOND } from '@/metrics/time';

import type { Track } from './batch';
import type { Moment, NamedSeries, Period, Summary } from './history';
import type { Piece } from './peaks';
import { hourOf, readRollups } from './rollup-table';
import { lastRunAt, RAW_MS, readRuns } from './run-table';
import { keyOf, nameOf, readSeries } from './series-table';
import { piecesIn, summarizePieces } from './summarize';

/** One device's history at one instant. */
export interface View {
  sql: Sql;
  device: string;
  now: number;
  retentionMs: number;
  /** Samples that are not written yet. */
  pending: readonly Track[];
}

/** The most time that one sample stands for: the slowest rate, and a late reply. */
const LONGEST_SPAN_MS = MINUTE;
const USUAL_RATE_MS = 2.5 * SECOND;
const SLOWEST_RATE_MS = 30 * SECOND;

type Filter = (series: SeriesId) => boolean;

const EVERY: Filter = () => true;

/** The raw samples taken in a period, oldest first. */
async function tracksIn(view: View, period: Period, isWanted = EVERY): Promise<Track[]> {
  const [from, to] = [Math.max(period.from, view.now - RAW_MS), period.to];
  const stored = (await readSeries(view.sql, view.device)).filter(isWanted);
  const runs = await readRuns(
    view.sql,
    { from, to },
    stored.map(({ id }) => id),
  );
  const tracks = new Map<string, Track>(
    stored.map((series) => [keyOf(series), { ...nameOf(series), points: runs.get(series.id)! }]),
  );
  for (const track of view.pending.filter(isWanted)) {
    const written = tracks.get(keyOf(track))?.points ?? [];
    const points = written.concat(track.points.filter(({ at }) => at >= from && at <= to));
    tracks.set(keyOf(track), { ...track, points });
  }
  for (const { points } of tracks.values()) points.sort((one, other) => one.at - other.at);
  return [...tracks.values()].filter(({ points }) => points.length > 0);
}

async function rollupsIn(view: View, { from, to }: Period, isWanted = EVERY) {
  const series = (await readSeries(view.sql, view.device)).filter(isWanted);
  const kept = { from: Math.max(from, view.now - view.retentionMs), to };
  const ids = series.map(({ id }) => id);
  return { series, rollups: await readRollups(view.sql, kept, ids) };
}

/** Each hour comes from its raw samples if all of them remain, and else from its rollup. */
export async function summarize(
  view: View,
  series: SeriesId,
  period: Period,
  mostBuckets: number,
): Promise<Summary> {
  const { from, to } = period;
  const isWanted: Filter = (other) => keyOf(other) === keyOf(series);
  const wholeHours = { from: hourOf(from) * HOUR, to: (hourOf(to) + 1) * HOUR + LONGEST_SPAN_MS };
  const points = (await tracksIn(view, wholeHours, isWanted))[0]?.points ?? [];
  const counts = new Map<number, number>();
  for (const { at } of points) counts.set(hourOf(at), (counts.get(hourOf(at)) ?? 0) + 1);

  const { rollups } = await rollupsIn(view, period, isWanted);
  const needed = rollups.filter(({ hour, count, at, span }) => {
    const remaining = counts.get(hour) ?? 0;
    const lacksOnlyEarlier = remaining > 0 && hour * HOUR < from && from >= view.now - RAW_MS;
    return at >= from && at - span < to && remaining < count && !lacksOnlyEarlier;
  });
  const rolledUp = new Set(needed.map(({ hour }) => hour));
  const pieces: Piece[] = [
    ...needed.map((rollup) => ({ ...rollup, isRollup: true })),
    ...piecesIn(points, period).filter(({ at }) => !rolledUp.has(hourOf(at))),
  ];
  pieces.sort((one, other) => one.at - other.at);
  return summarizePieces(pieces, period, mostBuckets);
}

/** The sample that covers a time, or else one that misses it by less than its own length. */
function nearest(points: readonly Point[], time: number): Point | undefined {
  const covering = points.find(({ at, span }) => at >= time && at - span < time);
  return covering ?? points.find(({ at, span }) => time <= at + span && time >= at - 2 * span);
}

export async function momentAt(view: View, at: number): Promise<Moment> {
  const tracks = await tracksIn(view, { from: at - LONGEST_SPAN_MS, to: at + LONGEST_SPAN_MS });
  const values = tracks.flatMap((track) => {
    const point = nearest(track.points, at);
    return point ? [{ ...nameOf(track), value: point.value }] : [];
  });
  if (values.length > 0) return { precision: 'sample', values };

  const { series, rollups } = await rollupsIn(view, { from: at, to: at });
  const averages = new Map(rollups.map((rollup) => [rollup.series, rollup.value]));
  return {
    precision: 'hour',
    values: series.flatMap((one) => {
      const value = averages.get(one.id);
      return value === undefined ? [] : [{ ...nameOf(one), value }];
    }),
  };
}

export async function listSeries(view: View): Promise<NamedSeries[]> {
  const all = [...(await readSeries(view.sql, view.device)), ...view.pending];
  return [...new Map(all.map((series) => [keyOf(series), nameOf(series)])).values()];
}

/** The last samples of each series. Most fill up from the last minutes, and only slower ones look further back. */
export async function lastTracks(view: View): Promise<Track[]> {
  const end = await lastRunAt(view.sql, view.now);
  const tracks = new Map<string, Track>();
  const isShort: Filter = (series) => (tracks.get(keyOf(series))?.points.length ?? 0) < LIVE_POINTS;
  for (const interval of [USUAL_RATE_MS, SLOWEST_RATE_MS]) {
    for (const track of await tracksIn(view, { from: end - LIVE_POINTS * interval, to: view.now }, isShort)) {
      tracks.set(keyOf(track), { ...track, points: track.points.slice(-LIVE_POINTS) });
    }
  }
  return [...tracks.values()];
}
