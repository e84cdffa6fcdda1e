export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const RANGES = ['live', '1h', '24h', '7d', '30d'] as const;
export type Range = (typeof RANGES)[number];

export const RANGE_LENGTH: Record<Exclude<Range, 'live'>, number> = {
  '1h': HOUR,
  '24h': DAY,
  '7d': 7 * DAY,
  '30d': 30 * DAY,
};

/** How many samples a sparkline and the Live range hold. */
export const LIVE_POINTS = 60;
