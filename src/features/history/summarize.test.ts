import fc from 'fast-check';

import { isGap } from '@/metrics/reading';

import { summarizePoints } from './summarize';

const each = (values) => values.map((value, index) => ({ at: (index + 1) * 1000, span: 1000, value }));
const whole = (points, most = 100) => summarizePoints(points, { from: 0, to: points.at(-1).at }, most);

test('weighs by time, and only the time within the period', () => {
  const points = [
    { at: 30_000, span: 30_000, value: 10 },
    { at: 31_000, span: 1000, value: 100 },
  ];
  expect(whole(points).stats.avg).toBeCloseTo(400 / 31);
  const { stats } = summarizePoints(points, { from: 29_000, to: 31_000 }, 10);
  expect(stats).toEqual({ min: 10, avg: 55, max: 100, covered: 2000 });
});

test('has no statistics for nothing, and no peaks on a level line', () => {
  expect(summarizePoints([], { from: 0, to: 1 }, 10)).toEqual({ buckets: [], stats: null, peaks: [] });
  expect(whole(each(Array(500).fill(33.33))).peaks).toEqual([]);
});

test('a long ragged rise is one peak, with its length', () => {
  const quiet = Array(50).fill(5);
  const { peaks } = whole(each([...quiet, 30, 80, 90, 85, 88, 30, ...quiet, 60, ...quiet]));
  expect(peaks).toEqual([
    { at: 53_000, value: 90, lasted: 4000 },
    { at: 107_000, value: 60, lasted: 1000 },
  ]);
});

test('a gap stays a gap, and ends a peak', () => {
  const points = each([...Array(200).fill(1), ...Array(400).fill(9)]).filter(
    ({ at }) => at <= 300_000 || at > 500_000,
  );
  const { buckets, peaks } = whole(points, 50);
  expect(buckets.filter((bucket, index) => index > 0 && isGap(buckets[index - 1], bucket))).toHaveLength(1);
  expect(peaks.map((peak) => peak.lasted)).toEqual([100_000, 100_000]);
});

test('statistics are exact however few buckets there are', () => {
  const step = fc.record({
    gap: fc.nat(9000),
    span: fc.integer({ min: 400, max: 30_000 }),
    value: fc.nat(1e9),
  });
  fc.assert(
    fc.property(
      fc.array(step, { minLength: 1, size: 'medium' }),
      fc.integer({ min: 1, max: 40 }),
      (steps, most) => {
        let at = 0;
        const points = steps.map(({ gap, span, value }) => ({ at: (at += gap + span), span, value }));
        const values = points.map((point) => point.value);
        const covered = points.reduce((sum, point) => sum + point.span, 0);
        const { stats, buckets } = whole(points, most);
        expect(buckets.length).toBeLessThanOrEqual(most);
        expect(stats).toMatchObject({ min: Math.min(...values), max: Math.max(...values), covered });
        expect(stats.avg).toBeCloseTo(points.reduce((sum, p) => sum + p.value * p.span, 0) / covered, 3);
      },
    ),
  );
});
