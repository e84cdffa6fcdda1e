import { METRICS, type MetricId } from './catalogue';
import type { Reading } from './reading';

/** The reading of one fan, core, interface or device. */
export interface SourceReading {
  id: string;
  label?: string;
  reading: Reading;
}

/** What one part of a snapshot says. A metric that is left out is not available on this device. */
export type Values = Partial<Record<MetricId, Reading | SourceReading[]>>;

/** A value as a reading: one that is missing or outside the metric's bounds is no reading. */
export function plausible(metric: MetricId, value: number | null | undefined): Reading {
  const [low, high] = METRICS[metric].bounds;
  return typeof value === 'number' && value >= low && value <= high ? value : 'noValue';
}

export function dropImplausible(values: Values): void {
  for (const metric of Object.keys(values) as MetricId[]) {
    const value = values[metric];
    if (typeof value === 'number') values[metric] = plausible(metric, value);
  }
}
