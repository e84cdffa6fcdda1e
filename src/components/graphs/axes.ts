import { range, tickStep } from 'd3-array';
import {
  timeDay,
  timeHour,
  timeMinute,
  timeMonday,
  timeSecond,
  type CountableTimeInterval,
  type TimeInterval,
} from 'd3-time';

import { formatNumber, formatTime, unitText, type TimeStyle } from '@/locales/format';
import { DAY, HOUR, MINUTE, SECOND } from '@/metrics/time';
import { scaleFor, type NumberUnit, type UnitChoices } from '@/metrics/units';

import { lengthOf, type TimeWindow } from './time-window';

export interface Tick {
  /** How far along the axis: down from its top, or right from its start, from 0 to 1. */
  share: number;
  label: string;
}

export interface ValueAxis {
  ticks: Tick[];
  /** The share of the zero line. */
  zero: number;
  /** The second of two lines is mirrored under the zero line. */
  shareOf(value: number, line: number): number;
}

/** An idle rate would otherwise blow a few bytes up to the full height. */
const LOWEST_TOP = 1000;

/** Starts at zero and steps by numbers that are round in the unit shown. `highs` has one entry a line. */
export function valueAxis(highs: readonly number[], unit: NumberUnit, choices: UnitChoices): ValueAxis {
  const [first = 0, second] = highs;
  const floor = unit === 'percent' ? 100 : unit === 'celsius' ? 60 : LOWEST_TOP;
  const highest = Math.max(first, second ?? 0, floor);
  const { factor, offset, symbol } = scaleFor(highest, unit, choices);
  const shown = (value: number) => value * factor + offset;

  const above = shown(highest === second ? first : highest);
  const below = second === undefined ? 0 : shown(second);
  const step = unit === 'percent' ? 25 : tickStep(0, above + below, 3);
  const stepsUp = Math.max(1, Math.ceil(above / step));
  const stepsDown = second === undefined ? 0 : Math.max(1, Math.ceil(below / step));
  const steps = stepsUp + stepsDown;

  return {
    zero: stepsUp / steps,
    shareOf: (value, line) => (stepsUp - ((line === 0 ? 1 : -1) * shown(value)) / step) / steps,
    ticks: range(steps + 1).map((index) => {
      const value = Math.abs(stepsUp - index) * step;
      return { share: index / steps, label: formatNumber(value, 2) + (value ? unitText(symbol) : '') };
    }),
  };
}

type TimeStep = [length: number, interval: TimeInterval, style: TimeStyle];

const stepsOf = (
  size: number,
  interval: CountableTimeInterval,
  style: TimeStyle,
  counts: number[],
): TimeStep[] => counts.map((count) => [size * count, interval.every(count)!, style]);

const TIME_STEPS: TimeStep[] = [
  ...stepsOf(SECOND, timeSecond, 'seconds', [1, 2, 5, 10, 15, 20, 30]),
  ...stepsOf(MINUTE, timeMinute, 'minutes', [1, 2, 5, 10, 15, 20, 30]),
  ...stepsOf(HOUR, timeHour, 'minutes', [1, 2, 3, 6, 8, 12]),
  [DAY, timeDay, 'day'],
  // Counted from a fixed day: `every` starts again each month, and would crowd the 31st and the 1st.
  [2 * DAY, timeDay.filter((day) => timeDay.count(new Date(0), day) % 2 === 0), 'day'],
  ...stepsOf(7 * DAY, timeMonday, 'day', [1, 2]),
];

/** The width that a label of each style needs, with the space to its neighbour. */
const LABEL_ROOM: Partial<Record<TimeStyle, number>> = { seconds: 72, minutes: 58, day: 46 };

/** Round local times, as many as fit in `width`. Midnight is named by its date. */
export function timeTicks(view: TimeWindow, width: number): Tick[] {
  const length = lengthOf(view);
  const [, interval, style] =
    TIME_STEPS.find(([step, , named]) => (step / length) * width >= LABEL_ROOM[named]!) ?? TIME_STEPS.at(-1)!;
  return interval
    .range(new Date(view.from), new Date(view.to))
    .map(Number)
    .map((at) => ({
      share: (at - view.from) / length,
      label: formatTime(at, Number(timeDay(new Date(at))) === at ? 'day' : style),
    }));
}
