import * as v from 'valibot';

import {
  clockSchema,
  LINK_TYPES,
  type Clock,
  type Link,
  type LinkType,
  type NetworkCounters,
} from './snapshot';

/** The last time that a counter spoke. `atMs` is on the clock that runs from boot. */
const mark = v.strictObject({ bytes: v.number(), packets: v.optional(v.number()), atMs: v.number() });
type Mark = v.InferOutput<typeof mark>;

const linkMarks = v.strictObject({
  id: v.string(),
  instance: v.optional(v.string()),
  type: v.picklist(LINK_TYPES),
  counted: v.boolean(),
  present: v.boolean(),
  rx: mark,
  tx: mark,
});

/** All that is needed of earlier readings. Plain JSON, so that it can be stored. */
export const baselineSchema = v.strictObject({ clock: clockSchema, links: v.array(linkMarks) });
export type NetworkBaseline = v.InferOutput<typeof baselineSchema>;

export interface CounterStep {
  /**
   * `moved`: advanced normally. `new`: known to have started from zero, so all of it is new traffic.
   * `reset`: fell. `silent`: reads 0 after a higher value. `first`: there is nothing to compare with.
   */
  outcome: 'moved' | 'new' | 'reset' | 'silent' | 'first';
  bytes: number;
  /** When the bytes began to gather, on the clock that runs from boot. */
  sinceMs: number;
  /** The counter may have wrapped or restarted unseen, so `bytes` is a lower bound. */
  mayBeShort: boolean;
}

export interface NetworkStep {
  baseline: NetworkBaseline;
  rebooted: boolean;
  links: { link: Link; rx: CounterStep; tx: CounterStep }[];
  /** The types of the counted interfaces that went away or were recreated, taking their last bytes with them. */
  lostLinks: LinkType[];
}

const WRAP = 2 ** 32;
const DEFAULT_MTU = 1500;
const FRAME_HEADER = 14;

function stepCounter(before: Mark, after: Mark, bits: number, mtu = DEFAULT_MTU): CounterStep {
  const sinceMs = before.atMs;
  if (after.bytes === 0 && before.bytes > 0)
    return { outcome: 'silent', sinceMs, bytes: 0, mayBeShort: false };
  const packets = (after.packets ?? NaN) - (before.packets ?? NaN);
  const room = packets * (mtu + FRAME_HEADER);
  let bytes = after.bytes - before.bytes;
  if (bytes < 0) {
    const isWrap = bits === 32 && bytes > -WRAP && room >= bytes + WRAP;
    if (!isWrap) return { outcome: 'reset', sinceMs, bytes: 0, mayBeShort: false };
    bytes += WRAP;
  }
  return {
    outcome: 'moved',
    sinceMs,
    bytes,
    mayBeShort: packets < 0 || (bits === 32 && room >= bytes + WRAP),
  };
}

/** Compares a reading with the baseline, one counter at a time. Rates and data usage both rest on it. */
export function stepNetwork(
  previous: NetworkBaseline | undefined,
  clock: Clock,
  { bits, interfaces }: NetworkCounters,
): NetworkStep {
  const rebooted = previous !== undefined && previous.clock.bootId !== clock.bootId;
  const known = new Map(rebooted ? [] : previous?.links.map((marks) => [marks.id, marks]));
  const zero: Mark = { bytes: 0, packets: 0, atMs: rebooted ? 0 : (previous?.clock.elapsedMs ?? 0) };
  const kept: NetworkBaseline['links'] = [];
  const lostLinks: LinkType[] = [];

  const links = interfaces.map((link) => {
    let before = known.get(link.id);
    known.delete(link.id);
    if (before?.instance && link.instance && before.instance !== link.instance) {
      if (before.counted && before.present) lostLinks.push(before.type);
      before = undefined;
    }
    const step = (from: Mark | undefined, to: Mark): CounterStep => {
      if (!previous) return { outcome: 'first', bytes: 0, sinceMs: to.atMs, mayBeShort: false };
      const result = stepCounter(from ?? zero, to, bits, link.mtu);
      return from ? result : { ...result, outcome: 'new' };
    };
    const rxMark = { bytes: link.rxBytes, packets: link.rxPackets, atMs: clock.elapsedMs };
    const txMark = { bytes: link.txBytes, packets: link.txPackets, atMs: clock.elapsedMs };
    const rx = step(before?.rx, rxMark);
    const tx = step(before?.tx, txMark);
    kept.push({
      id: link.id,
      instance: link.instance ?? before?.instance,
      type: link.type,
      counted: link.counted,
      present: true,
      rx: before && rx.outcome === 'silent' ? before.rx : rxMark,
      tx: before && tx.outcome === 'silent' ? before.tx : txMark,
    });
    return { link, rx, tx };
  });

  // A counted interface may come back with its old counters. The others come and go by the hundred.
  for (const gone of known.values()) {
    if (!gone.counted) continue;
    if (gone.present) lostLinks.push(gone.type);
    kept.push({ ...gone, present: false });
  }
  return { baseline: { clock, links: kept }, rebooted, links, lostLinks };
}
