import { router } from 'expo-router';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RoundButton } from '@/components/ui/round-button';
import { Screen } from '@/components/ui/screen';
import { sampler } from '@/features/sampling/sampler';
import { METRICS, type MetricId } from '@/metrics/catalogue';
import { KINDS, kindsOf } from '@/metrics/kinds';

/** The page of the group that `metric` is in. Its round button opens that metric's settings. */
export function DetailFrame({ metric, children }: { metric: MetricId; children: ReactNode }) {
  const { t } = useTranslation();
  const { kind } = METRICS[metric];
  const { group } = KINDS[kind];
  useEffect(() => void sampler.sampleNow(kindsOf(group)), [group]);

  const action = (
    <RoundButton
      icon={SlidersHorizontal}
      label={t('detail.settings', { name: t(`metrics.kinds.${kind}`) })}
      onPress={() => router.push(`/metric-settings/${kind}`)}
    />
  );
  return (
    <Screen title={t(`metrics.groups.${group}`)} action={action}>
      {children}
    </Screen>
  );
}
