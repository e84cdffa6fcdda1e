import { DAY, HOUR, MINUTE } from '@/metrics/time';

/** Days are numbered by their local date, from 1 January 1970, so a stored day means the same in any zone. */
export interface DayRange {
  first: number;
  /** The day after the last. */
  end: number;
}

const localClock = (at: number) => at - new Date(at).getTimezoneOffset() * MINUTE;

export function dayOf(at: number): number {
  return Math.floor(localClock(at) / DAY);
}

export function dayStart(day: number): number {
  return new Date(1970, 0, 1 + day).getTime();
}

export function hourStart(at: number): number {
  const local = localClock(at);
  return at - (local - Math.floor(local / HOUR) * HOUR);
}

/** The `date`th of the month that lies `shift` months from `day`'s, or that month's last day if it is shorter. */
function dateInMonth(day: number, shift: number, date: number): number {
  const known = new Date(day * DAY);
  const [year, month] = [known.getUTCFullYear(), known.getUTCMonth() + shift];
  return Math.min(Date.UTC(year, month, date), Date.UTC(year, month + 1, 0)) / DAY;
}

export function monthOf(day: number, shift = 0): DayRange {
  return { first: dateInMonth(day, shift, 1), end: dateInMonth(day, shift + 1, 1) };
}

export function cycleOf(day: number, cycleDay: number): DayRange {
  const shift = day < dateInMonth(day, 0, cycleDay) ? -1 : 0;
  return { first: dateInMonth(day, shift, cycleDay), end: dateInMonth(day, shift + 1, cycleDay) };
}
