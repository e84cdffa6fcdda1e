import type { Point } from '@/metrics/reading';
import { HOUR, SECOND } from '@/metrics/time';

import type { Bucket, Period, Summary } from './history';
import { findPeaks, type Piece } from './peaks';

/** Adds `next` to `sum`, in place. */
export function addBucket(sum: Bucket, next: Bucket): void {
  const start = Math.min(sum.at - sum.span, next.at - next.span);
  sum.at = Math.max(sum.at, next.at);
  sum.span = sum.at - start;
  sum.covered += next.covered;
  sum.value += (next.value - sum.value) * (next.covered / sum.covered);
  sum.min = Math.min(sum.min, next.min);
  if (next.max > sum.max) {
    sum.max = next.max;
    sum.maxAt = next.maxAt;
  }
}

export function bucketOf({ at, span, value }: Point, covered = span): Bucket {
  return { at, span, value, min: value, max: value, maxAt: at, covered: Math.max(1, covered) };
}

/** The samples that reach into a period, each weighted by the part of it that does. */
export function piecesIn(points: readonly Point[], { from, to }: Period): Piece[] {
  return points
    .filter(({ at, span }) => at >= from && at - span < to)
    .map((point) => bucketOf(point, Math.min(point.at, to) - Math.max(point.at - point.span, from)));
}

/** Cells are whole seconds or hours on a fixed grid, so a graph keeps its shape as its period slides. */
function mergeToFit(pieces: readonly Piece[], { from, to }: Period, mostBuckets: number): Bucket[] {
  const least = Math.max(1, to - from) / Math.max(1, mostBuckets - 1);
  const unit = least > HOUR ? HOUR : SECOND;
  const width = Math.ceil(least / unit) * unit;
  const buckets: Bucket[] = [];
  let lastCell = -Infinity;
  for (const piece of pieces) {
    const cell = Math.floor(Math.min(to, Math.max(from, piece.at - piece.span / 2)) / width);
    const hasRoom = pieces.length <= mostBuckets || (cell > lastCell && buckets.length < mostBuckets);
    if (hasRoom || buckets.length === 0) {
      const { at, span, value, min, max, maxAt, covered } = piece;
      buckets.push({ at, span, value, min, max, maxAt, covered });
      lastCell = cell;
    } else {
      addBucket(buckets[buckets.length - 1]!, piece);
    }
  }
  return buckets;
}

/** `pieces` are oldest first. */
export function summarizePieces(pieces: readonly Piece[], period: Period, mostBuckets: number): Summary {
  if (pieces.length === 0) return { buckets: [], stats: null, peaks: [] };
  const buckets = mergeToFit(pieces, period, mostBuckets);
  const whole = { ...buckets[0]! };
  for (const bucket of buckets.slice(1)) addBucket(whole, bucket);
  // Time recorded twice over, after the clock was set back, is still no more than the period.
  const covered = Math.min(whole.covered, period.to - period.from);
  const stats = { min: whole.min, avg: whole.value, max: whole.max, covered };
  return { buckets, stats, peaks: findPeaks(pieces, stats.avg) };
}

/** `points` are oldest first. */
export function summarizePoints(points: readonly Point[], period: Period, mostBuckets: number): Summary {
  return summarizePieces(piecesIn(points, period), period, mostBuckets);
}
