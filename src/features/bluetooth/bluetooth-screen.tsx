import { openSettings } from 'expo-linking';
import { router } from 'expo-router';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Amount } from '@/components/ui/amount';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { RoundButton } from '@/components/ui/round-button';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { Txt } from '@/components/ui/txt';
import { useUnitChoices } from '@/features/preferences/use-appearance';
import { AbsenceNotice } from '@/features/sampling/absence-notice';
import { useLiveMetric, type LiveSource } from '@/features/sampling/live-store';
import { MetricSparkline } from '@/features/sampling/metric-sparkline';
import { sampler } from '@/features/sampling/sampler';
import { requestBluetoothAccess } from '@/features/sources/bluetooth/access';
import { showReading } from '@/locales/format';
import type { Reading } from '@/metrics/reading';

async function askAndRead(): Promise<void> {
  await requestBluetoothAccess();
  await sampler.sampleNow(['btBattery']);
}

export function BluetoothScreen() {
  const { t } = useTranslation();
  const { reading, sources } = useLiveMetric('btBattery');
  useEffect(() => void askAndRead(), []);

  const settings = (
    <RoundButton
      icon={SlidersHorizontal}
      label={t('bluetooth.settings')}
      onPress={() => router.push('/metric-settings/btBattery')}
    />
  );
  return (
    <Screen title={t('bluetooth.title')} action={settings}>
      <State reading={reading} />
      {sources.map((device) => (
        <Device key={device.id} device={device} />
      ))}
    </Screen>
  );
}

const OWN_STATES = ['waiting', 'noDevices', 'bluetoothOff', 'permissionNeeded', 'permissionDenied'] as const;

function State({ reading }: { reading: Reading }) {
  const { t } = useTranslation();
  const state = OWN_STATES.find((name) => name === reading);
  if (!state) return <AbsenceNotice reading={reading} />;
  return (
    <Notice title={t(`metrics.absence.${state}`)} body={t(`bluetooth.help.${state}`)}>
      {state === 'permissionNeeded' && (
        <Button look="solid" label={t('bluetooth.allow')} onPress={askAndRead} />
      )}
      {state === 'permissionDenied' &&
        // A page cannot open the system's settings.
        (Platform.OS === 'web' ? (
          <Txt variant="prose">{t('bluetooth.computerSettings')}</Txt>
        ) : (
          <Button look="solid" label={t('bluetooth.openSettings')} onPress={() => void openSettings()} />
        ))}
    </Notice>
  );
}

function Device({ device }: { device: LiveSource }) {
  const { t } = useTranslation();
  const shown = showReading(device.reading, 'percent', useUnitChoices());
  return (
    <Card testID={`device-${device.id}`}>
      <Row
        label={device.label || t('bluetooth.unnamed')}
        note={device.reading === 'noValue' ? t('bluetooth.noLevel') : undefined}
        reading={<Amount shown={shown} />}
      />
      {device.points.length > 0 && <MetricSparkline metric="btBattery" sourceId={device.id} height={44} />}
    </Card>
  );
}
