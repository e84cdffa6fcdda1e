import { useUsage } from '@/features/data-usage/usage-store';
import { getPreferences } from '@/features/preferences/preferences';
import { graphCeiling } from '@/features/sampling/live-series';
import { useLive } from '@/features/sampling/live-store';
import { formatReading, pressureText, sourceName } from '@/locales/format';
import { i18n } from '@/locales/i18n';
import { METRICS, type SeriesId } from '@/metrics/catalogue';
import { KINDS, type GraphType, type Group, type Kind } from '@/metrics/kinds';
import { ABSENCES, hasValue, NO_POINTS, type Absence, type Point } from '@/metrics/reading';
import type { UnitChoices } from '@/metrics/units';

import { componentOf, hasGraph, type Figure, type Lack, type StatusComponent } from './components';

// Looked up once, because labels are compared on every tick.
const NAMES = i18n.t('statusBar.components', { returnObjects: true });

function trailOf(component: StatusComponent) {
  if (!component.metric) return undefined;
  const metric = useLive.getState().metrics[component.metric];
  const { sourceId } = component;
  return sourceId === undefined ? metric : metric.sources.find(({ id }) => id === sourceId);
}

function figureOf(component: StatusComponent): Figure {
  if (!component.metric) {
    const { summary } = useUsage.getState();
    return typeof summary === 'string' ? summary : component.fromUsage(summary);
  }
  const trail = trailOf(component);
  if (!trail) {
    const { reading } = useLive.getState().metrics[component.metric];
    return hasValue(reading) || reading === 'noValue' ? 'disconnected' : reading;
  }
  const { reading, points } = trail;
  if (!hasValue(reading)) return reading;
  return { value: component.fromPoints && points.length > 0 ? component.fromPoints(points) : reading };
}

export function labelOf(component: StatusComponent): string {
  if (!component.metric || component.sourceId === undefined) return NAMES[component.name];
  const { metric, sourceId } = component;
  const { sources } = useLive.getState().metrics[metric];
  const index = sources.findIndex(({ id }) => id === sourceId);
  return index < 0 ? i18n.t(`metrics.names.${metric}`) : sourceName(metric, sources[index]!.label, index);
}

export function textOf(component: StatusComponent, units: UnitChoices): string {
  const figure = figureOf(component);
  if (typeof figure === 'string') return i18n.t('common.noValue');
  if (component.unit === 'pressureBand') return pressureText(figure.value);
  const amount = formatReading(figure.value, component.unit, units);
  return figure.bound ? i18n.t(`statusBar.${figure.bound}`, { amount }) : amount;
}

export function lackOf(component: StatusComponent): Lack | undefined {
  const figure = figureOf(component);
  return typeof figure === 'string' ? figure : undefined;
}

/** Leaves out a reading that is only late, for layouts that would shake if they followed it. */
export function lastingLackOf(component: StatusComponent): Lack | undefined {
  const lack = lackOf(component);
  return lack === 'waiting' || lack === 'noValue' ? undefined : lack;
}

const isAbsence = (lack: Lack): lack is Absence => (ABSENCES as readonly Lack[]).includes(lack);

export function lackText(lack: Lack): string {
  // "Tap to allow" suits a card, where a tap does that.
  if (lack === 'permissionNeeded' || !isAbsence(lack)) return i18n.t(`statusBar.lacks.${lack}`);
  return i18n.t(`metrics.absence.${lack}`);
}

function seriesOf(component: StatusComponent): SeriesId | undefined {
  if (!component.metric || METRICS[component.metric].keep !== 'history') return undefined;
  const { metric } = component;
  if (!METRICS[metric].lead) return { metric, sourceId: '' };
  const { sources, points } = useLive.getState().metrics[metric];
  const sourceId = component.sourceId ?? sources.find((source) => source.points === points)?.id;
  return sourceId === undefined ? undefined : { metric, sourceId };
}

export interface StatusView {
  key: string;
  label: string;
  /** The value with its unit, or a dash. */
  text: string;
  /** Why the text is a dash, in words. */
  reason?: string;
  /** As the owner chose it: pass it through `tonesOf`. */
  color: string;
  kind: Kind;
  group: Group;
  graphType: GraphType;
  points: readonly Point[];
  ceiling?: number;
  /** Where its history is stored, if it has any. */
  series?: SeriesId;
}

/** What a component shows at this moment, for widgets and the mirror. */
export function statusView(key: string): StatusView | undefined {
  const component = componentOf(key);
  if (!component) return undefined;
  const { kind } = component;
  const preferences = getPreferences();
  const { color, graphType } = preferences[`metric.${kind}`];
  const lack = lackOf(component);
  return {
    key,
    label: labelOf(component),
    text: textOf(component, preferences),
    reason: lack && lackText(lack),
    color,
    kind,
    group: KINDS[kind].group,
    graphType,
    points: (hasGraph(component) && trailOf(component)?.points) || NO_POINTS,
    ceiling: component.metric && graphCeiling(component.metric, useLive.getState().metrics),
    series: seriesOf(component),
  };
}
