import { METRICS, type MetricId } from '@/metrics/catalogue';
import { hasValue, NO_POINTS } from '@/metrics/reading';

import type { LiveMetric, LiveSource } from './live-store';

type LiveSeries = Pick<LiveSource, 'reading' | 'points'>;

const GONE: LiveSeries = { reading: 'noValue', points: NO_POINTS };

/** A metric, or with a `sourceId` one of its fans or devices. One that has gone never borrows another's values. */
export function liveSeries(live: LiveMetric, sourceId?: string): LiveSeries {
  return sourceId ? (live.sources.find(({ id }) => id === sourceId) ?? GONE) : live;
}

const CAPACITIES: Partial<Record<MetricId, MetricId>> = {
  diskUsed: 'diskTotal',
  diskFree: 'diskTotal',
  ramUsed: 'ramTotal',
  ramFree: 'ramTotal',
  swap: 'swapTotal',
};

/** The top of a small graph's scale, where the metric has one. */
export function graphCeiling(metric: MetricId, metrics: Record<MetricId, LiveMetric>): number | undefined {
  const { unit } = METRICS[metric];
  if (unit === 'percent' || unit === 'celsius') return 100;
  const capacity = CAPACITIES[metric] && metrics[CAPACITIES[metric]].reading;
  return hasValue(capacity) ? capacity : undefined;
}
