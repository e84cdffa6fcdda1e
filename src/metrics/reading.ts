/** Why a metric has no value. */
export const ABSENCES = [
  /** The first reading has not arrived. */
  'waiting',
  /** The sensor exists but gave nothing plausible this time. */
  'noValue',
  'unavailable',
  'helperRequired',
  'helperOutdated',
  /** The owner switched the metric off. */
  'off',
  'permissionNeeded',
  'permissionDenied',
  'bluetoothOff',
  'noDevices',
] as const;
export type Absence = (typeof ABSENCES)[number];

/** A value, or the reason that there is none. */
export type Reading = number | Absence;

export function hasValue(reading: Reading | undefined): reading is number {
  return typeof reading === 'number';
}

/** A sample: `value` holds for the `span` milliseconds that end at the wall-clock time `at`. */
export interface Point {
  at: number;
  span: number;
  value: number;
}

export const NO_POINTS: readonly Point[] = [];

/** The time that a sample, or a summary of several, covers. */
type Stretch = Pick<Point, 'at' | 'span'>;

/** Whether unrecorded time lies between two neighbours, beyond what timer jitter explains. */
export function isGap(earlier: Stretch, later: Stretch): boolean {
  return later.at - later.span - earlier.at > Math.max(500, Math.min(earlier.span, later.span) / 2);
}
