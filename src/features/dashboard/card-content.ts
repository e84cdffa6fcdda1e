import type { LiveMetric } from '@/features/sampling/live-store';
import { phrase, sourceName, valueText } from '@/locales/format';
import { i18n } from '@/locales/i18n';
import { HEADLINE, type MetricId } from '@/metrics/catalogue';
import type { Group } from '@/metrics/kinds';
import { hasValue, type Absence } from '@/metrics/reading';
import type { UnitChoices } from '@/metrics/units';

type Metrics = Record<MetricId, LiveMetric>;

/** Where a phone gives no processor load, its clock speed stands in, under its own name. */
export function headlineOf(group: Group, metrics: Metrics): MetricId {
  const usesClock =
    group === 'processor' && !hasValue(metrics.cpu.reading) && hasValue(metrics.cpuClock.reading);
  return usesClock ? 'cpuClock' : HEADLINE[group];
}

/** Why a card shows words in place of a number. A sensor that only missed a reading keeps its number, as "—". */
export function blockerOf(group: Group, metrics: Metrics): Absence | undefined {
  const { reading } = metrics[headlineOf(group, metrics)];
  return hasValue(reading) || reading === 'noValue' || reading === 'waiting' ? undefined : reading;
}

/** The small line under a card's number. */
export function noteOf(group: Group, metrics: Metrics, choices: UnitChoices): string {
  const headline = headlineOf(group, metrics);
  const { reading, sources, estimated } = metrics[headline];
  const has = (metric: MetricId) => hasValue(metrics[metric].reading);
  const text = (metric: MetricId) => valueText(metric, metrics[metric].reading, choices);
  if (reading === 'waiting') return phrase('metrics.absence.waiting');
  if (headline === 'cpuClock') return phrase('metrics.names.cpuClock');
  if (estimated) return phrase('common.estimate');

  switch (group) {
    case 'disk':
      return phrase('dashboard.note.free', { amount: text('diskFree') });
    case 'processor':
      if (has('cpuTemp')) return text('cpuTemp');
      if (has('thermal')) return phrase('dashboard.note.thermal', { state: text('thermal') });
      return has('cpuBusiest') ? phrase('dashboard.note.busiest', { percent: text('cpuBusiest') }) : '';
    case 'memory':
      return phrase('dashboard.note.of', { used: text('ramUsed'), total: text('ramTotal') });
    case 'network':
      return phrase('dashboard.note.up', { rate: text('netUp') });
    case 'battery':
      if (has('batteryHealth')) return phrase('dashboard.note.health', { percent: text('batteryHealth') });
      return has('chargeState') ? text('chargeState') : '';
    case 'fans':
      return i18n.t('dashboard.note.fans', { count: sources.length });
    default: {
      const index = sources.findIndex((source) => source.reading === reading);
      const name = sourceName(headline, sources[index]?.label, index);
      return sources.length > 1 ? i18n.t('dashboard.note.more', { name, others: sources.length - 1 }) : name;
    }
  }
}
