import * as v from 'valibot';

import { SCHEME_CHOICES } from '@/constants/color-scheme';
import { GRAPH_TYPES, GROUPS, KIND_IDS, KINDS, REFRESH_CHOICES, type Kind } from '@/metrics/kinds';

export const DISPLAYS = ['value', 'graph', 'iconValue'] as const;
export const WIDGET_RANGES = ['live', '1h', '24h'] as const;
export const PLAN_CONNECTIONS = ['cellular', 'wifi', 'wired', 'all'] as const;
export const RETENTION_CHOICES = [7, 30] as const;

/** A list from which an invalid entry drops out alone. */
function listOf<Entry extends v.GenericSchema>(entry: Entry, initial: v.InferOutput<Entry>[]) {
  const keepValid = (entries: unknown[]) =>
    entries.flatMap((raw) => {
      const result = v.safeParse(entry, raw);
      return result.success ? [result.output] : [];
    });
  return v.fallback(v.pipe(v.array(v.unknown()), v.transform(keepValid)), initial);
}

/** An object whose fields each have a fallback. */
function fieldsOf<Entries extends v.ObjectEntries>(entries: Entries) {
  const schema = v.object(entries);
  return v.fallback(schema, v.parse(schema, {}));
}

function metricSetting(kind: Kind) {
  const defaults = KINDS[kind];
  return fieldsOf({
    color: v.fallback(v.pipe(v.string(), v.regex(/^#[0-9a-f]{6}$/i)), defaults.color),
    graphType: v.fallback(v.picklist(GRAPH_TYPES), defaults.graphType),
    refreshSeconds: v.fallback(v.picklist(REFRESH_CHOICES), defaults.refreshSeconds),
    enabled: v.fallback(v.boolean(), true),
  });
}

const statusItem = v.object({ key: v.string(), display: v.fallback(v.picklist(DISPLAYS), 'iconValue') });

/** `keys` are status bar components. With none, a widget follows the status bar's order. */
const widget = fieldsOf({
  keys: listOf(v.string(), []),
  range: v.fallback(v.picklist(WIDGET_RANGES), '1h'),
});

const plan = v.object({
  cycleDay: v.fallback(v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(31)), 1),
  allowanceBytes: v.pipe(v.number(), v.minValue(1)),
  connection: v.fallback(v.picklist(PLAN_CONNECTIONS), 'all'),
});

const metricSettings = Object.fromEntries(KIND_IDS.map((kind) => [`metric.${kind}`, metricSetting(kind)]));

/** Each entry is one stored record. Every schema has a fallback, which is also its default. */
const DEFINITIONS = {
  ...(metricSettings as Record<`metric.${Kind}`, ReturnType<typeof metricSetting>>),
  statusBar: listOf(
    statusItem,
    ['cpu', 'ram', 'netDown'].map((key) => ({ key, display: 'iconValue' as const })),
  ),
  mirrorEnabled: v.fallback(v.boolean(), false),
  'widget.small': widget,
  'widget.medium': widget,
  'widget.large': widget,
  /** Groups that are left out follow the listed ones, in their usual order. */
  cardOrder: listOf(v.picklist(GROUPS), []),
  hiddenCards: listOf(v.picklist(GROUPS), []),
  scheme: v.fallback(v.picklist(SCHEME_CHOICES), 'system'),
  tempUnit: v.fallback(v.picklist(['celsius', 'fahrenheit']), 'celsius'),
  netUnit: v.fallback(v.picklist(['bytes', 'bits']), 'bytes'),
  retentionDays: v.fallback(v.picklist(RETENTION_CHOICES), 30),
  countUsage: v.fallback(v.boolean(), true),
  plan: v.fallback(v.nullable(plan), null),
  syncEnabled: v.fallback(v.boolean(), false),
  helperVersion: v.fallback(v.nullable(v.string()), null),
};

export type PreferenceKey = keyof typeof DEFINITIONS;
export type Preferences = { [Key in PreferenceKey]: v.InferOutput<(typeof DEFINITIONS)[Key]> };
export type MetricSetting = Preferences['metric.cpu'];
export type StatusItem = Preferences['statusBar'][number];
export type WidgetConfig = Preferences['widget.small'];
export type Plan = NonNullable<Preferences['plan']>;

export const PREFERENCE_KEYS = Object.keys(DEFINITIONS) as PreferenceKey[];

export function parsePreference<Key extends PreferenceKey>(key: Key, stored: unknown): Preferences[Key] {
  return v.parse(DEFINITIONS[key], stored) as Preferences[Key];
}

export const DEFAULTS = Object.fromEntries(
  PREFERENCE_KEYS.map((key) => [key, parsePreference(key, undefined)]),
) as Preferences;
