import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Note, Txt } from '@/components/ui/txt';
import { withAlpha } from '@/constants/color';
import { RADII, SPACING, useColors } from '@/constants/theme';
import { formatNumber, formatTime } from '@/locales/format';

import { WARNING_PERCENT, type PlanStatus } from './plan-status';
import { formatBytes } from './usage-text';

interface FigureProps {
  label: string;
  value: string;
  note?: string;
  testID: string;
}

function Figure({ label, value, note, testID }: FigureProps) {
  return (
    <View accessible>
      <Txt variant="caps" tone="quiet">
        {label}
      </Txt>
      <Txt variant="heading" testID={testID}>
        {value}
      </Txt>
      <Note>{note}</Note>
    </View>
  );
}

export function PlanMeter({ status, since }: { status: PlanStatus; since: number }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { atLeast, percent, forecast, figure, allowanceBytes } = status;
  const name = t(`usage.plan.names.${status.connection}`);
  const used = t('usage.plan.usedOf', {
    used: formatBytes(status.used, atLeast && 'atLeast'),
    allowance: formatBytes(allowanceBytes),
  });
  const date = formatTime(status.endsAt, 'day');
  const color = percent >= WARNING_PERCENT ? colors.danger : colors.accent;
  const filled = Math.min(100, percent);
  const bound = atLeast && status.left > 0 ? t('usage.atMost') : undefined;

  return (
    <View style={[styles.meter, { borderColor: withAlpha(colors.text, 0.12) }]}>
      <View style={styles.row}>
        <Txt>{name}</Txt>
        <Txt variant="strong" testID="plan-used">
          {used}
        </Txt>
      </View>
      <View
        accessible
        role="progressbar"
        aria-label={name}
        aria-valuenow={Math.floor(filled)}
        aria-valuetext={used}
        style={[styles.track, { backgroundColor: withAlpha(color, 0.2) }]}
      >
        <View style={[styles.track, { width: `${filled}%`, backgroundColor: color }]} />
      </View>
      <Txt
        variant="caption"
        tone={(forecast ?? 0) > allowanceBytes ? 'danger' : 'quiet'}
        testID="plan-forecast"
      >
        {forecast === undefined
          ? t('usage.plan.noForecast', { date })
          : t('usage.plan.forecast', { date, amount: formatBytes(forecast, atLeast && 'atLeast') })}
      </Txt>
      <View style={styles.row}>
        <Figure
          label={t('usage.plan.left')}
          value={formatBytes(status.left)}
          note={bound}
          testID="plan-left"
        />
        <Figure
          label={t('usage.plan.perDay')}
          value={formatBytes(status.perDay)}
          note={bound}
          testID="plan-per-day"
        />
        <Figure
          label={t('usage.plan.daysLeft')}
          value={formatNumber(status.daysLeft)}
          testID="plan-days-left"
        />
      </View>
      {(figure || since > status.startsAt) && (
        <Note>
          {figure
            ? t('usage.plan.fromFigure', {
                amount: formatBytes(figure.bytes),
                time: formatTime(figure.at, 'dayAndTime'),
              })
            : t('usage.plan.partCycle')}
        </Note>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { gap: SPACING.md, paddingTop: SPACING.md, borderTopWidth: 1 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
  },
  track: { height: 10, borderRadius: RADII.round, overflow: 'hidden' },
});
