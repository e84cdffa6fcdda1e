import { isGap } from '@/metrics/reading';

import { middleOf, stretchOf, type Line, type Mark } from './marks';
import { lengthOf, type TimeWindow } from './time-window';

interface Frame {
  view: TimeWindow;
  width: number;
  /** Where bars and areas stand. */
  zeroY: number;
  yOf(value: number): number;
}

interface LinePaths {
  /** From each mark's lowest value to its highest. */
  band: string;
  /** The area, or the bars. */
  fill: string;
  stroke: string;
  /** Marks with a gap on both sides. */
  dots: string;
}

const THINNEST_BAR = 2;
const round = (pixels: number) => Math.round(pixels * 10) / 10;

function runsOf(marks: readonly Mark[]): Mark[][] {
  const runs: Mark[][] = [];
  marks.forEach((mark, index) => {
    if (index === 0 || isGap(marks[index - 1]!, mark)) runs.push([mark]);
    else runs.at(-1)!.push(mark);
  });
  return runs;
}

/** Four paths however long the line is, since each SVG element is a native view on a phone. */
export function linePaths({ marks, type }: Pick<Line, 'marks' | 'type'>, frame: Frame): LinePaths {
  const { view, width, zeroY } = frame;
  const pixelsPerMs = width / lengthOf(view);
  const x = (mark: Mark) => round((middleOf(stretchOf(mark), view) - view.from) * pixelsPerMs);
  const y = (value: number) => round(frame.yOf(value));
  const through = (run: Mark[], key: 'value' | 'min' | 'max') =>
    run.map((mark) => `${x(mark)} ${y(mark[key])}`).join('L');
  const column = (mark: Mark, fromY: number, toY: number, thickness: number) =>
    `M${round(x(mark) - thickness / 2)} ${fromY}V${toY}h${round(thickness)}V${fromY}Z`;

  const paths = { band: '', fill: '', stroke: '', dots: '' };
  if (type === 'bar') {
    for (const mark of marks) {
      const thickness = Math.max(THINNEST_BAR, Math.min(width, mark.span * pixelsPerMs) * 0.7);
      // A true zero is a sliver, which tells it from a gap.
      const top = Math.abs(y(mark.value) - zeroY) < 1 ? zeroY - 1 : y(mark.value);
      paths.fill += column(mark, zeroY, top, thickness);
      if (mark.max > mark.min) paths.band += column(mark, top, y(mark.max), thickness);
    }
    return paths;
  }

  for (const run of runsOf(marks)) {
    const [first, last] = [run[0]!, run.at(-1)!];
    const hasSpread = run.some((mark) => mark.max > mark.min);
    if (x(last) - x(first) < THINNEST_BAR) {
      for (const mark of run) {
        paths.dots += `M${x(mark)} ${y(mark.value)}h0.01`;
        if (hasSpread) paths.band += column(mark, y(mark.min), y(mark.max), THINNEST_BAR);
      }
      continue;
    }
    const stroke = `M${through(run, 'value')}`;
    paths.stroke += stroke;
    if (type === 'area') paths.fill += `${stroke}V${zeroY}H${x(first)}Z`;
    if (hasSpread) paths.band += `M${through(run, 'max')}L${through([...run].reverse(), 'min')}Z`;
  }
  return paths;
}
