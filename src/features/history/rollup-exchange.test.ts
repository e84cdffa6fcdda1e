import fc from 'fast-check';

import { DAY, HOUR, MINUTE } from '@/metrics/time';

import { createRollupExchange } from './rollup-exchange';
import { CPU, historyRig, useFakeTime } from './testing/rig';

let phone, tablet, from, to;
useFakeTime();
beforeEach(async () => {
  [phone, tablet] = [await historyRig(), await historyRig()];
  [from, to] = [phone, tablet].map((rig) => createRollupExchange(rig.store));
  for (const value of [10, 30]) phone.sample(value);
  phone.sample(5e10, { series: { metric: 'diskFree', sourceId: '' } });
  phone.sample(80, { series: { metric: 'btBattery', sourceId: 'AA', label: 'Earbuds' } });
  tablet.sample(90);
});

async function send() {
  for (const { day } of await from.ownDays()) {
    await to.importDay(from.deviceId, JSON.parse(JSON.stringify(await from.exportDay(day))));
  }
}
const seen = async () => (await tablet.last(DAY, CPU, from.deviceId)).stats;

test("another device's rollups are kept apart, however often they are sent", async () => {
  await send();
  await send();
  expect(await seen()).toEqual({ min: 10, avg: 20, max: 30, covered: 2000 });
  expect((await tablet.last(DAY)).stats.avg).toBe(90);
  expect(await to.devices()).toEqual([from.deviceId]);
});

test('disk space and accessories stay on the device', async () => {
  const [{ day }] = await from.ownDays();
  expect((await from.exportDay(day)).map((series) => series.metric)).toEqual(['cpu']);
});

test('erased history is not imported again, and goes from the other device too', async () => {
  await send();
  await tablet.store.erase(['cpu']);
  await send();
  expect(await seen()).toBeNull();

  phone.pass(HOUR + MINUTE);
  phone.sample(70);
  await from.applyErasedBefore(to.erasedBefore());
  await send();
  expect((await phone.last(DAY)).stats.min).toBe(70);
  expect((await seen()).min).toBe(70);
});

test('a mangled day breaks nothing', async () => {
  const [{ day }] = await from.ownDays();
  const [series] = await from.exportDay(day);
  const field = fc.constantFrom(...Object.keys(series.rollups[0]));
  await fc.assert(
    fc.asyncProperty(field, fc.oneof(fc.double(), fc.nat(), fc.jsonValue()), async (name, value) => {
      const mangled = { ...series, rollups: [{ ...series.rollups[0], [name]: value }] };
      await to.importDay(from.deviceId, [value, mangled]);
      const stats = await seen();
      expect(Object.values(stats ?? {}).every(Number.isFinite)).toBe(true);
    }),
  );
});
