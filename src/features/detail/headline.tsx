import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { markAt } from '@/components/graphs/marks';
import { Amount } from '@/components/ui/amount';
import { Txt } from '@/components/ui/txt';
import { SPACING } from '@/constants/theme';
import { useUnitChoices } from '@/features/preferences/use-appearance';
import { liveSeries } from '@/features/sampling/live-series';
import { useLiveValue } from '@/features/sampling/live-store';
import { showReading, valueText } from '@/locales/format';
import { METRICS, type MetricId, type SeriesId } from '@/metrics/catalogue';

import { LineLabel } from './line-label';
import { periodText, timeText } from './periods';
import type { Explorer } from './use-explorer';
import type { Plotted } from './use-recording';
import { dotted, lineName } from './wording';

const TEST_IDS: Partial<Record<MetricId, string>> = { netDown: 'rate-down', netUp: 'rate-up' };

interface FigureProps {
  series: SeriesId;
  /** Undefined shows the live reading, and null no value. */
  value: number | null | undefined;
  isPaired: boolean;
}

function Figure({ series, value, isPaired }: FigureProps) {
  const { metric } = series;
  const choices = useUnitChoices();
  const live = useLiveValue(({ metrics }) => liveSeries(metrics[metric], series.sourceId).reading);
  const reading = value === undefined ? live : (value ?? 'noValue');
  return (
    <View style={styles.wide}>
      {isPaired && <LineLabel metric={metric} />}
      <Amount
        shown={showReading(reading, METRICS[metric].unit, choices)}
        variant={isPaired ? 'number' : 'largeNumber'}
        testID={TEST_IDS[metric] ?? `reading-${metric}`}
      />
    </View>
  );
}

interface Props extends Pick<Explorer, 'cursor' | 'peak'> {
  series: Plotted;
  lines: Explorer['drawing']['lines'];
  /** What the live reading is. Without it, the metric's name. */
  caption?: string;
  aside?: ReactNode;
  isOtherDevice: boolean;
}

/** The live reading, or the one under the cursor. */
export function Headline({ series, lines, cursor, peak, caption, aside, isOtherDevice }: Props) {
  const { t } = useTranslation();
  const choices = useUnitChoices();
  const { metric } = series[0];
  const isEstimate = useLiveValue(({ metrics }) => metrics[metric].estimated) && metric !== 'cpuClock';
  const isPaired = series.length > 1;
  const marks = series.map((_, index) => cursor && (markAt(lines[index]?.marks ?? [], cursor) ?? null));
  const [mark] = marks;
  // A lone line shows a chosen peak itself. Otherwise the number is an average, and the peak is noted under it.
  const exact = isPaired ? undefined : peak;
  const highest = isPaired ? peak?.value : mark && mark.max > mark.min ? mark.max : undefined;
  const peakText = highest !== undefined && t('detail.peak', { value: valueText(metric, highest, choices) });

  const cursorWords = exact ? timeText(exact.at) : cursor && dotted(periodText(cursor), peakText);
  const words =
    cursorWords ??
    dotted(
      isOtherDevice && t('detail.thisDevice'),
      caption ?? (isPaired ? t('detail.now') : lineName(metric)),
      isEstimate && t('common.estimate'),
    );

  return (
    <View>
      <View style={styles.row}>
        {series.map((one, index) => (
          <Figure
            key={index}
            series={one}
            value={exact?.value ?? (marks[index] && marks[index].value)}
            isPaired={isPaired}
          />
        ))}
        {aside}
      </View>
      <Txt tone="quiet" testID="reading-caption" numberOfLines={1} adjustsFontSizeToFit>
        {words}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.md, minHeight: 56 },
  wide: { flex: 1 },
});
