import { SECOND } from '@/metrics/time';

import { totalsOf } from '../buckets';
import { dayOf } from '../calendar';
import { countReading } from '../count-reading';
import { Ledger } from '../ledger';

/** A device with two clocks and a Wi-Fi and a cellular counter. `start` is a local time. */
export function fakeDevice(start = '2027-03-10T12:00', bits = 64) {
  let instances = 0;
  const device = {
    at: new Date(start).getTime(),
    elapsedMs: 1000 * SECOND,
    boot: 0,
    links: new Map(),
    plug(id, type, bytes = 0) {
      const instance = String(instances++);
      const packets = Math.ceil(bytes / 1000);
      const counters = { rxBytes: bytes, txBytes: bytes, rxPackets: packets, txPackets: packets };
      device.links.set(id, { id, type, instance, counted: type !== 'vpn', ...counters });
    },
    wait(ms) {
      device.at += ms;
      device.elapsedMs += ms;
    },
    move(id, down, up = 0) {
      const link = device.links.get(id);
      link.rxBytes += down;
      link.txBytes += up;
      link.rxPackets += Math.ceil(down / 1000);
      link.txPackets += Math.ceil(up / 1000);
    },
    /** The down counter restarts, and has reached `bytes` again. */
    reset: (id, bytes) => Object.assign(device.links.get(id), { rxBytes: bytes, rxPackets: 0 }),
    reboot() {
      device.boot++;
      device.elapsedMs = 0;
      for (const { id, type } of device.links.values()) device.plug(id, type);
    },
    snapshot() {
      const wrap = (bytes) => bytes % 2 ** bits;
      const interfaces = [...device.links.values()].map((link) => ({
        ...link,
        rxBytes: wrap(link.rxBytes),
        txBytes: wrap(link.txBytes),
      }));
      const clock = { bootId: String(device.boot), elapsedMs: device.elapsedMs };
      return { samples: [], clock, network: { bits, interfaces } };
    },
  };
  device.plug('wlan0', 'wifi', 500e6);
  device.plug('cell0', 'cellular', 500e6);
  return device;
}

/** A device whose first reading is already in a ledger. */
export function countedDevice(start?: string, bits?: number) {
  const device = fakeDevice(start, bits);
  const rig = {
    device,
    ledger: new Ledger(),
    read: (wasOpen = false) => countReading(rig.ledger, { at: device.at, ...device.snapshot() }, wasOpen),
    /** The totals of a local date, or of today. */
    day(date?: string) {
      const bucket = rig.ledger.days.get(dayOf(date ? new Date(`${date}T12:00`).getTime() : device.at));
      return totalsOf(bucket ? [bucket] : []);
    },
    all: () => totalsOf([...rig.ledger.days.values()]).all,
  };
  rig.read();
  return rig;
}
