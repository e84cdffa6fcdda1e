import type { Bucket } from '@/features/history/history';

/** The least height of a reading, which keeps a true 0 apart from unrecorded time. */
const FLOOR = 0.03;

/** Scales values to `Tile.columns`. Without a `ceiling`, the highest reaches the top. */
export function toColumns(values: readonly (number | undefined)[], ceiling = 0): number[] {
  const top = Math.max(ceiling, ...values.map((value) => value ?? 0));
  return values.map((value) => (value === undefined ? 0 : Math.max(FLOOR, top > 0 ? value / top : 0)));
}

/** The average in each of `count` equal slots. They lie on a fixed grid, and the last one holds `now`. */
export function averageBySlot(buckets: readonly Bucket[], now: number, length: number, count: number) {
  const width = length / count;
  const first = Math.floor(now / width) - count + 1;
  const slots = Array.from({ length: count }, () => ({ sum: 0, covered: 0 }));
  for (const { at, span, value, covered } of buckets) {
    const slot = slots[Math.floor(Math.min(now, at - span / 2) / width) - first];
    if (!slot) continue;
    slot.sum += value * covered;
    slot.covered += covered;
  }
  return slots.map(({ sum, covered }) => (covered > 0 ? sum / covered : undefined));
}
