import { create } from 'zustand';

import type { Kind } from '@/metrics/kinds';

import {
  DEFAULTS,
  parsePreference,
  PREFERENCE_KEYS,
  type MetricSetting,
  type PreferenceKey,
  type Preferences,
} from './definitions';
import { readRecord, writeRecord, type StoredRecord } from './stored-record';

export const usePreferences = create<Preferences>(() => DEFAULTS);

/** When each preference was last chosen. One that never was has no entry. */
const chosenAt = new Map<PreferenceKey, number>();

const storageKey = (key: PreferenceKey) => `preferences/${key}`;

export async function loadPreferences(): Promise<void> {
  const records = await Promise.all(PREFERENCE_KEYS.map((key) => readRecord(storageKey(key))));
  chosenAt.clear();
  const entries = PREFERENCE_KEYS.map((key, index) => {
    const record = records[index];
    if (record) chosenAt.set(key, record.updatedAt);
    return [key, record ? parsePreference(key, record.value) : DEFAULTS[key]];
  });
  usePreferences.setState(Object.fromEntries(entries) as Preferences);
}

/** The record of a preference that was chosen. A default has none. */
export function preferenceRecord(key: PreferenceKey): StoredRecord | undefined {
  const updatedAt = chosenAt.get(key);
  return updatedAt === undefined ? undefined : { updatedAt, value: usePreferences.getState()[key] };
}

/** Stores a record with the time that it carries, such as one from another device. */
export function putPreferenceRecord(key: PreferenceKey, record: StoredRecord): void {
  const value = parsePreference(key, record.value);
  chosenAt.set(key, record.updatedAt);
  usePreferences.setState({ [key]: value });
  void writeRecord(storageKey(key), { updatedAt: record.updatedAt, value });
}

export function setPreference<Key extends PreferenceKey>(key: Key, value: Preferences[Key]): void {
  // Later than the record that it replaces, even if that came from a clock running ahead.
  putPreferenceRecord(key, { value, updatedAt: Math.max(Date.now(), (chosenAt.get(key) ?? 0) + 1) });
}

export function getPreferences(): Preferences {
  return usePreferences.getState();
}

export function usePreference<Key extends PreferenceKey>(key: Key): Preferences[Key] {
  return usePreferences((preferences) => preferences[key]);
}

export function setMetricSetting(kind: Kind, change: Partial<MetricSetting>): void {
  setPreference(`metric.${kind}`, { ...getPreferences()[`metric.${kind}`], ...change });
}
