import { createURL } from 'expo-linking';
import { Platform } from 'react-native';

import { tonesOf } from '@/constants/theme';
import { isAllowed } from '@/features/entitlement/gate';
import { useHistory, type Summary } from '@/features/history/history';
import { summarizePoints } from '@/features/history/summarize';
import { getPreferences } from '@/features/preferences/preferences';
import { useLive } from '@/features/sampling/live-store';
import { statusView, type StatusView } from '@/features/status-bar/status-view';
import { formatReading } from '@/locales/format';
import { i18n } from '@/locales/i18n';
import { METRICS } from '@/metrics/catalogue';
import { RANGE_LENGTH } from '@/metrics/time';
import {
  PALETTE,
  WIDGET_SIZES,
  type Face,
  type Figure,
  type Tile,
  type WidgetSize,
  type WidgetSnapshot,
} from '@/widgets/face';

import { shownKeys, shownRange } from './choices';
import { averageBySlot, toColumns } from './columns';
import { asOf } from './notifier';

/** A day has one rollup an hour, so it never has more than 24 columns. */
const COLUMNS = {
  small: { live: 24, '1h': 20, '24h': 24 },
  medium: { live: 12, '1h': 12, '24h': 12 },
  large: { live: 60, '1h': 60, '24h': 24 },
};
/** Buckets this much finer than columns seldom straddle two of them. */
const BUCKETS_PER_COLUMN = 4;

/** Stored history for the tiles that draw it. It changes slowly, so previews read it less often than values. */
export type Histories = ReadonlyMap<string, Summary>;

function planOf(size: WidgetSize) {
  const config = getPreferences()[`widget.${size}`];
  const range = shownRange(config);
  const views = shownKeys(size, config).flatMap((key) => statusView(key) ?? []);
  const historyKey = (view: StatusView) => `${size} ${range} ${view.key}`;
  return { range, views, count: COLUMNS[size][range], historyKey };
}

export async function readHistories(sizes: readonly WidgetSize[]): Promise<Histories> {
  const { history } = useHistory.getState();
  const histories = new Map<string, Summary>();
  for (const { range, views, count, historyKey } of sizes.map(planOf)) {
    if (!history || range === 'live') continue;
    const period = { from: Date.now() - RANGE_LENGTH[range], to: Date.now() };
    for (const view of views) {
      if (!view.series) continue;
      // Values are still worth showing when history cannot be read.
      const summary = await history
        .summarize(view.series, period, count * BUCKETS_PER_COLUMN)
        .catch(console.warn);
      if (summary) histories.set(historyKey(view), summary);
    }
  }
  return histories;
}

function tileOf(view: StatusView, values: (number | undefined)[]): Tile {
  // Other apps can read an Android widget's picture.
  const hidesName = Platform.OS === 'android' && view.key.startsWith('btBattery:');
  return {
    key: view.key,
    label: hidesName ? i18n.t('metrics.names.btBattery') : view.label,
    text: view.text,
    color: { light: tonesOf(view.color, 'light').fill, dark: tonesOf(view.color, 'dark').fill },
    columns: toColumns(values, view.ceiling),
  };
}

function statsOf({ series }: StatusView, summary: Summary | undefined): Figure[] {
  const unit = series ? METRICS[series.metric].unit : 'count';
  return (['min', 'avg', 'max'] as const).map((name) => ({
    label: i18n.t(`metrics.stats.${name}`),
    text: formatReading(summary?.stats?.[name] ?? 'noValue', unit, getPreferences()),
  }));
}

function summarizeTrail({ points }: StatusView): Summary {
  const first = points[0];
  return summarizePoints(points, { from: first ? first.at - first.span : 0, to: points.at(-1)?.at ?? 0 }, 1);
}

/** When the newest reading was taken, which is not always when it is drawn. */
function readAt(): number {
  const times = Object.values(useLive.getState().metrics).map(({ points }) => points.at(-1)?.at ?? 0);
  return Math.min(Date.now(), Math.max(...times) || Infinity);
}

function finish(
  size: WidgetSize,
  path: string,
  content: Pick<Face, 'tiles' | 'stats' | 'period' | 'notice'>,
): Face {
  const { notice, tiles, stats, period } = content;
  const time = asOf(readAt());
  const figures = [...(notice ? [notice] : tiles), ...stats].map(({ label, text }) => `${label}: ${text}`);
  const spoken = [...figures, period, time].filter(Boolean).join(', ');
  return { ...content, size, asOf: time, spoken, url: createURL(path), palette: PALETTE };
}

function openFace(size: WidgetSize, histories: Histories): Face {
  const { range, views, count, historyKey } = planOf(size);
  const valuesOf = (view: StatusView) => {
    if (range === 'live') {
      return view.points.length > 0
        ? Array.from({ length: count }, (_, at) => view.points.at(at - count)?.value)
        : [];
    }
    const buckets = histories.get(historyKey(view))?.buckets;
    return buckets ? averageBySlot(buckets, Date.now(), RANGE_LENGTH[range], count) : [];
  };
  const tiles = views.map((view) => tileOf(view, valuesOf(view)));
  const first = views[0]!;
  const summary = () => (range === 'live' ? summarizeTrail(first) : histories.get(historyKey(first)));
  return finish(size, size === 'medium' ? '/' : `/metric/${first.group}`, {
    tiles,
    stats: size === 'large' ? statsOf(first, summary()) : [],
    period: tiles.some(({ columns }) => columns.length > 0) ? i18n.t(`widgets.periods.${range}`) : '',
  });
}

function lockedFace(size: WidgetSize): Face {
  const notice = { label: i18n.t('widgets.locked.label'), text: i18n.t('widgets.locked.text') };
  return finish(size, '/pro', { notice, tiles: [], stats: [], period: '' });
}

/** Every widget as it is now. Those outside `open` are locked. */
export function composeSnapshot(histories: Histories, open: readonly WidgetSize[]): WidgetSnapshot {
  const faceOf = (size: WidgetSize) => (open.includes(size) ? openFace(size, histories) : lockedFace(size));
  return { small: faceOf('small'), medium: faceOf('medium'), large: faceOf('large') };
}

/** What the home screen should show. */
export async function takeSnapshot(): Promise<WidgetSnapshot> {
  const open = WIDGET_SIZES.filter((size) => isAllowed(`widget:${size}`));
  return composeSnapshot(await readHistories(open), open);
}
