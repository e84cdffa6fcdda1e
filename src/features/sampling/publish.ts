import { METRICS, type MetricId, type SeriesId } from '@/metrics/catalogue';
import { measure, type Baseline, type Measurement } from '@/metrics/measure';
import { hasValue, type Absence, type Point } from '@/metrics/reading';
import type { Part, Snapshot } from '@/metrics/snapshot';
import { MINUTE, SECOND } from '@/metrics/time';

import { chosenInterval, type Job } from './jobs';
import { useLive, type LiveMetric } from './live-store';
import { advanceMetric } from './live-update';

/** A new point of a series that has history. */
export interface Sample extends SeriesId, Point {
  label?: string;
}

/** A reading this much later than planned follows a gap, and is not compared with the one before. */
const LATENESS_MS = 3 * SECOND;

function samplesOf(metric: MetricId, live: LiveMetric, at: number, span: number): Sample[] {
  if (METRICS[metric].keep !== 'history') return [];
  const sources = METRICS[metric].lead ? live.sources : [{ id: '', label: undefined, reading: live.reading }];
  return sources.flatMap(({ id, label, reading }) =>
    hasValue(reading) ? [{ metric, sourceId: id, label, at, span, value: reading }] : [],
  );
}

/** Counters are timed on their source's clock, which no one can set. */
function timeSinceLast({ baseline, last }: Job, { clock }: Snapshot, at: number): number {
  if (!baseline) return at - (last?.at ?? -Infinity);
  return clock?.bootId === baseline.clock.bootId ? clock.elapsedMs - baseline.clock.elapsedMs : Infinity;
}

/** Measures a snapshot for the jobs that asked for it, in one update of the live store. */
export function publish(jobs: readonly Job[], snapshot: Snapshot, at: number): Sample[] {
  const metrics = { ...useLive.getState().metrics };
  const snapshots = { ...useLive.getState().snapshots };
  const samples: Sample[] = [];
  // Jobs that share a part and run at one rate share a baseline too, and so one measurement.
  const measured = new Map<Baseline | Part, Measurement | Absence>();

  for (const job of jobs) {
    const interval = chosenInterval(job);
    const elapsed = timeSinceLast(job, snapshot, at);
    // A source that answers from a cache can repeat its counters. A clock that fell further has restarted.
    if (job.baseline && elapsed <= 0 && elapsed > -MINUTE) continue;
    const isUnbroken =
      elapsed > 0 && elapsed <= Math.max(interval, job.last?.interval ?? 0) * 1.5 + LATENESS_MS;
    const baseline = isUnbroken ? job.baseline : undefined;
    const result = measured.get(baseline ?? job.part) ?? measure(job.part, snapshot, baseline);
    measured.set(baseline ?? job.part, result);

    const isAbsent = typeof result === 'string';
    const span = isUnbroken ? Math.round(elapsed) : SECOND;
    for (const metric of job.metrics) {
      const next = isAbsent ? result : (result.values[metric] ?? 'unavailable');
      metrics[metric] = advanceMetric(
        metric,
        metrics[metric],
        next,
        { at, span },
        !isAbsent && result.estimated,
      );
      samples.push(...samplesOf(metric, metrics[metric], at, span));
    }

    snapshots[job.part] = snapshot;
    if (isAbsent) {
      job.absence = result;
    } else {
      job.absence = metrics[job.metrics[0]!].reading === 'waiting' ? 'waiting' : undefined;
      job.baseline = result.baseline;
      job.last = { at, interval };
    }
  }
  useLive.setState({ metrics, snapshots });
  return samples;
}
