import type { Database, Sql } from '@/features/database/database';
import { useStorageTrouble } from '@/features/database/storage-trouble';
import type { Sample } from '@/features/sampling/publish';
import type { Tick } from '@/features/sampling/sampler';
import { METRICS, type MetricId, type SeriesId } from '@/metrics/catalogue';
import type { Kind } from '@/metrics/kinds';
import { createQueue } from '@/metrics/queue';
import { DAY, HOUR, LIVE_POINTS, SECOND } from '@/metrics/time';

import {
  advanceMarks,
  MEASURE_OF_KIND,
  readAways,
  writeAways,
  type AwayPoint,
  type CounterMarks,
} from './away';
import { writeBatch, type Track } from './batch';
import { watchClock, type ClockWatch } from './clock-watch';
import { readFacts, writeFacts, type ErasedBefore, type Facts } from './facts';
import type { History, Period } from './history';
import { PendingSamples } from './pending-samples';
import { lastTracks, listSeries, momentAt, summarize, type View } from './queries';
import { eraseBefore, purge } from './removal';
import { lastRunAt } from './run-table';

interface Options {
  retentionDays(): number;
  onErase(kinds: readonly Kind[]): void;
  /** Stored history changed other than by recording. */
  onChange(): void;
}

/** Leaves half a second for the write, so that a crash costs 10 s at most. */
const BATCH_MS = 9.5 * SECOND;
/** The launch's purge goes with the first batch, and brings the file into the cache before a range is opened. */
const FIRST_BATCH_MS = SECOND;
/** After this many ticks with no clock, the metrics that come with one must be switched off. */
const CLOCKLESS_TICKS = 5;

const randomId = () => Date.now().toString(36) + Math.random().toString(36).slice(2, 10);

/** Records ticks in batches and answers for the past. Reads and writes take turns, so each sees a sample once. */
export class HistoryStore implements History {
  readonly deviceId: string;
  erasedBefore: ErasedBefore;
  private readonly inTurn = createQueue();
  private readonly pending = new PendingSamples();
  private writing: Track[] = [];
  private aways: AwayPoint[] = [];
  private readonly marks: CounterMarks;
  private clock?: ClockWatch;
  private readonly ownBootId = randomId();
  private ticksUntilOwnClock = CLOCKLESS_TICKS;
  private purgedAt?: number;
  private isPurgeDue = false;
  private batchMs = FIRST_BATCH_MS;
  private hasNews = false;
  private timer?: ReturnType<typeof setTimeout>;

  static async open(database: Database, options: Options): Promise<HistoryStore> {
    return new HistoryStore(
      database,
      options,
      await database.transaction(readFacts),
      await lastRunAt(database, Date.now()),
    );
  }

  private constructor(
    private readonly database: Database,
    private readonly options: Options,
    facts: Facts,
    /** The last sample of the launch or tab before this one. */
    private recordedUntil: number,
  ) {
    this.deviceId = facts.deviceId ?? randomId();
    this.erasedBefore = facts.erasedBefore ?? {};
    this.marks = facts.marks ?? {};
    this.clock = facts.clock;
    this.hasNews = !facts.deviceId;
  }

  /** Records ticks from before the database was open, except for time that another tab recorded. */
  catchUp(ticks: readonly Tick[]): void {
    for (const tick of ticks) if (tick.at > this.recordedUntil) this.record(tick);
  }

  /** The newest of the samples that are not written yet. */
  get unwritten(): Sample[] {
    return [...this.writing, ...this.pending.tracks].flatMap(({ points, ...series }) =>
      points.slice(-LIVE_POINTS).map((point) => ({ ...series, ...point })),
    );
  }

  /** Takes what an earlier launch gave as `unwritten`, except what it did write or what has been erased since. */
  recover(samples: readonly Sample[]): void {
    const writtenUntil = this.recordedUntil;
    for (const sample of samples) {
      const erasedAt = this.erasedAt(sample);
      if (sample.at <= Math.max(writtenUntil, erasedAt) || sample.at > Date.now()) continue;
      this.pending.add(sample, erasedAt);
      this.recordedUntil = Math.max(this.recordedUntil, sample.at);
      this.hasNews = true;
    }
  }

  erasedAt({ metric }: SeriesId): number {
    return this.erasedBefore[METRICS[metric].kind] ?? 0;
  }

  record({ at, snapshot, samples }: Tick): void {
    if (samples.length === 0 && !snapshot.clock) return;
    // Reaching further back would count time twice, or make other devices take the sample's hour for erased.
    for (const sample of samples)
      this.pending.add(sample, Math.max(this.recordedUntil, this.erasedAt(sample)));
    this.aways.push(...advanceMarks(this.marks, snapshot, at));

    this.ticksUntilOwnClock = snapshot.clock ? Infinity : this.ticksUntilOwnClock - 1;
    if (snapshot.clock || this.ticksUntilOwnClock <= 0) {
      const clock = snapshot.clock ?? { bootId: this.ownBootId, elapsedMs: performance.now() };
      this.clock = watchClock(this.clock, at, clock);
      this.isPurgeDue ||= this.purgedAt === undefined || Math.abs(at - this.purgedAt) >= HOUR;
    }
    this.hasNews = true;
    // A failure is reported by the database, and its batch is tried again with the next.
    this.timer ??= setTimeout(() => void this.flush().catch(() => {}), this.batchMs);
  }

  /** The purge follows the next reading, which shows whether the wall clock can be trusted. */
  purgeSoon(): void {
    this.purgedAt = undefined;
  }

  stop(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
  }

  flush(): Promise<void> {
    this.stop();
    this.batchMs = BATCH_MS;
    return this.inTurn(async () => {
      const { deviceId, marks, clock } = this;
      // Before the write: on a full disk, the purge is what makes room.
      if (this.isPurgeDue && clock) {
        await this.database.transaction((sql) => purge(sql, clock, this.retentionMs));
        this.isPurgeDue = false;
        this.purgedAt = clock.at;
      }
      if (!this.hasNews) return;
      const [tracks, aways] = [this.pending.take(), this.aways.splice(0)];
      const facts = { deviceId, marks: { ...marks }, clock: this.clock };
      this.hasNews = false;
      this.writing = tracks;
      try {
        await this.database.transaction(async (sql) => {
          await writeBatch(sql, deviceId, tracks);
          await writeAways(sql, aways);
          await writeFacts(sql, facts);
        });
        if (useStorageTrouble.getState().saveFailed) useStorageTrouble.setState({ saveFailed: false });
      } catch (error) {
        this.pending.putBack(tracks);
        this.aways.unshift(...aways);
        this.hasNews = true;
        throw error;
      } finally {
        this.writing = [];
      }
    });
  }

  summarize(series: SeriesId, period: Period, mostBuckets: number, deviceId?: string) {
    return this.read((view) => summarize(view, series, period, mostBuckets), deviceId);
  }

  momentAt(at: number, deviceId?: string) {
    return this.read((view) => momentAt(view, at), deviceId);
  }

  awayIn({ from, to }: Period) {
    return this.read(({ sql, now, retentionMs }) =>
      readAways(sql, { from: Math.max(from, now - retentionMs), to }, this.aways),
    );
  }

  async seriesOf(metric: MetricId, deviceId?: string) {
    return (await this.read(listSeries, deviceId)).filter((series) => series.metric === metric);
  }

  trails() {
    return this.read(lastTracks);
  }

  /** Everything of these kinds goes, whatever date a wrong clock gave it. */
  erase(kinds: readonly Kind[]): Promise<void> {
    const timeOf = (kind: Kind) => Math.max(Date.now(), (this.erasedBefore[kind] ?? 0) + 1);
    return this.eraseUntil(kinds, timeOf, () => Number.MAX_SAFE_INTEGER);
  }

  /** Notes `timeOf` as when each kind was erased, and deletes what it recorded before `limitOf`. */
  eraseUntil(kinds: readonly Kind[], timeOf: (kind: Kind) => number, limitOf: (kind: Kind) => number) {
    return this.inTurn(async () => {
      const limits = kinds.map((kind) => [kind, limitOf(kind)] as const);
      const erasedBefore = { ...this.erasedBefore };
      const measures = kinds.flatMap((kind) => MEASURE_OF_KIND[kind] ?? []);
      for (const kind of kinds) erasedBefore[kind] = timeOf(kind);
      for (const measure of measures) delete this.marks[measure];
      await this.database.transaction(async (sql) => {
        await eraseBefore(sql, limits);
        await writeFacts(sql, { erasedBefore, marks: this.marks });
      });
      this.erasedBefore = erasedBefore;
      for (const [kind, limit] of limits) this.pending.drop(kind, limit);
      this.aways = this.aways.filter(({ measure }) => !measures.includes(measure));
      this.options.onErase(kinds);
      this.options.onChange();
    });
  }

  read<Result>(work: (view: View) => Promise<Result>, device = this.deviceId): Promise<Result> {
    return this.inTurn(() => {
      const pending = device === this.deviceId ? this.pending.tracks : [];
      return work({ sql: this.database, device, now: Date.now(), retentionMs: this.retentionMs, pending });
    });
  }

  async change(work: (sql: Sql) => Promise<void>): Promise<void> {
    await this.inTurn(() => this.database.transaction(work));
    this.options.onChange();
  }

  get retentionMs(): number {
    return this.options.retentionDays() * DAY;
  }
}
