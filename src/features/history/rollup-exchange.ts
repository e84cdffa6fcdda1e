import * as v from 'valibot';
import { create } from 'zustand';

import { METRIC_IDS, METRICS } from '@/metrics/catalogue';
import { KIND_IDS, type Kind } from '@/metrics/kinds';
import { DAY, HOUR } from '@/metrics/time';

import type { ErasedBefore } from './facts';
import type { HistoryStore } from './history-store';
import { hourOf, readRollups, replaceRollups } from './rollup-table';
import { nameOf, readSeries, registerSeries } from './series-table';

/** Accessories belong to one device, and Apple's privacy rules forbid sending disk space. */
export const SHARED_KINDS: Kind[] = KIND_IDS.filter((kind) => kind !== 'btBattery' && kind !== 'diskUsed');
const SHARED_METRICS = METRIC_IDS.filter(
  (id) => METRICS[id].keep === 'history' && SHARED_KINDS.includes(METRICS[id].kind),
);

const whole = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
const amount = v.pipe(v.number(), v.minValue(0), v.maxValue(Number.MAX_SAFE_INTEGER));
const text = v.pipe(v.string(), v.maxLength(256));

const rollupSchema = v.pipe(
  v.object({
    hour: whole,
    at: whole,
    span: v.pipe(whole, v.maxValue(2 * HOUR)),
    min: amount,
    value: amount,
    max: amount,
    maxAt: whole,
    count: whole,
    covered: v.pipe(whole, v.minValue(1)),
  }),
  v.check(({ hour, at, maxAt, min, max }) => hourOf(at) === hour && hourOf(maxAt) === hour && min <= max),
);
const seriesSchema = v.object({
  metric: v.picklist(SHARED_METRICS),
  sourceId: text,
  label: v.optional(text),
  rollups: v.pipe(v.array(rollupSchema), v.maxLength(24)),
});

/** One series' rollups of one day, as plain JSON. */
export type SeriesDay = v.InferOutput<typeof seriesSchema>;

/** How sync reaches history. A `day` counts UTC days since 1970. Kinds that must stay here never pass. */
export interface RollupExchange {
  deviceId: string;
  /** The days that this device recorded on, oldest first, each with the time of its last sample. */
  ownDays(): Promise<{ day: number; updatedAt: number }[]>;
  exportDay(day: number): Promise<SeriesDay[]>;
  /** Takes what another device's `exportDay` gave. A series that is not valid is left out alone. */
  importDay(deviceId: string, exported: unknown): Promise<void>;
  /** The other devices that have history here. */
  devices(): Promise<string[]>;
  erasedBefore(): ErasedBefore;
  /** Erases each kind up to its time, unless it has been already. */
  applyErasedBefore(times: ErasedBefore): Promise<void>;
}

/** Null until the database is open. */
export const useRollupExchange = create<{ exchange: RollupExchange | null }>(() => ({ exchange: null }));

export function createRollupExchange(store: HistoryStore): RollupExchange {
  return {
    deviceId: store.deviceId,

    async ownDays() {
      await store.flush();
      return store.read(({ sql, device, now, retentionMs }) =>
        sql.all(
          `SELECT hour / 24 AS day, max(hour * ${HOUR} + last_ms) AS updatedAt FROM rollups
           WHERE hour BETWEEN ? AND ? AND +series IN
             (SELECT id FROM series WHERE device = ? AND metric IN (SELECT value FROM json_each(?)))
           GROUP BY day ORDER BY day`,
          [hourOf(now - retentionMs), hourOf(now), device, JSON.stringify(SHARED_METRICS)],
        ),
      );
    },

    exportDay: (day) =>
      store.read(async ({ sql, device }) => {
        const shared = (await readSeries(sql, device)).filter(({ metric }) =>
          SHARED_METRICS.includes(metric),
        );
        const ids = shared.map(({ id }) => id);
        const all = await readRollups(sql, { from: day * DAY, to: (day + 1) * DAY - 1 }, ids);
        return shared.flatMap((one) => {
          const rollups = all
            .filter(({ series }) => series === one.id)
            .map(({ series: _, ...rollup }) => rollup);
          return rollups.length > 0 ? [{ ...nameOf(one), rollups }] : [];
        });
      }),

    async importDay(deviceId, exported) {
      if (deviceId === store.deviceId || !Array.isArray(exported)) return;
      await store.change(async (sql) => {
        const oldestHour = hourOf(Date.now() - store.retentionMs);
        const days = exported.flatMap((entry) => {
          const { success, output } = v.safeParse(seriesSchema, entry);
          if (!success) return [];
          const erasedAt = store.erasedAt(output);
          const rollups = output.rollups.filter(
            ({ hour, at, span }) => hour >= oldestHour && at - span >= erasedAt,
          );
          return rollups.length > 0 ? [{ ...output, rollups }] : [];
        });
        const numberOf = await registerSeries(sql, deviceId, days);
        const rows = days.flatMap((day) => {
          const series = numberOf(day);
          return series === undefined ? [] : day.rollups.map((rollup) => ({ ...rollup, series }));
        });
        await replaceRollups(sql, rows);
      });
    },

    devices: () =>
      store.read(async ({ sql, device }) => {
        const rows = await sql.all<{ device: string }>(
          'SELECT DISTINCT device FROM series WHERE device <> ?',
          [device],
        );
        return rows.map((row) => row.device);
      }),

    erasedBefore: () =>
      Object.fromEntries(
        Object.entries(store.erasedBefore).filter(([kind]) => SHARED_KINDS.includes(kind as Kind)),
      ),

    async applyErasedBefore(times) {
      const timeOf = (kind: Kind) => times[kind] ?? 0;
      const later = SHARED_KINDS.filter((kind) => timeOf(kind) > (store.erasedBefore[kind] ?? 0));
      if (later.length > 0) await store.eraseUntil(later, timeOf, timeOf);
    },
  };
}
