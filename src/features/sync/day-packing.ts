import * as v from 'valibot';

import type { ErasedBefore } from '@/features/history/facts';
import type { SeriesDay } from '@/features/history/rollup-exchange';
import { METRIC_IDS, METRICS } from '@/metrics/catalogue';
import { HOUR } from '@/metrics/time';

const number = v.number();
/** Hour of the day, last sample, span, time of the maximum, count, time covered, minimum, average, maximum. */
const rowSchema = v.tuple([number, number, number, number, number, number, number, number, number]);
const seriesSchema = v.tuple([
  v.picklist(METRIC_IDS),
  v.string(),
  v.nullable(v.string()),
  v.array(rowSchema),
]);
const daySchema = v.pipe(v.string(), v.parseJson(), v.array(v.fallback(v.nullable(seriesSchema), null)));

/** More digits than any screen shows. */
const shorten = (value: number) => Number(value.toPrecision(6));

/** A day's rollups as rows of numbers, with times counted from their hour: a third of their plain size. */
export function packDay(series: readonly SeriesDay[]): string {
  const packed = series.map(({ metric, sourceId, label, rollups }) => {
    const rows = rollups.map(({ hour, at, span, maxAt, count, covered, min, value, max }) => {
      const start = hour * HOUR;
      return [hour % 24, at - start, span, maxAt - start, count, covered, ...[min, value, max].map(shorten)];
    });
    return [metric, sourceId, label ?? null, rows];
  });
  return JSON.stringify(packed);
}

/** Only the shape is checked here. History checks the numbers as it imports them. */
export function unpackDay(day: number, body: string): SeriesDay[] {
  const parsed = v.safeParse(daySchema, body);
  return (parsed.success ? parsed.output : []).flatMap((series) => {
    if (!series) return [];
    const [metric, sourceId, label, rows] = series;
    const rollups = rows.map(([hourOfDay, last, span, peak, count, covered, min, value, max]) => {
      const hour = day * 24 + hourOfDay;
      return {
        hour,
        at: hour * HOUR + last,
        span,
        maxAt: hour * HOUR + peak,
        count,
        covered,
        min,
        value,
        max,
      };
    });
    return { metric, sourceId, label: label ?? undefined, rollups };
  });
}

export function withoutErased(series: readonly SeriesDay[], erased: ErasedBefore): SeriesDay[] {
  return series.flatMap((one) => {
    const erasedAt = erased[METRICS[one.metric].kind] ?? 0;
    const rollups = one.rollups.filter(({ at, span }) => at - span >= erasedAt);
    return rollups.length > 0 ? { ...one, rollups } : [];
  });
}
