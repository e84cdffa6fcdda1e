import { DAY, HOUR, MINUTE, SECOND } from '@/metrics/time';

import { fakeICloud } from './testing/fake-icloud';
import { openHistory } from './testing/open-history';

let cloud: ReturnType<typeof fakeICloud>;
const settle = () => jest.advanceTimersByTimeAsync(5 * SECOND);

/** One app instance with its own modules and storage, on the real iCloud adapter. */
async function launchApp({ syncEnabled = true } = {}) {
  cloud.bootDevice();
  const preferences: typeof import('@/features/preferences/preferences') = require('@/features/preferences/preferences');
  const { syncService } = require('@/features/startup/services/sync');
  const { useHistory } = require('@/features/history/history');
  const { useRollupExchange } = require('@/features/history/rollup-exchange');
  const { useSyncState } = require('./sync-state');
  await preferences.loadPreferences();
  syncService.launch();
  const onChange = () => useHistory.setState({ revision: useHistory.getState().revision + 1 });
  const history = await openHistory({ onChange });
  useRollupExchange.setState({ exchange: history.exchange });
  syncService.resume();
  if (syncEnabled) preferences.setPreference('syncEnabled', true);
  await settle();
  return { ...preferences, ...history, service: syncService, state: () => useSyncState.getState() };
}

beforeEach(() => {
  jest.useFakeTimers({ now: Date.UTC(2027, 0, 20, 12, 30) });
  cloud = fakeICloud();
});
afterEach(() => jest.clearAllTimers());

it('acceptance 12: Sync', async () => {
  const [a, b] = [await launchApp(), await launchApp()];
  a.setMetricSetting('cpu', { color: '#123456' });
  expect(b.getPreferences()['metric.cpu'].color).not.toBe('#123456');
  await settle();
  expect(b.getPreferences()['metric.cpu'].color).toBe('#123456');
  expect(b.state().outcome).toEqual({ syncedAt: expect.any(Number) });
});

it('sends nothing while off, and deletes nothing on being turned off', async () => {
  const a = await launchApp({ syncEnabled: false });
  a.setPreference('netUnit', 'bits');
  await a.record('cpu', 40);
  await a.service.flush();
  await settle();
  expect(cloud.server.size).toBe(0);

  a.setPreference('syncEnabled', true);
  const b = await launchApp();
  b.setPreference('syncEnabled', false);
  a.setPreference('netUnit', 'bytes');
  await settle();
  expect(b.getPreferences().netUnit).toBe('bits');
  expect(await b.stats('cpu', b.state().devices[0].id)).toMatchObject({ avg: 40 });
  expect(cloud.server.size).toBe(2);
});

it('never lets a fresh install’s defaults overwrite a choice', async () => {
  const a = await launchApp();
  a.setPreference('tempUnit', 'fahrenheit');
  await settle();
  const b = await launchApp();
  expect([a, b].map((app) => app.getPreferences().tempUnit)).toEqual(['fahrenheit', 'fahrenheit']);
});

it('keeps accessories, disk space, data usage and local switches on the device', async () => {
  const [a, b] = [await launchApp(), await launchApp()];
  const items = (...keys: string[]) => keys.map((key) => ({ key, display: 'value' as const }));
  b.setPreference('statusBar', items('cpu', 'btBattery:mouse'));
  await settle();
  a.setPreference('statusBar', items('btBattery:keys', 'ram', 'cpu'));
  a.setPreference('widget.medium', { keys: ['btBattery:keys', 'ram'], range: '24h' });
  a.setPreference('plan', { cycleDay: 3, allowanceBytes: 5e9, connection: 'all' });
  a.setPreference('retentionDays', 7);
  a.setPreference('helperVersion', '1.5.0');
  await a.record('diskUsed', 1e9);
  await a.record('btBattery', 50, Date.now(), 'keys');
  await a.service.flush();
  await settle();

  expect([...cloud.server.keys()].sort()).toEqual(['1/setting/statusBar', '1/setting/widget.medium']);
  expect([...cloud.server.values()].join()).not.toContain('btBattery');
  expect(a.getPreferences().statusBar).toEqual(items('btBattery:keys', 'ram', 'cpu'));
  expect(b.getPreferences().statusBar).toEqual(items('ram', 'btBattery:mouse', 'cpu'));
  expect(b.getPreferences()['widget.medium']).toEqual({ keys: ['ram'], range: '24h' });
});

it('keeps another device’s history apart, and deletes it everywhere for good', async () => {
  const [a, b] = [await launchApp(), await launchApp()];
  await a.record('cpu', 80, Date.now() - 3 * DAY);
  await a.record('cpu', 20, Date.now() - 3 * HOUR);
  await a.record('ram', 55, Date.now() - 3 * HOUR);
  await b.record('cpu', 5, Date.now() - 3 * HOUR);
  await jest.advanceTimersByTimeAsync(15 * MINUTE);

  const [{ id, name }] = b.state().devices;
  expect(name).toBe('iPhone');
  expect(await b.stats('cpu', id)).toMatchObject({ min: 20, avg: 50, max: 80 });
  expect(await b.stats('cpu')).toMatchObject({ min: 5, max: 5 });

  await b.store.erase(['cpu']);
  await settle();
  expect([await a.stats('cpu'), await b.stats('cpu', id)]).toEqual([null, null]);
  expect([...cloud.server.values()].join()).not.toContain('cpu');
  expect(await b.stats('ram', id)).toMatchObject({ avg: 55 });
});

it('says when iCloud is unavailable, keeps the data, and catches up later', async () => {
  cloud.isSignedIn = false;
  const [a, b] = [await launchApp(), await launchApp()];
  a.setPreference('scheme', 'dark');
  await settle();
  expect(a.state().outcome).toEqual({ trouble: 'unavailable' });
  expect([a, b].map((app) => app.getPreferences().scheme)).toEqual(['dark', 'system']);

  cloud.isSignedIn = true;
  for (const app of [a, b]) await app.service.flush();
  expect(b.getPreferences().scheme).toBe('dark');
  expect(a.state().outcome).toHaveProperty('syncedAt');
});

it('says when iCloud is full, and keeps the data', async () => {
  cloud.server.set('2/filler', '0'.repeat(2 ** 20 - 10));
  const a = await launchApp();
  a.setPreference('scheme', 'dark');
  await settle();
  expect(a.state().outcome).toEqual({ trouble: 'full' });
  expect(a.getPreferences().scheme).toBe('dark');
});

it('restores the later change when iCloud keeps the earlier one', async () => {
  const [a, b] = [await launchApp(), await launchApp()];
  cloud.isDelayed = true;
  b.setPreference('scheme', 'light');
  await settle();
  a.setPreference('scheme', 'dark');
  await settle();
  cloud.isDelayed = false;
  for (const app of [a, b, a]) await app.service.flush();
  await settle();
  expect([a, b].map((app) => app.getPreferences().scheme)).toEqual(['dark', 'dark']);
});

it('comes to rest while two open apps keep recording', async () => {
  const [a, b] = [await launchApp(), await launchApp()];
  for (const app of [a, b]) await app.record('cpu', 1);
  await a.service.flush();
  const before = [...cloud.server];
  for (let turn = 0; turn < 5; turn++) {
    await settle();
    for (const app of [a, b]) await app.record('cpu', 1);
  }
  expect([...cloud.server]).toEqual(before);
});
