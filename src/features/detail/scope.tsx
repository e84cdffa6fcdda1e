import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chips } from '@/components/ui/chips';
import { useDevices } from '@/features/sync/use-devices';
import { RANGES, type Range } from '@/metrics/time';

import { GatedSegments } from './gated-segments';
import { useGatedChoice, type GatedChoice } from './use-gated-choice';

/** Which stretch of whose history a screen shows. */
export interface Scope {
  range: GatedChoice<Range>;
  /** The other devices that have history at this range. Only hours are synced. */
  devices: ReturnType<typeof useDevices>;
  deviceId: string | undefined;
  chooseDevice(id: string): void;
}

export function useScope(): Scope {
  const range = useGatedChoice('range', RANGES, (value) => `range:${value}`);
  const synced = useDevices();
  const [chosen, chooseDevice] = useState('');
  const devices = range.value === 'live' || range.value === '1h' ? [] : synced;
  return { range, devices, deviceId: devices.find(({ id }) => id === chosen)?.id, chooseDevice };
}

export function ScopeControls({ scope }: { scope: Scope }) {
  const { t } = useTranslation();
  const others = scope.devices.map(({ id, name }) => ({ value: id, label: name }));
  return (
    <>
      <GatedSegments
        label={t('detail.range')}
        name="range"
        values={RANGES}
        labelOf={(range) => t(`metrics.ranges.${range}`)}
        choice={scope.range}
      />
      {others.length > 0 && (
        <Chips
          label={t('detail.device')}
          options={[{ value: '', label: t('detail.thisDevice') }, ...others]}
          value={scope.deviceId ?? ''}
          onChange={scope.chooseDevice}
        />
      )}
    </>
  );
}
