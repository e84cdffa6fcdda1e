import * as v from 'valibot';

import { ABSENCES, type Absence } from './reading';

/** Parts that come back as a list of ready values in `samples`. */
export const SENSOR_PARTS = ['cpuTemp', 'fan', 'gpu', 'btBattery'] as const;
/** Parts that come back as raw counters and sizes, each under its own name. */
const RAW_PARTS = ['cpu', 'thermal', 'memory', 'diskSpace', 'diskIO', 'network', 'battery'] as const;
export const PARTS = [...RAW_PARTS, ...SENSOR_PARTS] as const;
export type SensorPart = (typeof SENSOR_PARTS)[number];
export type RawPart = (typeof RAW_PARTS)[number];
export type Part = (typeof PARTS)[number];

export const THERMAL_STATES = ['nominal', 'fair', 'serious', 'critical'] as const;
export const CHARGE_STATES = ['discharging', 'charging', 'full', 'notCharging'] as const;
export const LINK_TYPES = ['wifi', 'cellular', 'wired', 'vpn', 'virtual', 'loopback'] as const;
export type LinkType = (typeof LINK_TYPES)[number];

const finite = v.pipe(v.number(), v.finite());
const count = v.pipe(v.number(), v.minValue(0), v.maxValue(2 ** 64));
const name = v.pipe(v.string(), v.maxLength(256));
const bits = v.picklist([32, 64]);

/** `elapsedMs` runs from boot and includes sleep. `bootId` changes with a reboot and with nothing else. */
export const clockSchema = v.object({ bootId: name, elapsedMs: count });

/** One counter for each state that the OS tracks, in a fixed order. No tick is in two counters. */
const ticks = { busy: v.array(count), idle: v.array(count) };

export const cpuSchema = v.variant('method', [
  v.object({
    method: v.literal('ticks'),
    bits,
    total: v.object(ticks),
    cores: v.array(v.object({ id: name, ...ticks })),
  }),
  // Android hides ticks. It may give each core's idle time, its clock speed, or both.
  v.object({
    method: v.literal('residency'),
    cores: v.array(v.object({ id: name, idleMs: v.optional(count), hertz: v.optional(count) })),
  }),
]);

/** Bytes. With `available`, used is total - available; without, it is app + wired + compressed. */
const memory = v.object({
  total: count,
  available: v.optional(count),
  app: v.optional(count),
  wired: v.optional(count),
  compressed: v.optional(count),
  cached: v.optional(count),
  swapTotal: v.optional(count),
  swapUsed: v.optional(count),
});

/** Bytes. Blocks reserved for the system are in `total` but in neither `used` nor `free`. */
const diskSpace = v.object({ total: count, used: count, free: count });

/** Whole physical disks only. */
const diskIO = v.object({ disks: v.array(v.object({ id: name, readBytes: count, writtenBytes: count })) });

const link = v.object({
  id: name,
  type: v.picklist(LINK_TYPES),
  /** Whether its traffic is part of the device's totals. */
  counted: v.boolean(),
  /** Changes when the OS recreates the interface under the same name, so its counters restart at 0. */
  instance: v.optional(name),
  rxBytes: count,
  txBytes: count,
  rxPackets: v.optional(count),
  txPackets: v.optional(count),
  mtu: v.optional(count),
});
export const networkSchema = v.object({
  bits,
  estimated: v.optional(v.boolean()),
  interfaces: v.array(link),
});

/** The machine's own supply as a whole. The two capacities share one unit: mAh or mWh. */
const battery = v.object({
  level: v.optional(finite),
  state: v.optional(v.picklist(CHARGE_STATES)),
  fullCapacity: v.optional(finite),
  designCapacity: v.optional(finite),
  cycles: v.optional(finite),
  lowPower: v.optional(v.boolean()),
});

/** `value` is null for a sensor or device that is present but gives no level. */
const sample = v.object({
  kind: v.picklist(SENSOR_PARTS),
  sourceId: name,
  value: v.nullable(finite),
  unit: name,
  label: v.optional(name),
});

/** `detail` is the system's own words, for the Sensors page. */
const missing = v.object({ reason: v.picklist(ABSENCES), detail: v.optional(v.string()) });

export const snapshotSchema = v.object({
  clock: v.optional(clockSchema),
  samples: v.array(sample),
  cpu: v.optional(cpuSchema),
  thermal: v.optional(v.picklist(THERMAL_STATES)),
  memory: v.optional(memory),
  diskSpace: v.optional(diskSpace),
  diskIO: v.optional(diskIO),
  network: v.optional(networkSchema),
  battery: v.optional(battery),
  /** A part that was asked for, is absent and is not listed here counts as unavailable. */
  missing: v.optional(v.record(v.picklist(PARTS), missing)),
});

/** What every source returns on every platform. Counters come with a `clock`. */
export type Snapshot = v.InferOutput<typeof snapshotSchema>;
export type Clock = v.InferOutput<typeof clockSchema>;
export type CpuCounters = v.InferOutput<typeof cpuSchema>;
export type MemorySizes = v.InferOutput<typeof memory>;
export type DiskSpace = v.InferOutput<typeof diskSpace>;
export type DiskCounters = v.InferOutput<typeof diskIO>;
export type Link = v.InferOutput<typeof link>;
export type NetworkCounters = v.InferOutput<typeof networkSchema>;
export type BatteryState = v.InferOutput<typeof battery>;
export type SensorSample = v.InferOutput<typeof sample>;
export type Missing = v.InferOutput<typeof missing>;

export function isSensorPart(part: Part): part is SensorPart {
  return (SENSOR_PARTS as readonly Part[]).includes(part);
}

/** The snapshot of a source that could give none of `parts`. */
export function absentSnapshot(parts: readonly Part[], reason: Absence, detail?: string): Snapshot {
  return { samples: [], missing: Object.fromEntries(parts.map((part) => [part, { reason, detail }])) };
}

/** Why a snapshot lacks a part that it was asked for. */
export function absenceOf(snapshot: Snapshot, part: Part): Absence {
  return snapshot.missing?.[part]?.reason ?? 'unavailable';
}
