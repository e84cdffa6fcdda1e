import type { Database } from '@/features/database/database';
import type { Plan } from '@/features/preferences/definitions';
import { getPreferences, usePreferences } from '@/features/preferences/preferences';
import { sampler, type Sampler } from '@/features/sampling/sampler';
import { systemUsage, type SystemUsage } from '@/features/sources/system-usage';
import { createQueue } from '@/metrics/queue';
import type { Absence } from '@/metrics/reading';
import { absenceOf, type Snapshot } from '@/metrics/snapshot';
import { MINUTE, SECOND } from '@/metrics/time';

import { countReading, type NetworkReading } from './count-reading';
import type { Ledger } from './ledger';
import { eraseLedger, readLedger, saveLedger } from './ledger-storage';
import { countParked, parkedReading } from './parked-reading';
import { carrierFigure } from './plan-status';
import { applySystemTotals } from './system-totals';
import { summarize, useUsage } from './usage-store';

/** In front, the counters are fetched when the graphs have not brought them for this long. */
const POLL_MS = 5 * SECOND;
/** What a crash leaves unsaved is still in the counters, and the next launch counts it. */
const POLLS_A_SAVE = 4;

/** Feeds readings to the ledger, publishes its totals and saves it. */
export class UsageCounter {
  private database?: Database;
  private ledger?: Ledger;
  /** The launch's first reading, which can come before the database does. */
  private early?: NetworkReading;
  private last?: NetworkReading;
  private absence: Absence = 'waiting';
  private isInFront = false;
  /** Whether the app has been in front ever since the last reading. */
  private wasOpen = false;
  private isFresh = false;
  private timer?: ReturnType<typeof setInterval>;
  private readonly inTurn = createQueue();

  constructor(
    private readonly source: Pick<Sampler, 'onTick' | 'fetch'>,
    private readonly system: SystemUsage | null,
  ) {}

  /** Returns a function that stops listening. */
  listen(): () => void {
    const stopTicks = this.source.onTick(({ snapshot, at }) => {
      if (snapshot.network || snapshot.missing?.network) this.take(snapshot, at);
    });
    const stopPreferences = usePreferences.subscribe(({ countUsage, plan }, before) => {
      if (countUsage === before.countUsage && plan === before.plan) return;
      this.publish();
      void this.flush();
    });
    return () => [stopTicks, stopPreferences].forEach((stop) => stop());
  }

  async attach(database: Database): Promise<void> {
    const ledger = await database.transaction(readLedger);
    await countParked(ledger);
    if (this.early && ledger.revision === 0) countReading(ledger, this.early, false);
    this.early = undefined;
    this.database = database;
    this.ledger = ledger;
    this.wasOpen = false;
    this.publish();
    if (this.isInFront) void this.flush();
  }

  async detach(): Promise<void> {
    clearInterval(this.timer);
    await this.inTurn(async () => (this.database = this.ledger = undefined));
  }

  resume(): void {
    if (this.isInFront) return;
    this.isInFront = true;
    let polls = 0;
    this.repeat(POLL_MS, async () => {
      if (!this.isFresh) await this.read();
      this.isFresh = false;
      if (++polls % POLLS_A_SAVE === 0) await this.save();
    });
    void this.flush();
  }

  /** `keepsRunning`: timers go on out of sight, as in a hidden browser tab. */
  pause(keepsRunning: boolean): void {
    this.isInFront = false;
    clearInterval(this.timer);
    if (this.ledger && this.last) void parkedReading.park(this.last);
    if (keepsRunning) this.repeat(MINUTE, () => this.flush());
  }

  /** Reads the counters now and saves. */
  async flush(): Promise<void> {
    if (!this.ledger) return;
    if ((await this.read()) && (await this.system?.hasAccess())) {
      await this.inTurn(async () => {
        if (this.ledger && this.system)
          await applySystemTotals(this.ledger, this.system, getPreferences().plan);
      });
      this.publish();
    }
    await this.save();
  }

  /** Sets what the carrier says the plan's cycle has used so far, or with no bytes goes back to counting. */
  async setFigure(plan: Plan, bytes: number | undefined): Promise<void> {
    await this.read();
    await this.withStorage(async (database, ledger) => {
      const before = ledger.state.figure;
      ledger.state.figure = bytes === undefined ? undefined : carrierFigure(ledger, plan, bytes, Date.now());
      try {
        this.ledger = await saveLedger(database, ledger);
      } catch (error) {
        ledger.state.figure = before;
        throw error;
      }
      if (this.ledger !== ledger) throw new Error('Data usage was written by another instance.');
    });
    this.publish();
  }

  async erase(): Promise<void> {
    await this.withStorage(async (database) => {
      this.ledger = await eraseLedger(database, Date.now());
      await parkedReading.clear();
    });
    await this.flush();
    this.publish();
  }

  private repeat(interval: number, work: () => Promise<void>): void {
    clearInterval(this.timer);
    this.timer = setInterval(work, interval);
  }

  private withStorage(work: (database: Database, ledger: Ledger) => Promise<void>): Promise<unknown> {
    return this.inTurn(async () => {
      if (!this.database || !this.ledger) throw new Error('The database is not open.');
      await work(this.database, this.ledger);
    });
  }

  private async read(): Promise<boolean> {
    if (!getPreferences().countUsage) return false;
    const snapshot = await this.source.fetch('network');
    this.take(snapshot, Date.now());
    return snapshot.network !== undefined;
  }

  private take(snapshot: Snapshot, at: number): void {
    if (!getPreferences().countUsage) return;
    const { clock, network } = snapshot;
    this.last = clock && network && { at, clock, network };
    if (!this.last) this.absence = absenceOf(snapshot, 'network');
    else if (!this.ledger) this.early ??= this.last;
    else if (countReading(this.ledger, this.last, this.wasOpen)) void this.save();
    this.wasOpen = this.isInFront && network !== undefined;
    this.isFresh = true;
    this.publish();
  }

  private async save(): Promise<void> {
    if (!this.ledger) return;
    try {
      await this.withStorage(async (database, ledger) => {
        if (!getPreferences().countUsage) {
          if (!ledger.state.baseline) return;
          // Without the old counters, what moves while counting is off is never added.
          ledger.state.baseline = undefined;
        }
        this.ledger = await saveLedger(database, ledger);
        if (this.ledger !== ledger) this.wasOpen = false;
      });
      if (useUsage.getState().saveFailed) useUsage.setState({ saveFailed: false });
    } catch {
      useUsage.setState({ saveFailed: this.ledger !== undefined });
    }
  }

  private publish(): void {
    const { countUsage, plan } = getPreferences();
    const ledger = this.ledger?.state.since === undefined ? undefined : this.ledger;
    const summary = countUsage ? (ledger ? summarize(ledger, plan, Date.now()) : this.absence) : 'off';
    useUsage.setState({ summary });
  }
}

export const usageCounter = new UsageCounter(sampler, systemUsage);
