import type { Plan } from '@/features/preferences/definitions';

import type { DayRange } from './calendar';

export const CONNECTIONS = ['wifi', 'cellular', 'wired'] as const;
export type Connection = (typeof CONNECTIONS)[number];
export type Coverage = Plan['connection'];

interface Bytes {
  down: number;
  up: number;
}

/** The flag that says that some of a connection's bytes may have been missed. */
export const SHORT: Record<Coverage, number> = { wifi: 1, cellular: 2, wired: 4, all: 7 };
/** Bytes were shared out by time across the bucket's start, or its end. */
export const SHARED_START = 8;
export const SHARED_END = 16;
/** The source called its own counters an estimate. */
export const ROUGH = 32;
/** A finished day that holds the system's own totals. */
export const SETTLED = 64;

/** One day or one hour. It is replaced, never changed. */
export interface Bucket extends Readonly<Record<Connection, Bytes>> {
  /** The time that the counters account for, whether or not the app was open. */
  readonly observedMs: number;
  readonly flags: number;
}

const NONE: Bytes = { down: 0, up: 0 };
export const EMPTY_BUCKET: Bucket = { wifi: NONE, cellular: NONE, wired: NONE, observedMs: 0, flags: 0 };

export interface Traffic extends Bytes {
  total: number;
  /** Bytes may have been missed, so the figures are lower bounds. */
  atLeast: boolean;
}

export interface Totals extends Record<Coverage, Traffic> {
  estimated: boolean;
  observedMs: number;
}

/** Adds up neighbouring buckets. What was shared out between them is exact again in their sum. */
export function totalsOf(buckets: readonly Bucket[]): Totals {
  const flags = buckets.reduce((all, bucket) => all | bucket.flags, 0);
  const edges = ((buckets[0]?.flags ?? 0) & SHARED_START) | ((buckets.at(-1)?.flags ?? 0) & SHARED_END);
  const traffic = (coverage: Coverage, down: number, up: number): Traffic => ({
    down,
    up,
    total: down + up,
    atLeast: (flags & SHORT[coverage]) !== 0,
  });
  const sum = (connection: Connection) => {
    let [down, up] = [0, 0];
    for (const bucket of buckets) {
      down += bucket[connection].down;
      up += bucket[connection].up;
    }
    return traffic(connection, down, up);
  };
  const [wifi, cellular, wired] = [sum('wifi'), sum('cellular'), sum('wired')];
  return {
    wifi,
    cellular,
    wired,
    all: traffic('all', wifi.down + cellular.down + wired.down, wifi.up + cellular.up + wired.up),
    estimated: (edges | (flags & ROUGH)) !== 0,
    observedMs: buckets.reduce((all, bucket) => all + bucket.observedMs, 0),
  };
}

export function bucketsOf(days: ReadonlyMap<number, Bucket>, { first, end }: DayRange): Bucket[] {
  const buckets: Bucket[] = [];
  for (let day = first; day < end; day++) buckets.push(days.get(day) ?? EMPTY_BUCKET);
  return buckets;
}
