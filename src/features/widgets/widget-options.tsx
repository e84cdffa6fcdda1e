import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { LinkRow } from '@/components/ui/row';
import { Segments } from '@/components/ui/segments';
import { useGate } from '@/features/entitlement/gate';
import { WIDGET_RANGES } from '@/features/preferences/definitions';
import { setPreference, usePreference } from '@/features/preferences/preferences';
import { statusView } from '@/features/status-bar/status-view';
import type { WidgetSize } from '@/widgets/face';

import { pickedKeys, shownRange } from './choices';
import { MetricPicker } from './metric-picker';

/** A widget's metrics and range, or the way to unlock them. */
export function WidgetOptions({ size }: { size: WidgetSize }) {
  const { t } = useTranslation();
  const allows = useGate();
  const config = usePreference(`widget.${size}`);
  const [isPicking, setPicking] = useState(false);
  const name = { size: t(`widgets.sizes.${size}`) };

  if (!allows(`widget:${size}`)) {
    return (
      <Button
        label={t('widgets.unlock')}
        aria-label={t('widgets.unlockNamed', name)}
        onPress={() => router.push('/pro')}
      />
    );
  }
  const picked = pickedKeys(size, config);
  return (
    <>
      <LinkRow
        testID={`widget-metrics-${size}`}
        label={t(`widgets.metrics.${size}`)}
        note={picked.map((key) => statusView(key)?.label).join(', ') || t('widgets.follows')}
        onPress={() => setPicking(true)}
      />
      <Segments
        label={t('widgets.rangeOf', name)}
        value={shownRange(config, allows)}
        options={WIDGET_RANGES.map((range) => ({
          value: range,
          label: t(`metrics.ranges.${range}`),
          locked: !allows(`range:${range}`),
          testID: `widget-range-${size}-${range}`,
        }))}
        onChange={(range) =>
          allows(`range:${range}`)
            ? setPreference(`widget.${size}`, { ...config, range })
            : router.push('/pro')
        }
      />
      {isPicking && (
        <MetricPicker
          size={size}
          picked={picked}
          onPick={(keys) => setPreference(`widget.${size}`, { ...config, keys })}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
