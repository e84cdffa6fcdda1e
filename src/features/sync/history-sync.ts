import type { RollupExchange, SeriesDay } from '@/features/history/rollup-exchange';
import { KIND_IDS } from '@/metrics/kinds';
import { DAY, HOUR } from '@/metrics/time';

import { packDay, unpackDay, withoutErased } from './day-packing';
import type { HeldRecords, SyncRecord } from './sync-store';

/** Of iCloud's 1 MB and 1,024 keys. The rest is kept free for settings. */
const ROOM = { bytes: 900_000, keys: 900 };
const KEPT_DAYS = 30;
const DAY_KEY = /^day\/([A-Za-z]+-[\w-]+)\/(\d{1,6})$/;

interface HeldDay extends SyncRecord {
  device: string;
  day: number;
}

interface HistoryChanges {
  writes: SyncRecord[];
  removals: string[];
  /** Some of this device's days have no room. */
  isFull: boolean;
}

const sizeOf = ({ key, body }: SyncRecord) => key.length + body.length;

function daysIn(held: HeldRecords): HeldDay[] {
  return [...held.values()].flatMap((record) => {
    const [, device, day] = DAY_KEY.exec(record.key) ?? [];
    return device ? { ...record, device, day: Number(day) } : [];
  });
}

/** Trades one record for each device and UTC day, and one for each kind whose history was deleted. */
export class HistorySync {
  private readonly device: string;
  /** What each day held, and what was erased, when it was last read. */
  private readonly seen = new Map<string, string>();
  private hasExpired = false;
  private isFull = false;

  constructor(
    private readonly exchange: RollupExchange,
    model: string,
  ) {
    this.device = `${model}-${exchange.deviceId}`;
  }

  /** Imports what is new, and returns what the store lacks. This device's days go only `withOwnDays`. */
  async merge(held: HeldRecords, withOwnDays: boolean): Promise<HistoryChanges> {
    const erasures = await this.mergeErasures(held);
    const before = daysIn(held);
    let days = await this.read(this.withoutExpired(before));
    if (withOwnDays) days = this.fit(await this.withOwn(days));

    const keys = new Set(days.map(({ key }) => key));
    const isNews = ({ key, body, updatedAt }: HeldDay) =>
      held.get(key)?.updatedAt !== updatedAt || held.get(key)?.body !== body;
    return {
      writes: [
        ...erasures,
        ...days.filter(isNews).map(({ key, updatedAt, body }) => ({ key, updatedAt, body })),
      ],
      removals: before.map(({ key }) => key).filter((key) => !keys.has(key)),
      isFull: this.isFull,
    };
  }

  private async mergeErasures(held: HeldRecords): Promise<SyncRecord[]> {
    const heldTime = (kind: string) => held.get(`erased/${kind}`)?.updatedAt ?? 0;
    // A time from a clock that is far ahead would erase what has yet to be recorded.
    const isPlausible = (time: number) => time <= Date.now() + HOUR;
    const times = KIND_IDS.map((kind) => [kind, heldTime(kind)] as const).filter(([, time]) =>
      isPlausible(time),
    );
    await this.exchange.applyErasedBefore(Object.fromEntries(times));
    return Object.entries(this.exchange.erasedBefore())
      .filter(([kind, time]) => time > heldTime(kind) && isPlausible(time))
      .map(([kind, updatedAt]) => ({ key: `erased/${kind}`, updatedAt, body: 'null' }));
  }

  /** Once a launch, so that a device with a wrong clock does not keep removing what the others put back. */
  private withoutExpired(days: HeldDay[]): HeldDay[] {
    if (this.hasExpired) return days;
    this.hasExpired = true;
    return days.filter(({ day }) => day >= Math.floor(Date.now() / DAY) - KEPT_DAYS);
  }

  /** Imports other devices' changed days. Returns all days, less whatever was erased since they were written. */
  private async read(days: HeldDay[]): Promise<HeldDay[]> {
    const erased = this.exchange.erasedBefore();
    const markOf = ({ updatedAt, body }: HeldDay) => `${updatedAt} ${body.length} ${JSON.stringify(erased)}`;
    const news = new Map<string, SeriesDay[]>();
    const kept = days.flatMap((held) => {
      if (this.seen.get(held.key) === markOf(held)) return held;
      const series = withoutErased(unpackDay(held.day, held.body), erased);
      if (held.device !== this.device) news.set(held.device, [...(news.get(held.device) ?? []), ...series]);
      return series.length > 0 ? { ...held, body: packDay(series) } : [];
    });
    for (const [device, series] of news) await this.exchange.importDay(device, series);
    for (const held of kept) this.seen.set(held.key, markOf(held));
    return kept;
  }

  private async withOwn(days: HeldDay[]): Promise<HeldDay[]> {
    const { device, exchange } = this;
    const byKey = new Map(days.map((held) => [held.key, held]));
    const erased = exchange.erasedBefore();
    for (const { day, updatedAt } of await exchange.ownDays()) {
      const key = `day/${device}/${day}`;
      if (updatedAt <= (byKey.get(key)?.updatedAt ?? 0)) continue;
      const series = withoutErased(await exchange.exportDay(day), erased);
      if (series.length > 0) byKey.set(key, { key, updatedAt, body: packDay(series), device, day });
    }
    return [...byKey.values()];
  }

  /** When room runs out, this device's oldest days give way. */
  private fit(days: HeldDay[]): HeldDay[] {
    const others = days.filter(({ device }) => device !== this.device);
    const own = days.filter(({ device }) => device === this.device).sort((a, b) => b.day - a.day);
    let bytes = others.reduce((total, held) => total + sizeOf(held), 0);
    const fitting = own.filter(
      (held, index) => (bytes += sizeOf(held)) <= ROOM.bytes && others.length + index < ROOM.keys,
    );
    this.isFull = fitting.length < own.length;
    return [...others, ...fitting];
  }
}
