import { greatest } from 'd3-array';

import { overlapOf, type Gap } from '@/components/graphs/marks';
import type { Away } from '@/features/history/history';
import { formatDuration, formatReading, valueText } from '@/locales/format';
import { i18n } from '@/locales/i18n';
import type { MetricId } from '@/metrics/catalogue';
import { hasValue, type Reading } from '@/metrics/reading';
import type { UnitChoices } from '@/metrics/units';

import { timeText } from './periods';
import type { Plotted, Recording } from './use-recording';

export const dotted = (...parts: (string | false | undefined)[]): string => parts.filter(Boolean).join(' · ');

/** The short name of one of two mirrored lines, or else the metric's own. */
export function lineName(metric: MetricId): string {
  const isMirrored =
    metric === 'netDown' || metric === 'netUp' || metric === 'diskRead' || metric === 'diskWrite';
  return isMirrored ? i18n.t(`detail.lines.${metric}`) : i18n.t(`metrics.names.${metric}`);
}

/** What the counters say of the absence that fills most of a gap. */
export function awayNote(gap: Gap, aways: readonly Away[], choices: UnitChoices): string | undefined {
  const away = greatest(aways, (one) => overlapOf(one, gap));
  if (!away || overlapOf(away, gap) < (gap.to - gap.from) / 2) return undefined;
  const { cpuPercent, bytesMoved } = away;
  const facts = [
    cpuPercent !== undefined && i18n.t('detail.away.cpu', { value: valueText('cpu', cpuPercent, choices) }),
    bytesMoved !== undefined &&
      i18n.t('detail.away.moved', { value: formatReading(bytesMoved, 'networkBytes', choices) }),
  ].filter(Boolean);
  if (facts.length === 0) return undefined;
  return i18n.t('detail.away.title', {
    length: formatDuration(away.to - away.from),
    facts: facts.join(', '),
  });
}

export function recordedText({ period, summaries }: Recording): string | undefined {
  const covered = Math.max(...summaries.map(({ stats }) => stats?.covered ?? 0));
  const length = period.to - period.from;
  if (covered === 0) return undefined;
  return i18n.t('detail.recorded', { covered: formatDuration(covered), length: formatDuration(length) });
}

export function spokenSummary(series: Plotted, recording: Recording, choices: UnitChoices): string {
  const { period, summaries } = recording;
  const lines = series.map(({ metric }, index) => {
    const stats = summaries[index]?.stats;
    if (!stats) return '';
    const text = (value: number) => valueText(metric, value, choices);
    const values = { min: text(stats.min), avg: text(stats.avg), max: text(stats.max) };
    return i18n.t('detail.spoken.line', { name: i18n.t(`metrics.names.${metric}`), ...values });
  });
  const span = i18n.t('detail.spoken.graph', { from: timeText(period.from), to: timeText(period.to) });
  return [span, ...lines, recordedText(recording) ?? i18n.t('detail.empty.title')].filter(Boolean).join(' ');
}

/** "4.9 GiB of 8 GiB", where both are known. */
export function shareText(metric: MetricId, part: Reading, whole: Reading, choices: UnitChoices) {
  if (!hasValue(part) || !hasValue(whole)) return undefined;
  return i18n.t('detail.partOf', {
    part: valueText(metric, part, choices),
    whole: valueText(metric, whole, choices),
  });
}
