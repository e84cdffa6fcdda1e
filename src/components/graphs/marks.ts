import { least } from 'd3-array';

import type { Tones } from '@/constants/theme';
import type { GraphType } from '@/metrics/kinds';
import { isGap, type Point } from '@/metrics/reading';

import type { TimeWindow } from './time-window';

/** A sample, or the average of several with their extremes. */
export interface Mark extends Point {
  min: number;
  max: number;
  maxAt: number;
}

export interface Line {
  /** Oldest first. */
  marks: readonly Mark[];
  type: GraphType;
  tones: Tones;
  /** Written on the plot, where there are two lines to tell apart. */
  name?: string;
}

/** Unrecorded time, and what is known of it. */
export interface Gap extends TimeWindow {
  note?: string;
}

/** Where the cursor can rest: on a mark, or in a gap. */
export interface Stop extends Gap {
  mark?: Mark;
}

export const stretchOf = ({ at, span }: Point): TimeWindow => ({ from: at - span, to: at });

export const overlapOf = (one: TimeWindow, other: TimeWindow): number =>
  Math.min(one.to, other.to) - Math.max(one.from, other.from);

/** The middle of a stretch, or of its visible part when the window cuts it. */
export function middleOf(stretch: TimeWindow, view: TimeWindow): number {
  if (overlapOf(stretch, view) <= 0) return (stretch.from + stretch.to) / 2;
  return (Math.max(stretch.from, view.from) + Math.min(stretch.to, view.to)) / 2;
}

/** The parts of a period that no line recorded. A sample that is not due yet leaves no gap at the end. */
export function findGaps(lines: readonly Pick<Line, 'marks'>[], period: TimeWindow, dueMs: number): Gap[] {
  const marks = lines.flatMap((line) => line.marks).sort((a, b) => a.at - a.span - (b.at - b.span));
  const gaps: Gap[] = [];
  let last = { at: period.from, span: Infinity };
  for (const mark of marks) {
    if (isGap(last, mark)) gaps.push({ from: last.at, to: mark.at - mark.span });
    if (mark.at > last.at) last = mark;
  }
  if (marks.length > 0 && period.to - last.at > dueMs) gaps.push({ from: last.at, to: period.to });
  return gaps;
}

/** Oldest first. The finest line sets the steps. */
export function stopsOf(lines: readonly Pick<Line, 'marks'>[], gaps: readonly Gap[]): Stop[] {
  const marks = least(lines, (line) => -line.marks.length)?.marks ?? [];
  return [...marks.map((mark) => ({ ...stretchOf(mark), mark })), ...gaps].sort((a, b) => a.to - b.to);
}

// A stretch holds its end but not its start, as a sample does.
const distance = ({ from, to }: TimeWindow, at: number) => Math.max(from + 1 - at, at - to, 0);

/** The stop at a time. A mark within `reach` wins over a gap, so that a lone dot is easy to hit. */
export function stopAt(stops: readonly Stop[], at: number, reach = 0): Stop | undefined {
  return least(stops, (stop) => distance(stop, at) + (stop.mark ? 0 : reach));
}

/** The mark of a line that shares the most time with a stop. */
export function markAt(marks: readonly Mark[], stop: Stop): Mark | undefined {
  const best = stop.mark && least(marks, (mark) => -overlapOf(stretchOf(mark), stop));
  return best && overlapOf(stretchOf(best), stop) > 0 ? best : undefined;
}
