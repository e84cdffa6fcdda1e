import { stepNetwork, type NetworkBaseline, type NetworkStep } from '@/metrics/network-steps';
import type { Clock, LinkType, NetworkCounters } from '@/metrics/snapshot';
import { DAY, MINUTE, SECOND } from '@/metrics/time';

import type { Connection } from './buckets';
import type { Ledger } from './ledger';

export interface NetworkReading {
  at: number;
  clock: Clock;
  network: NetworkCounters;
}

/** Readings further apart than this have a gap between them, even if the app stayed open. */
const LONGEST_WATCHED_MS = 15 * SECOND;

const DIRECTIONS = [
  ['rx', 'down'],
  ['tx', 'up'],
] as const;

const connectionOf = (type: LinkType): Connection =>
  type === 'wifi' || type === 'cellular' ? type : 'wired';

/**
 * Counts what moved since the ledger's last reading. `wasOpen`: the app was in front all that time.
 * True if a counter fell or went, so that the bytes which wait to be saved could not be counted again.
 */
export function countReading(ledger: Ledger, reading: NetworkReading, wasOpen: boolean): boolean {
  const { state } = ledger;
  const { at, clock, network } = reading;
  const { baseline, lastAt = at } = state;
  const step = stepNetwork(baseline, clock, network);

  if (baseline) countStep(ledger, step, baseline, reading, wasOpen);
  // Counting was switched off for a while.
  else if (state.lastAt !== undefined) ledger.markShort({ from: Math.min(lastAt, at), to: at }, 'all');

  state.since ??= at;
  state.baseline = step.baseline;
  state.lastAt = at;
  const fell = step.links.some(
    ({ link, rx, tx }) => link.counted && [rx.outcome, tx.outcome].includes('reset'),
  );
  return fell || step.rebooted || step.lostLinks.length > 0;
}

function countStep(
  ledger: Ledger,
  { rebooted, links, lostLinks }: NetworkStep,
  previous: NetworkBaseline,
  { at, clock, network }: NetworkReading,
  wasOpen: boolean,
): void {
  const { state } = ledger;
  // Stretches are dated back from now on the monotonic clock, so setting the time adds no stretch.
  const since = (ms: number) => ({ from: at - Math.max(0, Math.round(clock.elapsedMs - ms)), to: at });
  const startMs = rebooted ? 0 : previous.clock.elapsedMs;
  const stretch = since(startMs);
  const length = at - stretch.from;
  const lastAt = state.lastAt ?? stretch.from;
  const isGap = !wasOpen || rebooted || length > LONGEST_WATCHED_MS;

  const clockHeld = Math.abs(stretch.from - lastAt) < (rebooted ? DAY : MINUTE);
  state.steadyMs = clockHeld ? state.steadyMs + length : 0;
  ledger.addObserved(stretch);
  if (isGap) {
    state.gap = { fromMs: startMs, toMs: clock.elapsedMs };
    for (const type of lostLinks) ledger.markShort(stretch, connectionOf(type));
  }
  if (rebooted) ledger.markShort({ from: Math.min(lastAt, stretch.from), to: stretch.from }, 'all');

  for (const step of links) {
    const { id, type, counted } = step.link;
    if (!counted) continue;
    const connection = connectionOf(type);
    // Older Androids have one counter for everything, which only takes the name of the current connection.
    const changedType = isGap && previous.links.some((link) => link.id === id && link.type !== type);
    const rough = Boolean(network.estimated) || changedType;

    for (const [counter, direction] of DIRECTIONS) {
      const { outcome, bytes, sinceMs, mayBeShort } = step[counter];
      // A counter that was silent for a while reaches back past the last reading, perhaps into a gap.
      const gap = isGap || (state.gap && sinceMs < state.gap.toMs) ? state.gap : undefined;
      if (bytes > 0) {
        ledger.addBytes({ ...since(sinceMs), connection, direction, bytes, rough, unwatched: Boolean(gap) });
      }
      const fell = outcome === 'reset' || (outcome === 'silent' && sinceMs === startMs);
      if (mayBeShort) ledger.markShort(since(sinceMs), connection);
      else if (fell && gap) ledger.markShort(since(Math.max(sinceMs, gap.fromMs)), connection);
    }
  }
}
