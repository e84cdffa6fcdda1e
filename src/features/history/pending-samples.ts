import type { Sample } from '@/features/sampling/publish';
import { METRICS } from '@/metrics/catalogue';
import type { Kind } from '@/metrics/kinds';

import { rounded, type Track } from './batch';
import { keyOf, nameOf } from './series-table';

/** While writes fail, each series keeps this many samples: an hour at the fastest rate. */
const MOST_KEPT = 3600;

/** The samples that wait for the next batch. */
export class PendingSamples {
  private byKey = new Map<string, Track>();

  get tracks(): Track[] {
    return [...this.byKey.values()];
  }

  /** The sample's span is cut short at `earliest`. */
  add(sample: Sample, earliest: number): void {
    const { at, label } = sample;
    const span = at > earliest ? Math.min(sample.span, at - earliest) : sample.span;
    const key = keyOf(sample);
    let track = this.byKey.get(key);
    if (!track) this.byKey.set(key, (track = { ...nameOf(sample), points: [] }));
    track.label = label;
    track.points.push({ at, span, value: rounded(sample.value) });
  }

  take(): Track[] {
    const { tracks } = this;
    this.byKey.clear();
    return tracks;
  }

  putBack(tracks: readonly Track[]): void {
    for (const track of tracks) {
      const newer = this.byKey.get(keyOf(track))?.points ?? [];
      this.byKey.set(keyOf(track), { ...track, points: track.points.concat(newer).slice(-MOST_KEPT) });
    }
  }

  drop(kind: Kind, before: number): void {
    for (const [key, track] of this.byKey) {
      if (METRICS[track.metric].kind !== kind) continue;
      track.points = track.points.filter(({ at }) => at >= before);
      if (track.points.length === 0) this.byKey.delete(key);
    }
  }
}
