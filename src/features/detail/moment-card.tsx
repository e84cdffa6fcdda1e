import { greatest } from 'd3-array';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Block } from '@/components/ui/block';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Txt } from '@/components/ui/txt';
import { KIND_ICONS } from '@/constants/icons';
import { SPACING } from '@/constants/theme';
import { useHistory, type Moment } from '@/features/history/history';
import { useKindLook, useUnitChoices } from '@/features/preferences/use-appearance';
import { sourceName } from '@/locales/format';
import { METRIC_IDS, METRICS, type MetricId } from '@/metrics/catalogue';

import { hourAround, periodText, timeText } from './periods';
import { useLatest } from './use-latest';
import type { Plotted } from './use-recording';
import { dotted, pressureText, valueText } from './wording';

/** Pressure repeats RAM, and the rest move too slowly to explain a moment. */
const LEFT_OUT: readonly MetricId[] = ['pressure', 'diskUsed', 'diskFree', 'btBattery'];

/** One entry for each other metric. The highest of several fans stands for them all. */
function othersIn({ values }: Moment, series: Plotted) {
  return METRIC_IDS.filter(
    (id) => !LEFT_OUT.includes(id) && !series.some((one) => one.metric === id),
  ).flatMap((id) => {
    const own = values.filter(({ metric }) => metric === id);
    const lead = greatest(own, ({ value }) => value);
    if (!lead) return [];
    return { ...lead, name: own.length > 1 ? sourceName(id, lead.label, own.indexOf(lead)) : undefined };
  });
}

const MetricName = memo(function MetricName({ metric, name }: { metric: MetricId; name?: string }) {
  const { t } = useTranslation();
  const { kind } = METRICS[metric];
  const { tones } = useKindLook(kind);
  const Icon = KIND_ICONS[kind];
  return (
    <>
      <Icon size={18} color={tones.fill} />
      <Txt style={styles.name}>{name ?? t(`metrics.names.${metric}`)}</Txt>
    </>
  );
});

interface Props {
  at: number;
  series: Plotted;
  deviceId: string | undefined;
  onClose(): void;
}

/** What the other metrics were doing at one time. */
export function MomentCard({ at, series, deviceId, onClose }: Props) {
  const { t } = useTranslation();
  const choices = useUnitChoices();
  const history = useHistory((state) => state.history);
  const { value: moment } = useLatest(history && `${at} ${deviceId}`, async () => ({
    at,
    ...(await history!.momentAt(at, deviceId)),
  }));
  if (!moment) return null;

  const others = othersIn(moment, series);
  // A sample taken on the hour belongs to the hour that it ends.
  const time = moment.precision === 'hour' ? periodText(hourAround(moment.at - 1)) : timeText(moment.at);
  const averages = moment.precision === 'hour' ? t('detail.moment.averages') : undefined;
  const note = others.length === 0 ? t('detail.moment.nothing') : averages;
  return (
    <Card look="highlighted" testID="moment">
      <Block label={t(`detail.moment.${moment.precision}`, { time })} note={note}>
        {others.map(({ metric, name, value }) => (
          <View key={metric} accessible style={styles.row}>
            <MetricName metric={metric} name={name} />
            <Txt variant="strong">
              {dotted(valueText(metric, value, choices), metric === 'ram' && pressureText(value))}
            </Txt>
          </View>
        ))}
      </Block>
      <Button look="plain" label={t('detail.moment.clear')} onPress={onClose} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, minHeight: 24 },
  name: { flex: 1 },
});
