import { Platform } from 'react-native';

import { MINUTE, SECOND } from '@/metrics/time';

jest.mock('react-native-ble-plx', () => require('@/features/sources/bluetooth/testing/fake-ble'));
jest.mock('expo-widgets', () => require('@/features/widgets/testing/fake-expo-widgets'));
jest.mock('expo-notifications', () => require('@/features/widgets/testing/fake-expo-notifications'));
jest.mock('react-native-android-widget', () => require('@/features/widgets/testing/fake-android-widget'));
jest.mock('expo-linking', () => ({ createURL: (path) => `activitymonitor://${path}` }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 'success', Failed: 'failed' },
  registerTaskAsync: jest.fn(async () => {}),
}));
jest.mock('@/features/database/open-database', () => ({ openDatabase: jest.fn() }));
jest.mock('./services/billing', () => ({ billingService: {} }));
jest.mock('./services/sync', () => ({ syncService: {} }));

const isIos = Platform.OS === 'ios';
const pass = (ms) => jest.advanceTimersByTimeAsync(ms);

/** Loads the app afresh as the OS would, with no screen mounted. */
async function start(state) {
  jest.useRealTimers();
  jest.resetModules();
  const database = await require('@/features/database/testing/memory-database').memoryDatabase();
  require('@/features/database/open-database').openDatabase.mockResolvedValue(database);
  jest.useFakeTimers({ now: new Date(2026, 2, 4, 9, 41) });
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Connection refused.'));
  const { AppState } = require('react-native');
  AppState.currentState = state;
  const phone = require('@/features/sources/phone/testing/fake-phone').installFakePhone();
  require('./background-task');

  const { ios } = require('expo-widgets');
  const { android } = require('expo-notifications');
  const { launcher } = require('react-native-android-widget');
  const [[name, task]] = require('expo-task-manager').defineTask.mock.calls;
  return {
    ...require('@/features/preferences/preferences'),
    ...require('./lifecycle'),
    ...{ name, task, phone, ios, android, launcher },
    runTask: async () => (await Promise.all([task(), pass(SECOND + 100)]))[0],
    /** The words of a widget on the home screen. */
    widget: (kind) => (isIos ? ios.widgets[kind].spoken : launcher.drawn[kind].dark.props.accessibilityLabel),
    mirror: () =>
      isIos
        ? ios.activities[0]?.props.items.map(({ label, text }) => `${label} ${text}`).join(' · ')
        : [...android.presented.values()][0]?.content.body,
    grantPro: () => require('@/features/entitlement/entitlement').useEntitlement.setState({ isPro: true }),
    async moveTo(next) {
      AppState.currentState = next;
      for (const [, listener] of AppState.addEventListener.mock.calls) listener(next);
      await pass(0);
    },
  };
}

async function open() {
  const app = await start('active');
  await app.whenAttached();
  await pass(2 * SECOND);
  return app;
}

beforeEach(() => jest.spyOn(console, 'warn').mockClear());
afterEach(() => {
  jest.clearAllTimers();
  expect(console.warn).not.toHaveBeenCalled();
});

describe('from a cold start', () => {
  it('is registered at 15 minutes, draws real load, locks Pro widgets, and leaves nothing running', async () => {
    const app = await start('background');
    expect(require('expo-background-task').registerTaskAsync).toHaveBeenCalledWith(app.name, {
      minimumInterval: 15,
    });
    expect(await app.runTask()).toBe('success');
    expect(app.widget('SmallWidget')).toMatch(/^CPU %: 25%, Last hour, As of .*9:41/);
    expect(app.widget('MediumWidget')).toMatch(/^Needs Pro/);
    expect(app.widget('LargeWidget')).not.toMatch(/%/);
    app.phone.native.read.mockClear();
    await pass(MINUTE);
    expect(app.phone.native.read).not.toHaveBeenCalled();
  });

  it('gives rates, keeps its readings, and counts the data moved between two runs', async () => {
    const app = await start('background');
    app.grantPro();
    await app.runTask();
    expect(app.widget('MediumWidget')).toMatch(/^CPU %: 25%, RAM %: 50%, Net down: 2 MB\/s, Disk free: \d/);
    expect(app.widget('LargeWidget')).toMatch(/Min: 25%, Avg: 25%, Max: 25%/);

    await pass(15 * MINUTE);
    await app.runTask();
    const { summary } = require('@/features/data-usage/usage-store').useUsage.getState();
    expect(summary.today.all.down).toBeCloseTo(2e6 * 902, -7);
    const { small } = await require('@/features/widgets/snapshot').takeSnapshot();
    expect(small.tiles[0].columns.filter(Boolean)).toEqual([0.25, 0.25]);
    expect(app.widget('SmallWidget')).toMatch(/9:56/);
  });

  (isIos ? it.skip : it)('answers the launcher’s requests for several widgets with one refresh', async () => {
    const app = await start('background');
    const requests = ['WIDGET_ADDED', 'WIDGET_UPDATE'].map((widgetAction) =>
      app.launcher.handler({ widgetAction }),
    );
    await Promise.all([...requests, pass(2 * SECOND)]);
    expect(app.widget('SmallWidget')).toMatch(/^CPU %: 25%/);
    expect(app.launcher.draws).toBe(3);
  });
});

describe('beside a running sampler', () => {
  it('takes no samples of its own, and leaves the sampler running', async () => {
    const app = await open();
    const points = () =>
      require('@/features/sampling/live-store').useLive.getState().metrics.cpu.points.length;
    const before = points();
    await pass(500);
    expect(await app.task()).toBe('success');
    expect(points()).toBe(before);
    expect(app.widget('SmallWidget')).toMatch(/^CPU %: 25%/);
    await pass(3 * SECOND);
    expect(points()).toBe(before + 3);
  });

  it('redraws on leaving the app, in the status bar’s order until metrics are picked', async () => {
    const app = await open();
    app.grantPro();
    app.setPreference(
      'statusBar',
      ['usageToday', 'ram', 'cpu'].map((key) => ({ key, display: 'value' })),
    );
    await app.moveTo('background');
    expect(app.widget('MediumWidget')).toMatch(/^Usage today.*RAM %.*CPU %.*Net down/);
    expect(app.widget('LargeWidget')).toMatch(/^RAM %/);

    app.setPreference('widget.medium', { keys: ['battery', 'fromTheFuture', 'fan'], range: '24h' });
    await app.flushServices();
    expect(app.widget('MediumWidget')).toMatch(/^Battery %: 80%, Fastest fan: —, Last 24 hours/);
    const snapshot = await require('@/features/widgets/snapshot').takeSnapshot();
    expect(JSON.stringify(snapshot)).not.toContain('null');
  });

  it('shows an accessory’s name on iOS only', async () => {
    const app = await open();
    const { useLive } = require('@/features/sampling/live-store');
    const sources = [{ id: 'a', label: 'Kim’s earbuds', reading: 40, points: [] }];
    useLive.setState(({ metrics }) => ({
      metrics: { ...metrics, btBattery: { ...metrics.btBattery, sources } },
    }));
    app.setPreference('widget.small', { keys: ['btBattery:a'], range: '24h' });
    await app.flushServices();
    expect(app.widget('SmallWidget')).toMatch(/40%, Last hour/);
    expect(app.widget('SmallWidget').includes('Kim')).toBe(isIos);
  });
});

describe('the mirror', () => {
  it('follows its switch, and is updated every 5 s at most', async () => {
    const app = await open();
    expect(app.mirror()).toBeUndefined();
    app.setPreference('mirrorEnabled', true);
    await pass(0);
    expect(app.mirror()).toBe('CPU % 25% · RAM % 50% · Net down 2 MB/s');
    expect(app.android.prompts).toBe(isIos ? 0 : 1);

    app.setPreference('netUnit', 'bits');
    await pass(4 * SECOND);
    expect(app.mirror()).toMatch(/2 MB/);
    await pass(2 * SECOND);
    expect(app.mirror()).toMatch(/16 Mb/);

    app.setPreference('mirrorEnabled', false);
    await pass(10 * SECOND);
    expect(app.mirror()).toBeUndefined();
  });

  it('changes nothing else when the OS refuses', async () => {
    const app = await open();
    app.ios.allowsActivities = app.android.granted = false;
    app.setPreference('mirrorEnabled', true);
    await pass(10 * SECOND);
    await app.moveTo('background');
    await app.moveTo('active');
    expect(app.mirror()).toBeUndefined();
    expect(app.android.prompts).toBe(isIos ? 0 : 1);
    expect(app.widget('SmallWidget')).toMatch(/^CPU %: 25%/);
  });
});
