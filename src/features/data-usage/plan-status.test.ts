import fc from 'fast-check';

import { DAY, HOUR } from '@/metrics/time';

import { cycleOf } from './calendar';
import { carrierFigure, planStatus } from './plan-status';
import { countedDevice } from './testing/fake-device';
import { restoreZone, setZone } from './testing/zone';

const GIB = 1024 ** 3;
const PLAN = { cycleDay: 1, allowanceBytes: 10e9, connection: 'cellular' };

beforeAll(() => setZone('Asia/Kathmandu'));
afterAll(restoreZone);

function planRig(start) {
  const { device, read, ledger } = countedDevice(start);
  return {
    device,
    pass(ms, bytes = 0) {
      device.wait(ms);
      device.move('cell0', bytes);
      device.move('wlan0', 7);
      read();
    },
    status: (change = {}) => planStatus(ledger, { ...PLAN, ...change }, device.at),
    enter: (bytes) => (ledger.state.figure = carrierFigure(ledger, PLAN, bytes, device.at)),
  };
}

test('168.94 GiB in 18.5 days of a 30-day cycle is on pace for about 274 GiB', () => {
  const { pass, status } = planRig('2027-04-01T00:00');
  pass(18.5 * DAY, Math.round(168.94 * GIB));
  expect(status().forecast / GIB).toBeCloseTo(273.96, 1);
  expect(status()).toMatchObject({ left: 0, perDay: 0, daysLeft: 12 });
});

test('installed on day 20, the pace uses observed time only, and waits for 24 hours of it', () => {
  const { pass, status } = planRig('2027-04-20T00:00');
  pass(23 * HOUR, 230e6);
  expect(status().forecast).toBeUndefined();
  pass(HOUR, 10e6);
  expect(status().forecast).toBeCloseTo(11 * 240e6);
  expect(status()).toMatchObject({ used: 240e6, left: 9760e6, daysLeft: 10, perDay: 976e6 });
});

test('the first day of a 31-day cycle has 31 days left', () => {
  expect(planRig('2027-03-01T23:59').status().daysLeft).toBe(31);
});

test.each([
  ['2027-02-28', '2027-02-28', '2027-03-31'],
  ['2027-02-27', '2027-01-31', '2027-02-28'],
  ['2028-02-29', '2028-02-29', '2028-03-31'],
])('on %s, a cycle day of 31 runs from %s to %s', (today, ...edges) => {
  const { startsAt, endsAt } = planRig(`${today}T08:00`).status({ cycleDay: 31 });
  expect([startsAt, endsAt]).toEqual(edges.map((date) => new Date(`${date}T00:00`).getTime()));
});

test('cycles hold their day and follow one another without gap or overlap', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 18_000, max: 30_000 }),
      fc.integer({ min: 1, max: 31 }),
      (day, cycleDay) => {
        const { first, end } = cycleOf(day, cycleDay);
        return first <= day && day < end && end - first >= 28 && cycleOf(end, cycleDay).first === end;
      },
    ),
  );
});

test('changing the cycle day or the connection regroups what is stored', () => {
  const { pass, status } = planRig('2027-03-01T00:00');
  pass(40 * DAY, 40e6);
  expect([1, 15, 1].map((cycleDay) => status({ cycleDay }).used)).toEqual([9e6, 26e6, 9e6]);
  expect(status({ connection: 'wired' }).used).toBe(0);
});

test('the carrier’s figure replaces usage up to its moment, and ends with the cycle', () => {
  const { pass, status, enter, device } = planRig('2027-04-28T06:00');
  device.reboot();
  pass(HOUR, 1e9);
  expect(status().atLeast).toBe(true);
  enter(6e9);
  expect(status()).toMatchObject({ used: 6e9, atLeast: false });
  pass(HOUR, 2e9);
  expect(status()).toMatchObject({ used: 8e9, percent: 80, atLeast: false });
  expect(status({ connection: 'wifi' }).figure).toBeUndefined();
  device.reboot();
  pass(HOUR);
  expect(status().atLeast).toBe(true);
  pass(3 * DAY);
  expect(status()).toMatchObject({ used: 0, figure: undefined });
});
