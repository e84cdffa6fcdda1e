import { memoryDatabase } from '@/features/database/testing/memory-database';
import { DEFAULTS } from '@/features/preferences/definitions';
import { setPreference, usePreferences } from '@/features/preferences/preferences';
import { absentSnapshot } from '@/metrics/snapshot';
import { DAY, HOUR, MINUTE, SECOND } from '@/metrics/time';

import { parkedReading } from './parked-reading';
import { fakeDevice } from './testing/fake-device';
import { UsageCounter } from './usage-counter';
import { useUsage } from './usage-store';

const PLAN = { cycleDay: 1, allowanceBytes: 10e9, connection: 'cellular' };
const summary = () => useUsage.getState().summary;
const today = () => summary().today.all;

let device, database, stops;

beforeEach(async () => {
  await parkedReading.clear();
  database = await memoryDatabase();
  device = fakeDevice('2027-01-10T12:00');
  stops = [];
  jest.useFakeTimers({ now: device.at });
  usePreferences.setState(DEFAULTS);
  useUsage.setState(useUsage.getInitialState());
});
afterEach(() => kill());

/** Ends the app with no chance to save. */
function kill() {
  for (const stop of stops.splice(0)) stop();
  jest.clearAllTimers();
}

async function pass(ms) {
  device.wait(ms);
  await jest.advanceTimersByTimeAsync(ms);
}

function create(system = null) {
  let listener;
  const source = {
    fetch: jest.fn(async () => device.snapshot()),
    onTick: (next) => ((listener = next), () => {}),
  };
  const counter = new UsageCounter(source, system);
  stops.push(counter.listen());
  return { counter, source, tick: (snapshot = device.snapshot()) => listener({ at: Date.now(), snapshot }) };
}

async function launch(system = null) {
  const app = create(system);
  await app.counter.attach(database);
  app.counter.resume();
  await pass(0);
  return app;
}

test('totals follow each tick, while writes are 20 s apart and nothing more is fetched', async () => {
  const { tick, source } = await launch();
  const writes = jest.spyOn(database, 'transaction');
  source.fetch.mockClear();
  for (let second = 1; second <= 60; second++) {
    await pass(SECOND);
    device.move('wlan0', 100);
    tick();
    expect(today().total).toBe(second * 100);
  }
  expect([writes.mock.calls.length, source.fetch.mock.calls.length]).toEqual([3, 0]);
});

test('it fetches for itself when the graphs are off, and once a minute in a hidden tab', async () => {
  const { counter, source } = await launch();
  device.move('wlan0', 100);
  await pass(10 * SECOND);
  expect(today().total).toBe(100);
  counter.pause(true);
  source.fetch.mockClear();
  await pass(3 * MINUTE);
  counter.pause(false);
  await pass(3 * MINUTE);
  expect(source.fetch).toHaveBeenCalledTimes(3);
});

test('traffic before the database opens is counted, and absence has a reason', async () => {
  const { counter, tick } = create();
  tick(absentSnapshot(['network'], 'helperRequired'));
  expect(summary()).toBe('helperRequired');
  tick();
  device.move('wlan0', 100);
  await counter.attach(database);
  await counter.flush();
  expect(today().total).toBe(100);
});

test('bytes that were shown but not saved, and bytes moved while closed, count once', async () => {
  const { tick } = await launch();
  device.move('wlan0', 100);
  tick();
  kill();
  await pass(HOUR);
  device.move('wlan0', 20);
  await launch();
  expect(today()).toMatchObject({ total: 120, atLeast: false });
});

test('bytes from before a reset outlast a crash just after it', async () => {
  const { tick } = await launch();
  device.move('wlan0', 100);
  tick();
  device.reset('wlan0', 1);
  tick();
  await pass(0);
  kill();
  await launch();
  expect(today()).toMatchObject({ total: 100, atLeast: false });
});

test('bytes that a closing page could not save outlast a reboot, and count once', async () => {
  const { counter, tick } = await launch();
  await pass(SECOND);
  device.move('wlan0', 100);
  tick();
  counter.pause(false);
  kill();
  device.reboot();
  await pass(HOUR);
  device.move('wlan0', 20);
  for (let launches = 0; launches < 2; launches++) {
    await launch();
    expect(today().total).toBe(120);
    kill();
  }
});

test('a background refresh beside the app counts nothing twice', async () => {
  const app = await launch();
  const refresh = create();
  await refresh.counter.attach(database);
  device.move('wlan0', 100);
  await refresh.counter.flush();
  device.move('wlan0', 20);
  await app.counter.flush();
  await app.counter.flush();
  kill();
  await launch();
  expect(today().total).toBe(120);
});

test('a failed save is shown, and the next one makes up for it', async () => {
  const { counter } = await launch();
  device.move('wlan0', 100);
  jest.spyOn(database, 'transaction').mockRejectedValueOnce(new Error('full'));
  await counter.flush();
  expect(useUsage.getState().saveFailed).toBe(true);
  await counter.flush();
  expect(useUsage.getState().saveFailed).toBe(false);
  kill();
  await launch();
  expect(today().total).toBe(100);
});

test('nothing is counted while it is off, and the total then says so', async () => {
  await launch();
  setPreference('countUsage', false);
  await pass(MINUTE);
  expect(summary()).toBe('off');
  device.move('wlan0', 100);
  setPreference('countUsage', true);
  await pass(0);
  expect(today()).toMatchObject({ total: 0, atLeast: true });
});

test('the carrier’s figure outlasts a restart, and deleting starts from nothing', async () => {
  setPreference('plan', PLAN);
  const first = await launch();
  device.move('cell0', 100);
  await first.counter.setFigure(PLAN, 5e9);
  kill();
  device.move('cell0', 7);
  const { counter } = await launch();
  expect(summary().plan.used).toBe(5e9 + 7);
  await pass(MINUTE);
  await counter.erase();
  kill();
  await launch();
  expect(summary()).toMatchObject({ since: device.at, plan: { used: 0 }, month: { all: { total: 0 } } });
});

describe('with Android’s Usage access', () => {
  /** The system saw one cellular byte come down each second. */
  const fakeSystem = (hasAccess = true) => ({
    hasAccess: async () => hasAccess,
    readTotals: jest.fn(async (periods) =>
      periods.map(({ from, to }) => ({
        wifi: { rx: 0, tx: 0 },
        cellular: { rx: (to - from) / SECOND, tx: 0 },
      })),
    ),
  });

  test('exact totals replace counted and short ones, back to the start of the month', async () => {
    await launch(fakeSystem(false));
    kill();
    await pass(DAY);
    device.reboot();
    device.move('cell0', 5);
    const system = fakeSystem();
    const { counter, tick } = await launch(system);
    expect(summary().month).toMatchObject({
      all: { total: 10.5 * 86_400, atLeast: false },
      estimated: false,
    });
    device.move('cell0', 9);
    tick();
    expect(today().total).toBe(43_209);
    await counter.flush();
    expect(system.readTotals.mock.lastCall[0]).toHaveLength(1);
  });

  test('the carrier’s figure still stands for its moment, and deleted usage stays deleted', async () => {
    setPreference('plan', PLAN);
    const first = await launch(fakeSystem(false));
    await first.counter.setFigure(PLAN, 5e9);
    kill();
    await pass(HOUR);
    const { counter } = await launch(fakeSystem());
    expect(summary().plan.used).toBe(5e9 + 3600);
    await counter.erase();
    expect(summary().month.all.total).toBe(0);
  });
});
