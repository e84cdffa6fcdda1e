import { create, type StoreApi } from 'zustand';

import { useFocusedStore } from '@/hooks/use-focused-store';
import { useLastResult } from '@/hooks/use-last-result';
import { METRIC_IDS, type MetricId } from '@/metrics/catalogue';
import type { Point, Reading } from '@/metrics/reading';
import type { Part, Snapshot } from '@/metrics/snapshot';

/** One fan, core, interface or device. */
export interface LiveSource {
  id: string;
  label?: string;
  reading: Reading;
  points: readonly Point[];
}

/** For a metric with several sources, `reading` and `points` are those of the one that leads. */
export interface LiveMetric {
  reading: Reading;
  /** The last samples, oldest first. They stay when the reading goes missing. */
  points: readonly Point[];
  sources: readonly LiveSource[];
  estimated: boolean;
}

interface LiveState {
  metrics: Record<MetricId, LiveMetric>;
  /** The last snapshot that was asked for each part. */
  snapshots: Partial<Record<Part, Snapshot>>;
}

const WAITING: LiveMetric = { reading: 'waiting', points: [], sources: [], estimated: false };

/** A metric's object is replaced only when it changes, so a tick redraws nothing else. */
export const useLive = create<LiveState>(() => ({
  metrics: Object.fromEntries(METRIC_IDS.map((id) => [id, WAITING])) as LiveState['metrics'],
  snapshots: {},
}));

/** The same store, to pass as a value. The React Compiler skips a component that passes a hook. */
export const liveStore: StoreApi<LiveState> = useLive;

/** For components. The selector must return something that the store holds, or a primitive. */
export function useLiveValue<Value>(selector: (live: LiveState) => Value): Value {
  // React asks for the value several times a tick, and some selectors format text.
  return useFocusedStore(useLive, useLastResult(selector));
}

export function useLiveMetric(metric: MetricId): LiveMetric {
  return useLiveValue((live) => live.metrics[metric]);
}

export function useReading(metric: MetricId): Reading {
  return useLiveValue((live) => live.metrics[metric].reading);
}
