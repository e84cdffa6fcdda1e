import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Txt } from '@/components/ui/txt';
import { SPACING } from '@/constants/theme';
import type { Summary } from '@/features/history/history';
import { useUnitChoices } from '@/features/preferences/use-appearance';
import { useIsCramped } from '@/hooks/use-text-scale';
import { valueText } from '@/locales/format';
import { METRICS } from '@/metrics/catalogue';

import type { Plotted } from './use-recording';
import { lineName } from './wording';

const STATS = ['min', 'avg', 'max'] as const;
const ALIGN = { min: 'flex-start', avg: 'center', max: 'flex-end' } as const;

export function StatsTable({ series, summaries }: { series: Plotted; summaries: Summary[] | undefined }) {
  const { t } = useTranslation();
  const choices = useUnitChoices();
  const isCramped = useIsCramped();
  const isPaired = series.length > 1;
  const hasShortValues = ['percent', 'celsius'].includes(METRICS[series[0].metric].unit);
  const variant = hasShortValues ? 'heading' : isPaired ? 'strong' : 'button';
  const isListed = isCramped && !hasShortValues;
  return series.map(({ metric }, index) => (
    <View key={metric} style={!isListed && styles.row}>
      {STATS.map((stat) => (
        <View
          key={stat}
          accessible
          style={isListed ? styles.line : [styles.cell, { alignItems: ALIGN[stat] }]}
        >
          <Txt variant="caps" tone="quiet" maxFontSizeMultiplier={1.5}>
            {isPaired
              ? t('detail.statOf', { name: lineName(metric), stat: t(`metrics.stats.${stat}`) })
              : t(`metrics.stats.${stat}`)}
          </Txt>
          <Txt variant={variant} testID={`stat-${stat}${index ? `-${metric}` : ''}`}>
            {valueText(metric, summaries?.[index]?.stats?.[stat] ?? 'noValue', choices)}
          </Txt>
        </View>
      ))}
    </View>
  ));
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xs },
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', alignItems: 'baseline' },
  cell: { flexGrow: 1 },
});
