import { use, useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { fitWindow } from '@/components/graphs/time-window';
import { useStorageTrouble } from '@/features/database/storage-trouble';
import { useHistory, type Away, type History, type Period, type Summary } from '@/features/history/history';
import { summarizePoints } from '@/features/history/summarize';
import { usePreference } from '@/features/preferences/preferences';
import { liveSeries } from '@/features/sampling/live-series';
import { useLiveValue } from '@/features/sampling/live-store';
import { IsShowing } from '@/hooks/use-focused-store';
import { METRICS, type MetricId, type SeriesId } from '@/metrics/catalogue';
import { NO_POINTS, type Point } from '@/metrics/reading';
import { LIVE_POINTS, MINUTE, SECOND, type Range } from '@/metrics/time';

import { periodOf } from './periods';
import { useLatest } from './use-latest';

/** One series, or two that mirror each other. */
export type Plotted = readonly [SeriesId] | readonly [SeriesId, SeriesId];

interface Request {
  series: Plotted;
  range: Range;
  deviceId: string | undefined;
  /** Stands for the three above. */
  subject: string;
  zoom: Period | null;
}

export interface Recording {
  subject: string;
  /** The whole range, and the part of it that `summaries` are of. */
  bounds: Period;
  period: Period;
  summaries: Summary[];
  aways: Away[];
}

export function useIntervalOf({ metric }: SeriesId): number {
  return usePreference(`metric.${METRICS[metric].kind}`).refreshSeconds * SECOND;
}

function useLivePoints(series: SeriesId | undefined, isLive: boolean): readonly Point[] {
  return useLiveValue(({ metrics }) =>
    series && isLive ? liveSeries(metrics[series.metric], series.sourceId).points : NO_POINTS,
  );
}

function useLiveRecording({ series, range, subject, zoom }: Request): Recording | undefined {
  const isLive = range === 'live';
  const first = useLivePoints(series[0], isLive);
  const second = useLivePoints(series[1], isLive);
  const interval = useIntervalOf(series[0]);
  const [openedAt] = useState(Date.now);
  if (!isLive) return undefined;

  const to = Math.max(first.at(-1)?.at ?? 0, second.at(-1)?.at ?? 0) || openedAt;
  const bounds = { from: to - LIVE_POINTS * interval, to };
  const period = (zoom && fitWindow(zoom, bounds)) ?? bounds;
  const trails = series[1] ? [first, second] : [first];
  const summaries = trails.map((points) => summarizePoints(points, period, LIVE_POINTS));
  return { subject, bounds, period, summaries, aways: [] };
}

async function readRecording(history: History, request: Request, mostBuckets: number): Promise<Recording> {
  const { series, range, deviceId, subject, zoom } = request;
  const bounds = periodOf(range === 'live' ? '1h' : range, Date.now());
  const period = (zoom && fitWindow(zoom, bounds)) ?? bounds;
  const [aways, ...summaries] = await Promise.all([
    deviceId ? [] : history.awayIn(period),
    ...series.map((one) => history.summarize(one, period, mostBuckets, deviceId)),
  ]);
  return { subject, bounds, period, summaries, aways };
}

/** Counts up every `everyMs` while the screen is showing, and once when it shows again. */
function useBeat(everyMs: number | null): string {
  const isShowing = use(IsShowing);
  const [beat, setBeat] = useState(0);
  useEffect(() => {
    if (everyMs === null || !isShowing) return;
    const timer = setInterval(() => setBeat((count) => count + 1), everyMs);
    return () => clearInterval(timer);
  }, [everyMs, isShowing]);
  return `${beat} ${isShowing}`;
}

const RELOAD_MS = { live: null, '1h': 5 * SECOND, '24h': 30 * SECOND, '7d': MINUTE, '30d': MINUTE };
const PIXELS_PER_BUCKET = 4;
const WIDEST_GRAPH = 720;

/** What a range holds. Live comes from memory. The recording is undefined until the first read of a subject. */
export function useRecording(request: Request): { recording?: Recording; hasFailed: boolean } {
  const { range, subject, zoom } = request;
  const { history, revision } = useHistory();
  const cannotOpen = useStorageTrouble((trouble) => trouble.cannotOpen);
  const mostBuckets = Math.round(Math.min(useWindowDimensions().width, WIDEST_GRAPH) / PIXELS_PER_BUCKET);
  const beat = useBeat(RELOAD_MS[range]);
  const live = useLiveRecording(request);

  const key = [subject, zoom?.from, zoom?.to, mostBuckets, revision, beat].join();
  const stored = useLatest(history && !live ? key : null, () =>
    readRecording(history!, request, mostBuckets),
  );
  if (live) return { recording: live, hasFailed: false };
  const recording = stored.value?.subject === subject ? stored.value : undefined;
  return { recording, hasFailed: cannotOpen || stored.hasFailed === true };
}

/** The lines of metrics that have one series each. */
export function plotOf(metric: MetricId, mirrored?: MetricId): Plotted {
  const first = { metric, sourceId: '' };
  return mirrored ? [first, { metric: mirrored, sourceId: '' }] : [first];
}
