import { METRICS, metricsOf, type MetricId, type SeriesId } from '@/metrics/catalogue';
import type { Kind } from '@/metrics/kinds';
import { hasValue, NO_POINTS, type Point, type Reading } from '@/metrics/reading';
import { LIVE_POINTS } from '@/metrics/time';
import type { SourceReading } from '@/metrics/values';

import { useLive, type LiveMetric, type LiveSource } from './live-store';

type Moment = Pick<Point, 'at' | 'span'>;

function extend(metric: MetricId, points: readonly Point[], reading: Reading, { at, span }: Moment) {
  if (!hasValue(reading) || METRICS[metric].keep === 'latest') return points;
  // Points from before the clock was set back would put the trail out of order.
  const ordered = (points.at(-1)?.at ?? 0) < at ? points : points.filter((point) => point.at < at);
  const extended = ordered.slice(1 - LIVE_POINTS);
  extended.push({ at, span, value: reading });
  return extended;
}

function leadOf(metric: MetricId, sources: readonly LiveSource[]): LiveSource | undefined {
  const sign = METRICS[metric].lead === 'lowest' ? -1 : 1;
  let lead = sources[0];
  for (const source of sources) {
    if (!hasValue(source.reading)) continue;
    if (!hasValue(lead?.reading) || sign * source.reading > sign * lead.reading) lead = source;
  }
  return lead;
}

/** The metric after a new reading, or the same object if nothing changed. */
export function advanceMetric(
  metric: MetricId,
  before: LiveMetric,
  next: Reading | SourceReading[],
  moment: Moment,
  estimated = false,
): LiveMetric {
  if (Array.isArray(next)) {
    const trails = METRICS[metric].keep === 'latest' ? undefined : before.sources;
    const sources = next.map(({ id, label, reading }) => {
      const trail = trails?.find((source) => source.id === id)?.points ?? NO_POINTS;
      return { id, label, reading, points: extend(metric, trail, reading, moment) };
    });
    const lead = leadOf(metric, sources);
    return { reading: lead?.reading ?? 'unavailable', points: lead?.points ?? NO_POINTS, sources, estimated };
  }
  const points = extend(metric, before.points, next, moment);
  if (next === before.reading && points === before.points) return before;
  // While the helper is away its fans still have a history to show. Devices that left do not.
  const areGone = next === 'unavailable' || next === 'noDevices' || next === 'bluetoothOff';
  const sources = areGone ? [] : before.sources.map((source) => ({ ...source, reading: next }));
  return { reading: next, points, sources, estimated };
}

function edit(metrics: MetricId[], change: (live: LiveMetric, metric: MetricId) => LiveMetric): void {
  useLive.setState((live) => ({
    metrics: {
      ...live.metrics,
      ...Object.fromEntries(metrics.map((id) => [id, change(live.metrics[id], id)])),
    },
  }));
}

interface Trail extends SeriesId {
  label?: string;
  points: readonly Point[];
}

/** Puts stored samples in front of the live ones, so that sparklines come back after a relaunch. */
export function restoreTrails(trails: readonly Trail[]): void {
  const prepend = (live: readonly Point[], stored: Trail | undefined) => {
    const older = stored?.points.filter((point) => point.at < (live[0]?.at ?? Infinity)) ?? [];
    return [...older, ...live].slice(-LIVE_POINTS);
  };
  edit([...new Set(trails.map((trail) => trail.metric))], (live, metric) => {
    const own = trails.filter((trail) => trail.metric === metric);
    if (!METRICS[metric].lead) return { ...live, points: prepend(live.points, own[0]) };
    const { reading } = live;
    const isUnlisted = live.sources.length === 0 && (reading === 'waiting' || reading === 'helperRequired');
    const listed = isUnlisted
      ? own.map(({ sourceId, label }) => ({ id: sourceId, label, reading, points: NO_POINTS }))
      : live.sources;
    const sources = listed.map((source) => ({
      ...source,
      points: prepend(
        source.points,
        own.find((trail) => trail.sourceId === source.id),
      ),
    }));
    return { ...live, sources, points: leadOf(metric, sources)?.points ?? NO_POINTS };
  });
}

export function clearTrails(kinds: readonly Kind[]): void {
  edit(kinds.flatMap(metricsOf), (live) => ({
    ...live,
    points: NO_POINTS,
    sources: live.sources.map((source) => ({ ...source, points: NO_POINTS })),
  }));
}
