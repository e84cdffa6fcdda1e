import type { ParseKeys } from 'i18next';

import { METRICS, type MetricId, type Unit } from '@/metrics/catalogue';
import { pressureBand } from '@/metrics/pressure';
import { hasValue, type Reading } from '@/metrics/reading';
import { CHARGE_STATES, THERMAL_STATES } from '@/metrics/snapshot';
import { DAY, HOUR, MINUTE, SECOND } from '@/metrics/time';
import { scaleFor, type UnitChoices, type UnitSymbol } from '@/metrics/units';

import { i18n } from './i18n';

/** A reading in words. `unit` carries its own leading space, so `number + unit` is the whole text. */
export interface Shown {
  number: string;
  unit: string;
}

/** Formatters and symbols are looked up on every tick, and cost more to make than to use. */
function remembered<Key, Value>(make: (key: Key) => Value): (key: Key) => Value {
  const made = new Map<Key, Value>();
  return (key) => made.get(key) ?? made.set(key, make(key)).get(key)!;
}

const numberFormat = remembered(
  (digits: number) => new Intl.NumberFormat([], { maximumFractionDigits: digits }),
);
// Fan speeds read better, and take less room, without a thousands separator.
const plainFormat = remembered(
  () => new Intl.NumberFormat([], { maximumFractionDigits: 0, useGrouping: false }),
);
const templateOf = remembered((key: ParseKeys) => String(i18n.t(key, { skipInterpolation: true })));

/** `i18n.t` for text that is made on every tick, at a fraction of the cost. It knows no plurals. */
export function phrase(key: ParseKeys, values?: Record<string, string>): string {
  const template = templateOf(key);
  return values ? i18n.services.interpolator.interpolate(template, values, i18n.language, {}) : template;
}

export const unitText = (symbol: UnitSymbol): string => phrase(`metrics.units.${symbol}`);

export function formatNumber(value: number, digits = 0): string {
  return numberFormat(digits).format(value);
}

const STATES = { thermalState: THERMAL_STATES, chargeState: CHARGE_STATES, flag: ['off', 'on'] } as const;

export function showReading(reading: Reading, unit: Unit, choices: UnitChoices): Shown {
  if (!hasValue(reading)) return { number: phrase('common.noValue'), unit: '' };
  if (unit === 'thermalState' || unit === 'chargeState' || unit === 'flag') {
    const state = STATES[unit][Math.round(reading)];
    return { number: phrase(state ? `metrics.states.${state}` : 'common.unknown'), unit: '' };
  }
  const { factor, offset, digits, symbol } = scaleFor(reading, unit, choices);
  const format = unit === 'rpm' ? plainFormat(unit) : numberFormat(digits);
  return { number: format.format(reading * factor + offset), unit: unitText(symbol) };
}

export function formatReading(reading: Reading, unit: Unit, choices: UnitChoices): string {
  const shown = showReading(reading, unit, choices);
  return shown.number + shown.unit;
}

export function valueText(metric: MetricId, reading: Reading, choices: UnitChoices): string {
  return formatReading(reading, METRICS[metric].unit, choices);
}

export function pressureText(percent: number): string {
  return phrase(`metrics.pressure.${pressureBand(percent)}`);
}

const TIME_STYLES = {
  seconds: { hour: 'numeric', minute: '2-digit', second: '2-digit' },
  minutes: { hour: 'numeric', minute: '2-digit' },
  hour: { hour: 'numeric' },
  day: { month: 'short', day: 'numeric' },
  dayAndTime: { month: 'short', day: 'numeric', hour: 'numeric', minute: '2-digit' },
  date: { year: 'numeric', month: 'short', day: 'numeric' },
  month: { year: 'numeric', month: 'long' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;
export type TimeStyle = keyof typeof TIME_STYLES;

// A formatter keeps the zone that it was made in, so there is one set for each offset.
const timeFormats = remembered((_zoneOffset: number) =>
  remembered((style: TimeStyle) => new Intl.DateTimeFormat([], TIME_STYLES[style])),
);

export function formatTime(at: number, style: TimeStyle): string {
  return timeFormats(new Date().getTimezoneOffset())(style).format(at);
}

export function formatDuration(ms: number): string {
  const show = (name: 'second' | 'minute' | 'hour' | 'day', size: number) =>
    i18n.t(`metrics.duration.${name}`, { value: formatNumber(Math.max(1, ms / size)) });
  if (ms < 90 * SECOND) return show('second', SECOND);
  if (ms < 90 * MINUTE) return show('minute', MINUTE);
  return ms < 2 * DAY ? show('hour', HOUR) : show('day', DAY);
}

/** The name of a fan, core or device: its own label, or the metric's name and its place in the list. */
export function sourceName(metric: MetricId, label: string | undefined, index: number): string {
  return label || i18n.t('metrics.numbered', { name: i18n.t(`metrics.names.${metric}`), number: index + 1 });
}
