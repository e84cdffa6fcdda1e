import { greatest } from 'd3-array';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Block } from '@/components/ui/block';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { Txt } from '@/components/ui/txt';
import { KIND_ICONS } from '@/constants/icons';
import { useHistory, type Moment } from '@/features/history/history';
import { useKindLook, useUnitChoices } from '@/features/preferences/use-appearance';
import { pressureText, sourceName, valueText } from '@/locales/format';
import { METRIC_IDS, METRICS, type MetricId } from '@/metrics/catalogue';

import { hourAround, periodText, timeText } from './periods';
import { useLatest } from './use-latest';
import type { Plotted } from './use-recording';
import { dotted } from './wording';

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

const OtherMetric = memo(function OtherMetric({ metric, name, value }: ReturnType<typeof othersIn>[number]) {
  const { t } = useTranslation();
  const { kind } = METRICS[metric];
  const { tones } = useKindLook(kind);
  const text = dotted(valueText(metric, value, useUnitChoices()), metric === 'ram' && pressureText(value));
  return (
    <View accessible>
      <Row
        isDense
        icon={KIND_ICONS[kind]}
        iconColor={tones.fill}
        label={name ?? t(`metrics.names.${metric}`)}
        reading={<Txt variant="strong">{text}</Txt>}
      />
    </View>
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
        {others.map((other) => (
          <OtherMetric key={other.metric} {...other} />
        ))}
      </Block>
      <Button look="plain" label={t('detail.moment.clear')} onPress={onClose} />
    </Card>
  );
}
