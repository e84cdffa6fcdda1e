import type { SeriesDay } from '@/features/history/rollup-exchange';
import { HOUR } from '@/metrics/time';

/** What an iPhone records with the app open around the clock. */
export function busiestDay(day: number): SeriesDay[] {
  return (['cpu', 'ram', 'swap', 'pressure', 'netDown', 'netUp', 'battery'] as const).map((metric) => ({
    metric,
    sourceId: '',
    rollups: Array.from({ length: 24 }, (_, index) => {
      const hour = day * 24 + index;
      const scale = metric.startsWith('net') ? 1e6 : 1;
      const [at, maxAt] = [hour * HOUR + 3_599_123, hour * HOUR + 1_234_567];
      const values = { min: 12.3456 * scale, value: 45.6789 * scale, max: 98.7654 * scale };
      return { hour, at, span: 3_599_987, maxAt, count: 3600, covered: 3_599_987, ...values };
    }),
  }));
}
