import type { Source } from '@/features/sources/source';
import { createQueue } from '@/metrics/queue';
import { absentSnapshot, type Part, type Snapshot } from '@/metrics/snapshot';

import { createJobs, type Job } from './jobs';

/** A source with its jobs. It sends one request at a time, and a source that throws gives no readings. */
export class Lane {
  readonly jobs: Job[];
  private readonly inTurn = createQueue();
  private waiting = 0;

  constructor(readonly source: Source) {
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

  async read(parts: readonly Part[]): Promise<Snapshot> {
    try {
      return await this.source.read(parts);
    } catch (error) {
      return absentSnapshot(parts, 'unavailable', String(error));
    }
  }
}
