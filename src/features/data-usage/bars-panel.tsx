import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Note, Txt } from '@/components/ui/txt';
import { SPACING } from '@/constants/theme';

import type { Totals } from './buckets';
import { TrafficTable } from './traffic-table';
import { UsageBars } from './usage-bars';
import { formatBytes } from './usage-text';

interface Props {
  label: string;
  bars: readonly Totals[];
  /** What shows while no bar is chosen. */
  whole: { name: string; totals: Totals };
  /** The name of a bar above its figures, and on the axis. */
  nameOf: (index: number) => string;
  tickOf: (index: number) => string;
}

/** Bars with their axes, and the figures of the chosen bar or of them all. */
export function BarsPanel({ label, bars, whole, nameOf, tickOf }: Props) {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState<number>();
  const bar = chosen === undefined ? undefined : bars[chosen];
  const name = bar ? nameOf(chosen!) : whole.name;
  const totals = bar ?? whole.totals;
  const isCounted = totals.observedMs > 0 || totals.all.total > 0;
  const amount = isCounted
    ? formatBytes(totals.all.total, totals.all.atLeast && 'atLeast')
    : t('usage.notCounted');
  const peak = Math.max(...bars.map(({ all }) => all.total));

  return (
    <>
      <View style={styles.chart}>
        <Note>{peak > 0 ? t('usage.peak', { amount: formatBytes(peak) }) : t('usage.noTraffic')}</Note>
        <UsageBars
          label={label}
          bars={bars}
          peak={peak}
          chosen={bar && chosen}
          valueText={t('usage.barValue', { name, amount })}
          onChoose={setChosen}
        />
        <View aria-hidden style={styles.row}>
          {[0, Math.floor(bars.length / 2), bars.length - 1].map((index) => (
            <Note key={index}>{tickOf(index)}</Note>
          ))}
        </View>
      </View>
      <View accessible style={styles.row}>
        <Txt variant="strong">{totals.estimated ? t('usage.estimateOf', { name }) : name}</Txt>
        <Txt variant="strong">{amount}</Txt>
      </View>
      {isCounted && <TrafficTable totals={totals} />}
    </>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACING.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.md },
});
