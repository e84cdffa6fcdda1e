import { usePreferences } from '@/features/preferences/preferences';
import type { Source } from '@/features/sources/source';
import { KIND_IDS, type Kind } from '@/metrics/kinds';
import { absenceOf, absentSnapshot, PARTS, type Part, type Snapshot } from '@/metrics/snapshot';

import { createJobs, currentInterval, isEnabled, type Job } from './jobs';
import { Lane } from './lane';
import { publish, type Sample } from './publish';

/** One reply from a source, with the samples that it gave. `at` is wall-clock time. */
export interface Tick {
  at: number;
  snapshot: Snapshot;
  samples: readonly Sample[];
}

/** Counters read again sooner than this have moved too little to give a fair rate. */
const SHORTEST_STEP_MS = 400;
/** Timers can fire a little early. */
const EARLY_MS = 15;

/** Reads each enabled kind at its own rate. Due times lie on one grid, so kinds share requests and never drift. */
export class Sampler {
  private lanes: Lane[] = [];
  private listeners = new Set<(tick: Tick) => void>();
  private epoch = 0;
  private timer?: ReturnType<typeof setTimeout>;
  private unwatch?: () => void;

  setSources(sources: readonly Source[]): void {
    this.lanes = sources.map((source) => new Lane(source));
    const unclaimed = PARTS.filter((part) => !sources.some(({ parts }) => parts.includes(part)));
    publish(createJobs(unclaimed), absentSnapshot(unclaimed, 'unavailable'), Date.now());
  }

  get isRunning(): boolean {
    return this.unwatch !== undefined;
  }

  start(): void {
    if (this.isRunning) return;
    this.unwatch = usePreferences.subscribe((now, before) => {
      const changed = KIND_IDS.filter((kind) => {
        const [next, last] = [now[`metric.${kind}`], before[`metric.${kind}`]];
        return next.enabled !== last.enabled || next.refreshSeconds !== last.refreshSeconds;
      });
      if (changed.length > 0) this.reschedule(changed);
    });
    this.epoch = performance.now();
    this.reschedule(KIND_IDS);
  }

  stop(): void {
    this.unwatch?.();
    this.unwatch = undefined;
    clearTimeout(this.timer);
  }

  /** A listener that throws stops neither the sampling nor the other listeners. */
  onTick(listener: (tick: Tick) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Samples the enabled ones of `kinds` out of turn, also while stopped. */
  async sampleNow(kinds: readonly Kind[] = KIND_IDS): Promise<void> {
    await Promise.all(this.lanes.map((lane) => this.run(lane, (job) => kinds.includes(job.kind))));
  }

  /** Fetches one part without sampling it, whatever the settings say. */
  async fetch(part: Part): Promise<Snapshot> {
    const lane = this.lanes.find(({ source }) => source.parts.includes(part));
    if (!lane) return absentSnapshot([part], 'unavailable');
    return lane.enqueue(() => lane.read([part])).finally(this.dispatch);
  }

  private reschedule(kinds: readonly Kind[]): void {
    const jobs = this.lanes.flatMap((lane) => lane.jobs).filter((job) => kinds.includes(job.kind));
    for (const job of jobs) job.dueAt = 0;
    const off = jobs.filter((job) => !isEnabled(job));
    const parts = off.map((job) => job.part);
    if (off.length > 0) publish(off, absentSnapshot(parts, 'off'), Date.now());
    this.dispatch();
  }

  /** Starts what is due on every idle lane, and sets the one timer for what is not. */
  private dispatch = (): void => {
    clearTimeout(this.timer);
    if (!this.isRunning) return;
    const now = performance.now() + EARLY_MS;
    let next = Infinity;
    for (const lane of this.lanes) {
      // A busy lane dispatches again when its request ends.
      if (lane.isBusy) continue;
      const dueAt = Math.min(...lane.jobs.filter(isEnabled).map((job) => job.dueAt));
      if (dueAt > now) next = Math.min(next, dueAt);
      else void this.run(lane, (job) => job.dueAt <= now);
    }
    if (next < Infinity) this.timer = setTimeout(this.dispatch, next - performance.now());
  };

  private async run(lane: Lane, isWanted: (job: Job) => boolean): Promise<void> {
    await lane.enqueue(async () => {
      const startedAt = performance.now();
      const wanted = lane.jobs.filter((job) => isEnabled(job) && isWanted(job));
      const now = Date.now();
      const jobs = wanted.filter((job) => Math.abs(now - (job.last?.at ?? 0)) >= SHORTEST_STEP_MS);
      const affected = jobs.length > 0 ? await this.sample(lane, jobs) : [];
      const earliest = Math.max(startedAt + SHORTEST_STEP_MS, performance.now());
      for (const job of [...wanted, ...affected]) {
        const interval = currentInterval(job);
        job.dueAt = this.epoch + Math.ceil((earliest - this.epoch) / interval) * interval;
      }
    });
    this.dispatch();
  }

  /** Returns the jobs that the reply spoke for. */
  private async sample(lane: Lane, asked: Job[]): Promise<Job[]> {
    let snapshot = await lane.read([...new Set(asked.map((job) => job.part))]);
    let jobs = asked;
    const reason = absenceOf(snapshot, asked[0]!.part);
    if (reason === 'helperRequired' || reason === 'helperOutdated') {
      // Nothing from this source is live any more, whether or not it was due.
      snapshot = absentSnapshot(lane.source.parts, reason, snapshot.missing?.[asked[0]!.part]?.detail);
      jobs = lane.jobs;
    }
    jobs = jobs.filter(isEnabled);
    const at = Date.now();
    const tick = { at, snapshot, samples: publish(jobs, snapshot, at) };
    for (const listener of this.listeners) {
      try {
        listener(tick);
      } catch (error) {
        console.warn(error);
      }
    }
    return jobs;
  }
}

export const sampler = new Sampler();
