import * as v from 'valibot';

import {
  parsePreference,
  PREFERENCE_KEYS,
  type PreferenceKey,
  type Preferences,
  type StatusItem,
  type WidgetConfig,
} from '@/features/preferences/definitions';
import type { StoredRecord } from '@/features/preferences/stored-record';

import type { HeldRecords, SyncRecord } from './sync-store';

export interface LocalSettings {
  /** Undefined for a default, which therefore never overwrites a choice. */
  get(key: PreferenceKey): StoredRecord | undefined;
  put(key: PreferenceKey, record: StoredRecord): void;
}

/** Retention is among them because lowering it would delete another device's history without asking there. */
const LOCAL_KEYS: readonly PreferenceKey[] = [
  'syncEnabled',
  'helperVersion',
  'mirrorEnabled',
  'retentionDays',
  'countUsage',
  'plan',
];
export const SYNCED_KEYS = PREFERENCE_KEYS.filter((key) => !LOCAL_KEYS.includes(key));

const jsonSchema = v.pipe(v.string(), v.parseJson());

type Entry = StatusItem | string;
const namesAccessory = (entry: Entry) =>
  (typeof entry === 'string' ? entry : entry.key).startsWith('btBattery:');

/** `shared` without its accessories, and with those of `own` in the places that they have there. */
function withAccessoriesOf<One extends Entry>(shared: One[], own: One[] = []): One[] {
  const entries = shared.filter((entry) => !namesAccessory(entry));
  own.forEach((entry, index) => namesAccessory(entry) && entries.splice(index, 0, entry));
  return entries;
}

/** A value with this device's accessories in it, or with none if `own` is left out. */
function adapted(key: PreferenceKey, value: unknown, own?: unknown): unknown {
  if (key === 'statusBar')
    return withAccessoriesOf(value as StatusItem[], own as Preferences['statusBar'] | undefined);
  if (!key.startsWith('widget.')) return value;
  const widget = value as WidgetConfig;
  return { ...widget, keys: withAccessoriesOf(widget.keys, (own as WidgetConfig | undefined)?.keys) };
}

/** Undefined unless the value is valid through and through: a damaged one must not reset a choice. */
function validValue(key: PreferenceKey, body: string): unknown {
  const value = adapted(key, parsePreference(key, v.safeParse(jsonSchema, body).output));
  return JSON.stringify(value) === body ? value : undefined;
}

/** Equal times are settled by content, so that every device picks the same one. */
function isLater(one: SyncRecord, other: SyncRecord): boolean {
  return one.updatedAt === other.updatedAt ? one.body > other.body : one.updatedAt > other.updatedAt;
}

/** Takes the held settings that are later than ours, and returns those of ours that are later. */
export function mergeSettings(held: HeldRecords, settings: LocalSettings): SyncRecord[] {
  return SYNCED_KEYS.flatMap((name) => {
    const key = `setting/${name}`;
    const stored = settings.get(name);
    const ours = stored && {
      key,
      updatedAt: stored.updatedAt,
      body: JSON.stringify(adapted(name, stored.value)),
    };
    const theirs = held.get(key);
    if (!theirs || (ours && isLater(ours, theirs))) return ours ?? [];
    if (ours && !isLater(theirs, ours)) return [];

    const value = validValue(name, theirs.body);
    if (value === undefined) return ours ? { ...ours, updatedAt: theirs.updatedAt } : [];
    settings.put(name, { updatedAt: theirs.updatedAt, value: adapted(name, value, stored?.value) });
    return [];
  });
}
