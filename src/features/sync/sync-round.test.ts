import fc from 'fast-check';

import type { Database } from '@/features/database/database';
import { memoryDatabase } from '@/features/database/testing/memory-database';
import type { RollupExchange } from '@/features/history/rollup-exchange';
import { parsePreference, type PreferenceKey } from '@/features/preferences/definitions';
import type { StoredRecord } from '@/features/preferences/stored-record';
import { DAY, HOUR, MINUTE } from '@/metrics/time';

import { packDay, unpackDay } from './day-packing';
import { HistorySync } from './history-sync';
import { SYNCED_KEYS } from './settings-sync';
import { runRound } from './sync-round';
import { busiestDay } from './testing/busiest-day';
import { memoryCloud } from './testing/memory-store';
import { openHistory } from './testing/open-history';

const START = Date.UTC(2027, 0, 20);
const TODAY = START / DAY;

async function addDevice(
  cloud: ReturnType<typeof memoryCloud>,
  standIn?: Partial<RollupExchange>,
  database?: Database,
) {
  const local = await openHistory({ database });
  const chosen = new Map<PreferenceKey, StoredRecord>();
  const settings = { get: (key) => chosen.get(key), put: (key, record) => void chosen.set(key, record) };
  const history = new HistorySync({ ...local.exchange, ...standIn }, 'iPhone');
  const store = cloud.connect();
  return {
    ...local,
    chosen,
    id: `iPhone-${local.exchange.deviceId}`,
    choose(key: PreferenceKey, value: unknown, clockError = 0) {
      const updatedAt = Math.max(Date.now() + clockError, (chosen.get(key)?.updatedAt ?? 0) + 1);
      chosen.set(key, { updatedAt, value: parsePreference(key, value) });
    },
    sync: () => runRound({ store, settings, history, withOwnDays: true }),
  };
}

beforeEach(() => jest.useFakeTimers({ now: START }));

it('converges whatever the order of edits, deletions and syncs', async () => {
  const METRICS = ['cpu', 'ram'] as const;
  const device = fc.nat(2);
  const metric = fc.constantFrom(...METRICS);
  const step = fc.oneof(
    fc.record({
      op: fc.constant('choose'),
      device,
      choice: fc.constantFrom(
        ['scheme', 'dark'],
        ['scheme', 'light'],
        ['netUnit', 'bits'],
        ['netUnit', 'bytes'],
      ),
    }),
    fc.record({ op: fc.constant('record'), device, metric, value: fc.nat(100) }),
    fc.record({ op: fc.constant('erase'), device, metric }),
    fc.record({ op: fc.constant('sync'), device }),
    fc.record({ op: fc.constant('wait'), ms: fc.constantFrom(2000, 20 * MINUTE, HOUR, 10 * HOUR) }),
    // iCloud may end up with an older state of the account.
    fc.record({ op: fc.constant('remember') }),
    fc.record({ op: fc.constant('revert') }),
  );
  const clockErrors = [0, -DAY, 0];
  const databases = await Promise.all(clockErrors.map(() => memoryDatabase()));

  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 40, size: 'max' }), async (steps) => {
      jest.setSystemTime(START);
      const cloud = memoryCloud();
      const devices = await Promise.all(databases.map((database) => addDevice(cloud, {}, database)));
      const lastChoiceAt = {};
      const erasedAt = { cpu: 0, ram: 0 };
      const samples = [];
      let remembered = [];

      for (const { op, device, choice, metric, value, ms } of steps) {
        const one = devices[device];
        if (op === 'choose') {
          one.choose(choice[0], choice[1], clockErrors[device]);
          lastChoiceAt[choice[0]] = Math.max(
            lastChoiceAt[choice[0]] ?? 0,
            one.chosen.get(choice[0]).updatedAt,
          );
        } else if (op === 'record') {
          jest.setSystemTime(Date.now() + 2000);
          await one.record(metric, value);
          samples.push({ device, metric, at: Date.now() });
        } else if (op === 'erase') {
          await one.store.erase([metric]);
          erasedAt[metric] = Date.now();
        } else if (op === 'sync') await one.sync();
        else if (op === 'wait') jest.setSystemTime(Date.now() + ms);
        else if (op === 'remember') remembered = [...cloud.records];
        else for (const [key, record] of remembered) cloud.records.set(key, record);
      }
      for (const one of [...devices, ...devices]) await one.sync();

      const settled = [...cloud.records];
      jest.setSystemTime(Date.now() + 3 * HOUR);
      for (const [index, one] of devices.entries()) {
        expect(one.chosen).toEqual(devices[0].chosen);
        for (const [key, at] of Object.entries(lastChoiceAt)) expect(one.chosen.get(key).updatedAt).toBe(at);
        for (const metric of METRICS) {
          const own = await one.stats(metric);
          const times = samples.filter((s) => s.device === index && s.metric === metric).map(({ at }) => at);
          // The hour of a deletion goes as a whole.
          if (times.every((at) => at <= erasedAt[metric])) expect(own).toBeNull();
          if (times.some((at) => at > erasedAt[metric] + 2 * HOUR)) expect(own).not.toBeNull();
          for (const other of devices.filter((other) => other !== one)) {
            expect(await other.stats(metric, one.id)).toEqual(
              own && { ...own, avg: expect.closeTo(own.avg, 3) },
            );
          }
        }
        await one.sync();
      }
      expect([...cloud.records]).toEqual(settled);
    }),
    { numRuns: 80 },
  );
});

it('loses nothing to damaged records', async () => {
  const junk = fc.oneof(fc.double(), fc.integer(), fc.constantFrom(0, 1, 23, 1000, null, '1'));
  const row = fc.array(junk, { minLength: 8, maxLength: 10 });
  const series = fc.tuple(
    fc.constantFrom('cpu', 'diskUsed', '__proto__'),
    fc.string(),
    fc.constant(null),
    fc.array(row),
  );
  const record = fc.record({
    key: fc.oneof(
      fc.constantFrom(
        ...SYNCED_KEYS.map((key) => `setting/${key}`),
        'setting/retentionDays',
        'setting/__proto__',
      ),
      fc.constantFrom(`day/iPad-x/${TODAY}`, `day/iPad-x/999999`, 'day//1', 'erased/constructor'),
      fc.string(),
    ),
    updatedAt: fc.integer({ min: START + 1, max: 1e14 }),
    body: fc.oneof(
      fc.string(),
      fc.json(),
      fc.array(series).map(JSON.stringify),
      fc.constant('{"color":"red"}'),
    ),
  });
  const cloud = memoryCloud();
  const device = await addDevice(cloud);
  await device.record('cpu', 30, START - 5 * HOUR);
  device.choose('metric.cpu', { color: '#123456' });

  await fc.assert(
    fc.asyncProperty(fc.array(record), async (records) => {
      cloud.records.clear();
      for (const one of records) cloud.records.set(one.key, one);
      await device.sync();
      expect(device.chosen.get('metric.cpu').value).toMatchObject({ color: '#123456' });
      expect(device.chosen.has('retentionDays')).toBe(false);
      for (const [key, { value }] of device.chosen) expect(parsePreference(key, value)).toEqual(value);
      expect(await device.stats('cpu')).toMatchObject({ avg: 30 });
      expect(await device.stats('diskUsed', 'iPad-x')).toBeNull();
    }),
  );
});

it('does not act on a deletion dated by a clock that is far ahead', async () => {
  const cloud = memoryCloud();
  const device = await addDevice(cloud);
  await device.record('cpu', 30, START - 5 * HOUR);
  cloud.records.set('erased/cpu', { key: 'erased/cpu', updatedAt: START + 200 * DAY, body: 'null' });
  await device.sync();
  expect(await device.stats('cpu')).toMatchObject({ avg: 30 });
});

const busiestMonth = {
  ownDays: async () => Array.from({ length: 31 }, (_, age) => ({ day: TODAY - age, updatedAt: START })),
  exportDay: async (day: number) => busiestDay(day),
  importDay: async () => {},
};

it('unpacks what it packed', () => {
  expect(unpackDay(TODAY, packDay(busiestDay(TODAY).slice(0, 4)))).toEqual(busiestDay(TODAY).slice(0, 4));
});

it('fits two devices’ busiest months, then drops the oldest days and still syncs settings', async () => {
  const cloud = memoryCloud();
  for (let count = 0; count < 2; count++) await (await addDevice(cloud, busiestMonth)).sync();
  expect(cloud.records.size).toBe(62);

  const last = await addDevice(cloud, busiestMonth);
  last.choose('scheme', 'dark');
  await expect(last.sync()).rejects.toMatchObject({ trouble: 'full' });
  expect(cloud.records.has('setting/scheme')).toBe(true);
  expect([TODAY, TODAY - 30].map((day) => cloud.records.has(`day/${last.id}/${day}`))).toEqual([true, false]);
  expect(Math.max(...[...cloud.records.keys()].map((key) => key.length))).toBeLessThanOrEqual(60);
});

it('clears days from iCloud after 30 days, also those of a device that is gone', async () => {
  const cloud = memoryCloud();
  await (await addDevice(cloud, busiestMonth)).sync();
  jest.setSystemTime(START + 10 * DAY);
  await (await addDevice(cloud)).sync();
  expect(cloud.records.size).toBe(21);
});
