import type { GraphType } from '@/metrics/kinds';
import { isGap, type Point } from '@/metrics/reading';
import { LIVE_POINTS } from '@/metrics/time';

/** A sparkline is drawn in a box of this size and stretched to fit, so it needs no layout pass. */
export const SPARK_WIDTH = LIVE_POINTS * 10;
export const SPARK_HEIGHT = 200;
const STEP = SPARK_WIDTH / LIVE_POINTS;
/** Keeps the stroke inside the box. */
const INSET = 8;

interface SparkPaths {
  stroke: string;
  fill: string;
}

/** One slot for each sample, newest at the right. `ceiling` is the top of the scale, or the highest value. */
export function sparkPaths(points: readonly Point[], type: GraphType, ceiling?: number): SparkPaths {
  let top = ceiling ?? 0;
  for (const point of points) top = Math.max(top, point.value);
  const scale = top > 0 ? (SPARK_HEIGHT - 2 * INSET) / top : 0;

  // A young line is stretched over the whole width. Bars keep their size and fill in from the right.
  const step = type === 'bar' ? STEP : (SPARK_WIDTH - STEP) / Math.max(1, points.length - 1);

  let stroke = '';
  let fill = '';
  let run = '';
  let runStart = 0;
  for (let index = 0; index < points.length; index++) {
    const point = points[index]!;
    const x = Math.round(SPARK_WIDTH - STEP / 2 - (points.length - 1 - index) * step);
    const y = Math.round(SPARK_HEIGHT - INSET - point.value * scale);
    if (type === 'bar') {
      fill += `M${x - 3} ${SPARK_HEIGHT}V${y}h6V${SPARK_HEIGHT}`;
      continue;
    }
    if (!run) runStart = x;
    // A run starts with a segment of no length, which a round cap draws as a dot.
    run += run ? `L${x} ${y}` : `M${x} ${y}h0`;
    const next = points[index + 1];
    if (next && !isGap(point, next)) continue;
    stroke += run;
    if (type === 'area') fill += `${run}V${SPARK_HEIGHT}H${runStart}Z`;
    run = '';
  }
  return { stroke, fill };
}
