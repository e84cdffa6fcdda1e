import * as v from 'valibot';

import type { Sql } from '@/features/database/database';
import { cpuLoad } from '@/metrics/cpu-load';
import type { Kind } from '@/metrics/kinds';
import { baselineSchema, stepNetwork } from '@/metrics/network-steps';
import type { Point } from '@/metrics/reading';
import { clockSchema, cpuSchema, type Clock, type Snapshot } from '@/metrics/snapshot';
import { MINUTE } from '@/metrics/time';

import type { Away, Period } from './history';

/** The counters as last seen: the near end of the next gap. */
export const marksSchema = v.object({
  cpuPercent: v.optional(v.object({ clock: clockSchema, cores: v.number(), counters: cpuSchema })),
  bytesMoved: v.optional(baselineSchema),
});
export type CounterMarks = v.InferOutput<typeof marksSchema>;

export type Measure = keyof CounterMarks;

/** One measure of one gap. */
export interface AwayPoint extends Point {
  measure: Measure;
}

export const MEASURE_OF_KIND: Partial<Record<Kind, Measure>> = {
  cpu: 'cpuPercent',
  netDown: 'bytesMoved',
  netUp: 'bytesMoved',
};

/** Twice the slowest refresh rate. */
const SHORTEST_AWAY_MS = MINUTE;

/** Moves `marks` on to a snapshot, and measures the gap before it, if there is one and it can be known. */
export function advanceMarks(
  marks: CounterMarks,
  { clock, cpu, network }: Snapshot,
  at: number,
): AwayPoint[] {
  const found: AwayPoint[] = [];
  if (!clock) return found;
  const note = (
    measure: Measure,
    since: Clock | undefined,
    valueOver: (span: number) => number | undefined,
  ) => {
    const span = since?.bootId === clock.bootId ? Math.round(clock.elapsedMs - since.elapsedMs) : 0;
    const value = span >= SHORTEST_AWAY_MS ? valueOver(span) : undefined;
    if (value !== undefined) found.push({ measure, at, span, value });
  };

  // Idle residency, Android's stand-in for ticks, stops in deep sleep and would pass it off as load.
  if (cpu?.method === 'ticks') {
    const before = marks.cpuPercent;
    const counters = { ...cpu, cores: [] };
    if (before?.cores === cpu.cores.length) {
      note('cpuPercent', before.clock, (span) => cpuLoad(before.counters, counters, span).total);
    }
    marks.cpuPercent = { clock, cores: cpu.cores.length, counters };
  }
  if (network) {
    const interfaces = network.interfaces.filter((link) => link.counted);
    const { links, lostLinks, baseline } = stepNetwork(marks.bytesMoved, clock, { ...network, interfaces });
    note('bytesMoved', marks.bytesMoved?.clock, () => {
      const steps = links.flatMap(({ rx, tx }) => [rx, tx]);
      const isShort =
        lostLinks.length > 0 || steps.some((step) => step.mayBeShort || step.outcome === 'reset');
      return isShort || steps.length === 0 ? undefined : steps.reduce((sum, step) => sum + step.bytes, 0);
    });
    marks.bytesMoved = baseline;
  }
  return found;
}

export async function writeAways(sql: Sql, points: readonly AwayPoint[]): Promise<void> {
  for (const { at, measure, span, value } of points) {
    await sql.run('INSERT OR REPLACE INTO aways VALUES (?, ?, ?, ?)', [at, measure, span, value]);
  }
}

/** Joins the measures of each gap, whose ends differ a little when the kinds have different rates. */
export async function readAways(
  sql: Sql,
  { from, to }: Period,
  pending: readonly AwayPoint[],
): Promise<Away[]> {
  const stored = await sql.all<AwayPoint>('SELECT * FROM aways WHERE at > ? ORDER BY at', [from]);
  const aways: Away[] = [];
  for (const { at, span, measure, value } of [...stored, ...pending]) {
    if (at <= from || at - span >= to) continue;
    const last = aways.at(-1);
    const offBy = last ? Math.max(Math.abs(last.from - (at - span)), Math.abs(last.to - at)) : Infinity;
    if (last && last[measure] === undefined && offBy < SHORTEST_AWAY_MS) last[measure] = value;
    else aways.push({ from: at - span, to: at, [measure]: value });
  }
  return aways;
}
