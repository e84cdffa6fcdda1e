import { DAY, HOUR } from '@/metrics/time';

import {
  EMPTY_BUCKET,
  ROUGH,
  SETTLED,
  SHARED_END,
  SHARED_START,
  SHORT,
  type Bucket,
  type Connection,
  type Coverage,
} from './buckets';
import { dayOf, dayStart, hourStart } from './calendar';
import type { LedgerState } from './ledger-state';

export const MONTHS_KEPT = 13;
export const HOURS_KEPT_MS = 48 * HOUR;
/** No stretch is followed further back than days are kept. */
const LONGEST_STRETCH_MS = MONTHS_KEPT * 31 * DAY;

export const PERIODS = ['days', 'hours'] as const;
export type Period = (typeof PERIODS)[number];

interface Stretch {
  from: number;
  to: number;
}

interface Movement extends Stretch {
  connection: Connection;
  direction: 'down' | 'up';
  bytes: number;
  /** The app did not watch it, so sharing it between hours or days is an estimate. */
  unwatched: boolean;
  rough: boolean;
}

/** A part of a stretch that lies within one day, and within one hour while hours are kept. */
interface Slice extends Stretch {
  day: number;
  hour?: number;
}

function slicesOf({ from, to }: Stretch): Slice[] {
  const slices: Slice[] = [];
  let cursor = Math.max(from, to - LONGEST_STRETCH_MS);
  do {
    const day = dayOf(cursor);
    const midnight = dayStart(day + 1);
    const hour = midnight > to - HOURS_KEPT_MS ? hourStart(cursor) : undefined;
    // Where clocks go back across midnight, the day's end can lie behind the cursor.
    const end = Math.min(to, midnight > cursor ? midnight : to, hour === undefined ? to : hour + HOUR);
    slices.push({ from: cursor, to: end, day, hour });
    cursor = end;
  } while (cursor < to);
  return slices;
}

/** Every stored day and hour, in memory, with a note of which ones wait to be saved. */
export class Ledger {
  readonly days = new Map<number, Bucket>();
  readonly hours = new Map<number, Bucket>();
  readonly unsaved = { days: new Set<number>(), hours: new Set<number>() };

  constructor(
    public state: LedgerState = { steadyMs: 0 },
    /** How many times the stored ledger had been written when this one last matched it. */
    public revision = 0,
  ) {}

  update(period: Period, start: number | undefined, change: (bucket: Bucket) => Partial<Bucket>): void {
    if (start === undefined) return;
    const bucket = this[period].get(start) ?? EMPTY_BUCKET;
    this[period].set(start, { ...bucket, ...change(bucket) });
    this.unsaved[period].add(start);
  }

  /** Shares bytes out by time. Rounding the running sum keeps the shares whole and their total exact. */
  addBytes({ connection, direction, bytes, unwatched, rough, ...stretch }: Movement): void {
    const slices = slicesOf(stretch);
    const { from } = slices[0]!;
    let given = 0;
    slices.forEach((slice, index) => {
      const [before, after] = [slices[index - 1], slices[index + 1]];
      const share = (after ? Math.round(bytes * ((slice.to - from) / (stretch.to - from))) : bytes) - given;
      given += share;
      const add = (sharedStart: unknown, sharedEnd: unknown) => (bucket: Bucket) => ({
        [connection]: { ...bucket[connection], [direction]: bucket[connection][direction] + share },
        flags:
          (bucket.flags & ~SETTLED) |
          (rough ? ROUGH : 0) |
          (unwatched && sharedStart ? SHARED_START : 0) |
          (unwatched && sharedEnd ? SHARED_END : 0),
      });
      this.update(
        'days',
        slice.day,
        add(before && before.day !== slice.day, after && after.day !== slice.day),
      );
      this.update('hours', slice.hour, add(before, after));
    });
  }

  addObserved(stretch: Stretch): void {
    this.updateAll(stretch, (bucket, { from, to }) => ({ observedMs: bucket.observedMs + to - from }));
  }

  markShort(stretch: Stretch, coverage: Coverage): void {
    this.updateAll(stretch, ({ flags }) => ({ flags: (flags & ~SETTLED) | SHORT[coverage] }));
    const { figure } = this.state;
    if (figure && SHORT[figure.coverage] & SHORT[coverage]) figure.short = true;
  }

  private updateAll(stretch: Stretch, change: (bucket: Bucket, slice: Slice) => Partial<Bucket>): void {
    for (const slice of slicesOf(stretch)) {
      this.update('days', slice.day, (bucket) => change(bucket, slice));
      this.update('hours', slice.hour, (bucket) => change(bucket, slice));
    }
  }
}
