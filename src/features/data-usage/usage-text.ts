import { formatReading, showReading, type Shown } from '@/locales/format';
import { i18n } from '@/locales/i18n';
import type { Reading } from '@/metrics/reading';
import type { UnitChoices } from '@/metrics/units';

import type { Coverage } from './buckets';

/** Amounts of data are in bytes whatever the owner chose for rates. */
const UNITS: UnitChoices = { netUnit: 'bytes', tempUnit: 'celsius' };

export function showBytes(bytes: Reading): Shown {
  return showReading(bytes, 'networkBytes', UNITS);
}

/** `bound` names the words for a figure that is not exact. */
export function formatBytes(bytes: number, bound?: false | 'atLeast' | 'atLeastSign'): string {
  const amount = formatReading(bytes, 'networkBytes', UNITS);
  return bound ? i18n.t(`usage.${bound}`, { amount }) : amount;
}

export function coverageName(coverage: Coverage): string {
  return i18n.t(coverage === 'all' ? 'usage.all' : `metrics.links.${coverage}`);
}
