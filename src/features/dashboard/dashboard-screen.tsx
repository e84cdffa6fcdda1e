import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Screen } from '@/components/ui/screen';
import { Txt } from '@/components/ui/txt';
import { PlanNotice } from '@/features/data-usage/plan-notice';
import { StorageNotice } from '@/features/database/storage-notice';
import { useLiveValue } from '@/features/sampling/live-store';
import { Strip } from '@/features/status-bar/strip';
import { HEADLINE } from '@/metrics/catalogue';
import { GROUPS } from '@/metrics/kinds';
import { hasValue } from '@/metrics/reading';

import { CardGrid } from './card-grid';

export function DashboardScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.tabs.index')} header={<Masthead />} pinned={<Strip />} maxWidth={1440}>
      <StorageNotice />
      <PlanNotice />
      <CardGrid />
    </Screen>
  );
}

function Masthead() {
  const { t } = useTranslation();
  const state = useLiveValue(({ metrics }) => {
    const readings = GROUPS.map((group) => metrics[HEADLINE[group]].reading);
    if (readings.some(hasValue)) return 'live';
    if (readings.includes('helperRequired')) return 'paused';
    if (readings.includes('helperOutdated')) return 'outdated';
    return readings.includes('waiting') ? 'starting' : 'allOff';
  });
  return (
    <View>
      <Txt variant="masthead" role="heading">
        {t('dashboard.title')}
      </Txt>
      <Txt tone="quiet" role="status">
        {t(`dashboard.${state}`)}
      </Txt>
    </View>
  );
}
