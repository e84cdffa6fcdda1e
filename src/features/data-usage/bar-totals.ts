import { HOUR } from '@/metrics/time';

import { bucketsOf, totalsOf, type Bucket, type Totals } from './buckets';
import { dayStart, type DayRange } from './calendar';
import type { UsageSummary } from './usage-store';

/** A day's 23 to 25 hours. One that was counted in another zone goes to the hour that it began in. */
export function hourBars({ hours, day }: UsageSummary): Totals[] {
  const start = dayStart(day);
  const slots = Array.from({ length: Math.ceil((dayStart(day + 1) - start) / HOUR) }, (): Bucket[] => []);
  for (const [at, bucket] of hours) slots[Math.floor((at - start) / HOUR)]?.push(bucket);
  return slots.map(totalsOf);
}

export function dayBars({ days }: UsageSummary, month: DayRange): { bars: Totals[]; totals: Totals } {
  const buckets = bucketsOf(days, month);
  return { bars: buckets.map((bucket) => totalsOf([bucket])), totals: totalsOf(buckets) };
}

/** The first day that holds anything. */
export function firstDay({ days, day }: UsageSummary): number {
  return Math.min(day, ...days.keys());
}
