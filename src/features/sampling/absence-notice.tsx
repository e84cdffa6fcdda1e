import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import type { Reading } from '@/metrics/reading';

export function needsHelper(reading: Reading): reading is 'helperRequired' | 'helperOutdated' {
  return reading === 'helperRequired' || reading === 'helperOutdated';
}

export function HelperButton({ reason }: { reason: 'helperRequired' | 'helperOutdated' }) {
  const { t } = useTranslation();
  const label = t(reason === 'helperRequired' ? 'helper.install' : 'helper.update');
  return <Button label={label} onPress={() => router.push('/helper-setup')} />;
}

/** Says why a metric is not being read. It draws nothing for a value, or while one is on its way. */
export function AbsenceNotice({ reading }: { reading: Reading }) {
  const { t } = useTranslation();
  if (!needsHelper(reading) && reading !== 'unavailable' && reading !== 'off') return null;
  return (
    <Notice title={t(`metrics.absence.${reading}`)} body={t(`helper.why.${reading}`)}>
      {needsHelper(reading) && <HelperButton reason={reading} />}
    </Notice>
  );
}
