import { getPreferences } from '@/features/preferences/preferences';
import { METRIC_IDS, METRICS, type MetricId } from '@/metrics/catalogue';
import type { Kind } from '@/metrics/kinds';
import type { Baseline } from '@/metrics/measure';
import type { Absence } from '@/metrics/reading';
import type { Part } from '@/metrics/snapshot';
import { SECOND } from '@/metrics/time';

/** The metrics of one kind that come from one part: the unit of scheduling. */
export interface Job {
  kind: Kind;
  part: Part;
  metrics: MetricId[];
  /** On the scheduler's clock. */
  dueAt: number;
  baseline?: Baseline;
  /** Why the last run gave no values. */
  absence?: Absence;
  /** The last run that gave values or a baseline. */
  last?: { at: number; interval: number };
}

/** Hardware that is not there is looked for this often at most. */
const REPROBE_MS = 5 * SECOND;

export function createJobs(parts: readonly Part[]): Job[] {
  const jobs = new Map<string, Job>();
  for (const metric of METRIC_IDS) {
    const { kind, part } = METRICS[metric];
    if (!parts.includes(part)) continue;
    const job = jobs.get(kind + part) ?? { kind, part, metrics: [], dueAt: 0 };
    job.metrics.push(metric);
    jobs.set(kind + part, job);
  }
  return [...jobs.values()];
}

export function isEnabled(job: Job): boolean {
  return getPreferences()[`metric.${job.kind}`].enabled;
}

export function chosenInterval(job: Job): number {
  return getPreferences()[`metric.${job.kind}`].refreshSeconds * SECOND;
}

/** The chosen rate, except that a first value is not kept waiting and missing hardware is rarely asked. */
export function currentInterval(job: Job): number {
  if (job.absence === 'waiting' || job.absence === 'helperRequired') return SECOND;
  return Math.max(chosenInterval(job), job.absence === 'unavailable' ? REPROBE_MS : 0);
}
