/** Where each band starts, in percent of memory used, compressed memory included. */
export const PRESSURE_BANDS = { normal: 0, warn: 70, critical: 90 };
type PressureBand = keyof typeof PRESSURE_BANDS;

export function pressureBand(percent: number): PressureBand {
  if (percent >= PRESSURE_BANDS.critical) return 'critical';
  return percent >= PRESSURE_BANDS.warn ? 'warn' : 'normal';
}
