import { useTranslation } from 'react-i18next';

import { Amount } from '@/components/ui/amount';
import { Screen } from '@/components/ui/screen';
import { useUnitChoices } from '@/features/preferences/use-appearance';
import { useReading } from '@/features/sampling/live-store';
import { showReading } from '@/locales/format';

export function DashboardScreen() {
  const { t } = useTranslation();
  const shown = showReading(useReading('cpu'), 'percent', useUnitChoices());
  return (
    <Screen title={t('common.tabs.index')}>
      <Amount shown={shown} testID="value-processor" />
    </Screen>
  );
}
