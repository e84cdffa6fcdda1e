import { guardedSource } from '@/features/sources/guarded-source';
import type { Source } from '@/features/sources/source';
import { createQueue } from '@/metrics/queue';

import { createJobs, type Job } from './jobs';

/** A source with its jobs. It sends one request at a time, and a source that throws gives no readings. */
export class Lane {
  readonly jobs: Job[];
  readonly read: Source['read'];
  private readonly inTurn = createQueue();
  private waiting = 0;

  constructor(readonly source: Source) {
    this.read = guardedSource(source).read;
    this.jobs = createJobs(source.parts);
  }

  get isBusy(): boolean {
    return this.waiting > 0;
  }

  /** Runs `work` after the requests before it. */
  enqueue<Result>(work: () => Promise<Result>): Promise<Result> {
    this.waiting++;
    return this.inTurn(work).finally(() => this.waiting--);
  }
}
