import { isGap } from '@/metrics/reading';

import type { Bucket, Peak } from './history';

/** One sample, or an hour's rollup where its samples are gone. */
export interface Piece extends Bucket {
  isRollup?: boolean;
}

const MOST_PEAKS = 5;

/**
 * The highest separate rises above the average. One lasts while it stays over half its height;
 * a rise that runs into a higher one is its shoulder, and no peak.
 */
export function findPeaks(pieces: readonly Piece[], average: number): Peak[] {
  const candidates = [...pieces.keys()].filter((index) => pieces[index]!.max > average);
  candidates.sort((one, other) => pieces[other]!.max - pieces[one]!.max);
  const isTaken = new Uint8Array(pieces.length);
  const peaks: Peak[] = [];

  for (const top of candidates) {
    if (peaks.length === MOST_PEAKS) break;
    if (isTaken[top]) continue;
    const { max: value, maxAt: at, isRollup } = pieces[top]!;
    if (isRollup) {
      peaks.push({ at, value });
      continue;
    }
    let isShoulder = false;
    const edge = (step: 1 | -1): number => {
      for (let index = top; ; index += step) {
        const [here, next] = [pieces[index]!, pieces[index + step]];
        if (!next || next.isRollup || next.max < (value + average) / 2) return index;
        if (step === 1 ? isGap(here, next) : isGap(next, here)) return index;
        if (isTaken[index + step]) {
          isShoulder = true;
          return index;
        }
      }
    };
    const [first, last] = [edge(-1), edge(1)];
    isTaken.fill(1, first, last + 1);
    if (!isShoulder)
      peaks.push({ at, value, lasted: pieces[last]!.at - pieces[first]!.at + pieces[first]!.span });
  }
  return peaks;
}
