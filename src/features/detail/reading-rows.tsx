import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Block } from '@/components/ui/block';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { Txt } from '@/components/ui/txt';
import { useUnitChoices } from '@/features/preferences/use-appearance';
import { useReading } from '@/features/sampling/live-store';
import { valueText } from '@/locales/format';
import type { MetricId } from '@/metrics/catalogue';

/** A battery that keeps these to itself has them all the same. */
const UNKNOWN_WHEN_MISSING: readonly MetricId[] = ['batteryHealth', 'batteryCycles'];

function ReadingRow({ metric }: { metric: MetricId }) {
  const { t } = useTranslation();
  const choices = useUnitChoices();
  const reading = useReading(metric);
  const isUnknown =
    UNKNOWN_WHEN_MISSING.includes(metric) && (reading === 'unavailable' || reading === 'noValue');
  return (
    <Row
      label={t(`metrics.names.${metric}`)}
      reading={
        <Txt variant="strong" testID={metric === 'batteryHealth' ? 'battery-health' : `row-${metric}`}>
          {isUnknown ? t('common.unknown') : valueText(metric, reading, choices)}
        </Txt>
      }
    />
  );
}

/** A card of live readings, each of which redraws alone. */
export function ReadingRows({ metrics, note }: { metrics: readonly MetricId[]; note?: string }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Block label={t('detail.now')} note={note}>
        <View>
          {metrics.map((metric) => (
            <ReadingRow key={metric} metric={metric} />
          ))}
        </View>
      </Block>
    </Card>
  );
}
