import type { Period } from '@/features/history/history';
import { formatTime, type TimeStyle } from '@/locales/format';
import { i18n } from '@/locales/i18n';
import { HOUR, MINUTE, RANGE_LENGTH, type Range } from '@/metrics/time';

/** The long ranges are whole stored hours, the current one included, so that their statistics are exact. */
export function periodOf(range: Exclude<Range, 'live'>, now: number): Period {
  const end = range === '1h' ? now : hourAround(now).to;
  return { from: end - RANGE_LENGTH[range], to: now };
}

/** The stored hour that holds a time. */
export function hourAround(at: number): Period {
  const from = Math.floor(at / HOUR) * HOUR;
  return { from, to: from + HOUR };
}

const isSameDay = (one: number, other: number) =>
  new Date(one).toDateString() === new Date(other).toDateString();

/** A time, with its date unless it is today's. */
export function timeText(at: number, style: TimeStyle = 'seconds'): string {
  return formatTime(at, isSameDay(at, Date.now()) ? style : 'dayAndTime');
}

/** Anything up to a minute long is named by its end, as a sample is. */
export function periodText({ from, to }: Period): string {
  if (to - from <= MINUTE) return timeText(to);
  const end = formatTime(to, isSameDay(from, to - 1) ? 'minutes' : 'dayAndTime');
  return i18n.t('detail.between', { from: timeText(from, 'minutes'), to: end });
}
