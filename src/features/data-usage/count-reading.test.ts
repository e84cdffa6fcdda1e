import fc from 'fast-check';

import { memoryDatabase } from '@/features/database/testing/memory-database';
import { DAY, HOUR, MINUTE, SECOND } from '@/metrics/time';

import { hourBars } from './bar-totals';
import { eraseLedger, readLedger, saveLedger } from './ledger-storage';
import { countedDevice } from './testing/fake-device';
import { restoreZone, setZone } from './testing/zone';
import { summarize } from './usage-store';

beforeEach(() => setZone('UTC'));
afterAll(restoreZone);

test('counts by connection and direction, and a VPN adds nothing', () => {
  const { device, read, day } = countedDevice();
  device.plug('tun0', 'vpn');
  device.plug('dock', 'wired');
  device.wait(SECOND);
  device.move('wlan0', 4.9e6, 1e6);
  device.move('tun0', 4.9e6, 1e6);
  device.move('cell0', 20, 3);
  device.move('dock', 400);
  read(true);
  expect(day()).toMatchObject({
    wifi: { down: 4.9e6, up: 1e6 },
    cellular: { down: 20, up: 3 },
    wired: { total: 400 },
    all: { total: 5_900_423, atLeast: false },
    estimated: false,
  });
});

test('3 GB moved during an hour of sleep is added, exactly', () => {
  const { device, read, day } = countedDevice();
  device.wait(HOUR);
  device.move('wlan0', 3e9);
  read(true);
  expect(day()).toMatchObject({ all: { total: 3e9, atLeast: false }, estimated: false });
});

test.each([
  ['while watched', SECOND, true, false],
  ['while closed', SECOND, false, true],
  ['during sleep', HOUR, true, true],
])('a reset %s adds nothing, and counting goes on', (_, ms, wasOpen, atLeast) => {
  const { device, read, day } = countedDevice();
  device.wait(ms);
  device.reset('wlan0', 1000);
  read(wasOpen);
  expect(day()).toMatchObject({ all: { total: 0, atLeast }, cellular: { atLeast: false } });
  device.move('wlan0', 50);
  read(true);
  expect(day().all.total).toBe(50);
});

test('a counter that reads 0 for a while, then its old value, adds nothing', () => {
  const { device, read, day } = countedDevice();
  for (const bytes of [0, 0, 500e6]) {
    device.wait(SECOND);
    device.links.get('cell0').rxBytes = bytes;
    read(true);
  }
  expect(day().all).toMatchObject({ total: 0, atLeast: false });
});

test('a reset that a silence hid through a gap is marked when the counter speaks', () => {
  const { device, read, day } = countedDevice();
  device.reset('cell0', 0);
  for (const [ms, bytes] of [
    [SECOND, 0],
    [HOUR, 0],
    [SECOND, 9],
  ]) {
    expect(day().all.atLeast).toBe(false);
    device.wait(ms);
    device.move('cell0', bytes);
    read(true);
  }
  expect(day().cellular).toMatchObject({ total: 0, atLeast: true });
});

test.each([true, false])('an interface that vanishes is a loss only if unwatched (open: %s)', (wasOpen) => {
  const { device, read, day } = countedDevice();
  device.wait(SECOND);
  device.links.delete('cell0');
  read(wasOpen);
  expect(day()).toMatchObject({ cellular: { atLeast: !wasOpen }, wifi: { atLeast: false } });
});

test('after a reboot, bytes are dated from the boot and only the days before it are short', () => {
  const { device, read, day } = countedDevice('2027-03-10T12:00');
  device.wait(DAY + 6 * HOUR);
  device.reboot();
  device.wait(12 * HOUR);
  device.move('wlan0', 1000);
  read();
  const days = ['10', '11', '12'].map((date) => day(`2027-03-${date}`).all);
  expect(days.map(({ total, atLeast }) => [total, atLeast])).toEqual([
    [0, true],
    [500, true],
    [500, false],
  ]);
});

test('a gap across midnight makes the days estimates, and the month only at its edge', () => {
  const { device, read, ledger } = countedDevice('2027-03-30T23:00');
  const estimates = () => {
    device.move('wlan0', 1000);
    read();
    const { today, month } = summarize(ledger, null, device.at);
    return [today.estimated, month.estimated];
  };
  device.wait(2 * HOUR);
  expect(estimates()).toEqual([true, false]);
  device.wait(DAY);
  expect(estimates()).toEqual([true, true]);
});

test.each([
  ['America/New_York', '2021-11-07', 25],
  ['America/New_York', '2021-03-14', 23],
  ['America/Sao_Paulo', '2017-10-15', 23],
  ['America/Sao_Paulo', '2018-02-17', 25],
  ['Asia/Kathmandu', '2021-03-14', 24],
])('in %s, %s has %i hours and ends at local midnight', (zone, date, hours) => {
  setZone(zone);
  const { device, read, day, ledger, all } = countedDevice(`${date}T12:00`);
  const noon = device.at;
  device.at -= 20 * HOUR;
  device.wait(40 * HOUR);
  device.move('wlan0', 40_000);
  read();
  expect([day(date).all.total, all().total]).toEqual([hours * 1000, 40_000]);
  const bars = hourBars(summarize(ledger, null, noon));
  expect(bars.map((bar) => bar.all.total)).toEqual(Array(hours).fill(1000));
});

test('a clock set seven months ahead, then back, loses nothing and is no reboot', async () => {
  const database = await memoryDatabase();
  const { device, read, ledger, all } = countedDevice('2026-01-10T12:00');
  const pass = async (ms, jump = 0) => {
    device.wait(ms);
    device.at += jump;
    device.move('wlan0', 1e6);
    read();
    await saveLedger(database, ledger);
  };
  await pass(360 * DAY);
  await pass(MINUTE, 213 * DAY);
  await pass(MINUTE);
  await pass(MINUTE, -213 * DAY);
  await pass(MINUTE);
  expect(all()).toMatchObject({ total: 5e6, atLeast: false });
  expect((await readLedger(database)).days).toEqual(ledger.days);
});

test('hours are kept for 48 hours and days for 13 months', async () => {
  const database = await memoryDatabase();
  const { device, read, ledger, day } = countedDevice('2026-01-10T12:00');
  for (let month = 0; month < 15; month++) {
    device.wait(30 * DAY);
    device.move('wlan0', 30e6);
    read();
    await saveLedger(database, ledger);
  }
  await saveLedger(database, ledger);
  expect([day('2026-02-28').all.total, day('2026-03-01').all.total, ledger.hours.size]).toEqual([0, 1e6, 48]);
  const stored = await readLedger(database);
  expect([stored.days, stored.hours]).toEqual([ledger.days, ledger.hours]);
});

test('the days never fall, never pass the truth, and equal it unless marked', async () => {
  const database = await memoryDatabase();
  const bytes = fc.oneof(
    fc.nat(1e4),
    fc.nat(2e9),
    fc.maxSafeNat().map((value) => value % 2e10),
  );
  const event = fc.record({
    kind: fc.constantFrom(
      ...['traffic', 'traffic', 'traffic', 'read', 'read', 'save', 'restart', 'kill'],
      ...['clock', 'zone', 'dock', 'undock', 'reset', 'reboot'],
    ),
    link: fc.nat(2),
    bytes,
    ms: fc.oneof(fc.nat(3 * SECOND), fc.nat(2 * DAY)),
    isWatched: fc.boolean(),
  });
  const zones = ['America/New_York', 'Asia/Kathmandu', 'Pacific/Kiritimati'];
  let exactRuns = 0;

  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(32, 64),
      fc.array(event, { maxLength: 14, size: 'max' }),
      async (bits, events) => {
        setZone('UTC');
        const rig = countedDevice('2021-11-05T22:00', bits);
        const { device } = rig;
        rig.ledger.revision = (await eraseLedger(database, 0)).revision;
        let [truth, shown, saved] = [0, 0, 0];
        const read = (wasOpen = false) => {
          rig.read(wasOpen);
          const { total, atLeast } = rig.all();
          expect(total).toBeGreaterThanOrEqual(shown);
          expect(total).toBeLessThanOrEqual(truth);
          if (!atLeast) expect(total).toBe(truth);
          shown = total;
        };
        const save = async () => {
          await saveLedger(database, rig.ledger);
          saved = shown;
        };
        const move = (id, down, up) => {
          device.move(id, down, up);
          truth += down + up;
        };
        await save();

        for (const { kind, link, bytes, ms, isWatched } of events) {
          const id = [...device.links.keys()][link % device.links.size];
          device.wait(ms);
          if (kind === 'traffic') move(id, bytes, bytes >>> 4);
          if (kind === 'read') read(isWatched);
          if (kind === 'save' || kind === 'restart') await save();
          // A kill takes back what was shown but not saved, until the next reading counts it again.
          if (kind === 'restart' || kind === 'kill')
            [rig.ledger, shown] = [await readLedger(database), saved];
          if (kind === 'clock') device.at += (link - 1) * ms * 10;
          if (kind === 'zone') setZone(zones[link]);
          if (kind === 'reboot') device.reboot();
          if (!['dock', 'undock', 'reset'].includes(kind)) continue;

          // These are seen before they are undone: a dock that comes and goes unseen leaves no trace to count.
          if (isWatched || kind !== 'undock') read();
          if (kind === 'dock' && !device.links.has('dock')) device.plug('dock', 'wired');
          if (kind === 'dock') move('dock', bytes, 1);
          if (kind === 'undock') device.links.delete('dock');
          if (kind === 'reset' && device.links.get(id).rxBytes % 2 ** bits > 1) {
            if (!isWatched) move(id, bytes, 0);
            device.reset(id, 1);
          }
          device.wait(SECOND);
          read(isWatched);
          await save();
        }
        read();
        if (truth > 0 && !rig.all().atLeast) exactRuns++;
      },
    ),
  );
  expect(exactRuns).toBeGreaterThan(30);
});
