import { create } from 'zustand';

import type { MetricId, SeriesId } from '@/metrics/catalogue';
import type { Kind } from '@/metrics/kinds';
import type { Point } from '@/metrics/reading';

/** Neighbouring samples summed up. `value` is their average, weighted by time. */
export interface Bucket extends Point {
  min: number;
  max: number;
  maxAt: number;
  /** How much of `span` was recorded. */
  covered: number;
}

export interface Peak {
  at: number;
  value: number;
  /** Milliseconds. Known only where raw samples remain. */
  lasted?: number;
}

export interface Summary {
  /** Oldest first. Unrecorded time has none. */
  buckets: Bucket[];
  /** Null when nothing was recorded. */
  stats: { min: number; avg: number; max: number; covered: number } | null;
  /** Highest first. */
  peaks: Peak[];
}

export interface Period {
  from: number;
  to: number;
}

/** What the counters at the two ends of an unrecorded stretch say about it. */
export interface Away extends Period {
  cpuPercent?: number;
  bytesMoved?: number;
}

export interface NamedSeries extends SeriesId {
  label?: string;
}

/** Every series at one time: the samples nearest to it, or the averages of its hour. */
export interface Moment {
  precision: 'sample' | 'hour';
  values: (NamedSeries & { value: number })[];
}

/** Reads include samples that are not written yet. Without a `deviceId` they are of this device. */
export interface History {
  summarize(series: SeriesId, period: Period, mostBuckets: number, deviceId?: string): Promise<Summary>;
  momentAt(at: number, deviceId?: string): Promise<Moment>;
  awayIn(period: Period): Promise<Away[]>;
  seriesOf(metric: MetricId, deviceId?: string): Promise<NamedSeries[]>;
  erase(kinds: readonly Kind[]): Promise<void>;
}

/** `history` is null until the database is open. `revision` rises when stored history is erased or imported. */
export const useHistory = create<{ history: History | null; revision: number }>(() => ({
  history: null,
  revision: 0,
}));
