import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';

import { DEFAULTS, parsePreference, PREFERENCE_KEYS } from './definitions';
import {
  getPreferences,
  loadPreferences,
  preferenceRecord,
  setPreference,
  usePreferences,
} from './preferences';
import { useRecordTrouble } from './stored-record';

const store = (key, value, more) =>
  AsyncStorage.setItem(`preferences/${key}`, JSON.stringify({ format: 1, updatedAt: 5, value, ...more }));

beforeEach(async () => {
  await AsyncStorage.clear();
  await loadPreferences();
});

it('brings a choice back after a relaunch, and keeps no record of a default', async () => {
  setPreference('tempUnit', 'fahrenheit');
  usePreferences.setState(DEFAULTS);
  await loadPreferences();
  expect(getPreferences().tempUnit).toBe('fahrenheit');
  expect(preferenceRecord('netUnit')).toBeUndefined();
});

it('lets one invalid field or entry fall back alone', async () => {
  await store('metric.cpu', { color: 'mauve', graphType: 'bar', refreshSeconds: 5, enabled: false });
  await store('statusBar', [
    { key: 'fromTheFuture', display: 'hologram' },
    7,
    { key: 'ram', display: 'graph' },
  ]);
  await loadPreferences();
  expect(getPreferences()).toMatchObject({
    'metric.cpu': {
      color: DEFAULTS['metric.cpu'].color,
      graphType: 'bar',
      refreshSeconds: 5,
      enabled: false,
    },
    statusBar: [
      { key: 'fromTheFuture', display: 'iconValue' },
      { key: 'ram', display: 'graph' },
    ],
  });
});

it('sets aside a record from a newer version, untouched, and says so', async () => {
  await store('scheme', 'dark', { format: 2 });
  const text = await AsyncStorage.getItem('preferences/scheme');
  await loadPreferences();
  const [key] = await AsyncStorage.getAllKeys();
  expect([getPreferences().scheme, useRecordTrouble.getState().setAside]).toEqual(['system', true]);
  expect([key.startsWith('set-aside/'), await AsyncStorage.getItem(key)]).toEqual([true, text]);
});

it('dates a change after the record that it replaces', async () => {
  const future = Date.now() + 1e9;
  await store('scheme', 'dark', { updatedAt: future });
  await loadPreferences();
  setPreference('scheme', 'light');
  expect(preferenceRecord('scheme').updatedAt).toBeGreaterThan(future);
});

it('makes a valid preference of anything', () => {
  fc.assert(
    fc.property(fc.constantFrom(...PREFERENCE_KEYS), fc.jsonValue(), (key, stored) => {
      const parsed = parsePreference(key, stored);
      expect(parsePreference(key, parsed)).toEqual(parsed);
    }),
  );
});
