import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Confirm } from '@/components/ui/confirm';
import { LinkRow } from '@/components/ui/row';
import { SwitchRow } from '@/components/ui/switch-row';
import { setPreference, usePreference } from '@/features/preferences/preferences';

import { PlanSheet } from './plan-sheet';
import { usageCounter } from './usage-counter';
import { coverageName, formatBytes } from './usage-text';

/** The rows for data usage in Settings. */
export function UsageSettings() {
  const { t } = useTranslation();
  const countUsage = usePreference('countUsage');
  const plan = usePreference('plan');
  const [open, setOpen] = useState<'plan' | 'delete'>();
  const close = () => setOpen(undefined);
  const planNote = plan
    ? t('usage.plan.summary', {
        allowance: formatBytes(plan.allowanceBytes),
        connection: coverageName(plan.connection),
        day: plan.cycleDay,
      })
    : t('usage.plan.none');

  return (
    <>
      <SwitchRow
        label={t('usage.settings.count')}
        note={t('usage.settings.countNote')}
        value={countUsage}
        onChange={(value) => setPreference('countUsage', value)}
        testID="usage-switch"
      />
      <LinkRow
        label={t('usage.plan.title')}
        note={planNote}
        onPress={() => setOpen('plan')}
        testID="plan-row"
      />
      <LinkRow label={t('usage.settings.delete')} onPress={() => setOpen('delete')} testID="usage-delete" />
      {open === 'plan' && <PlanSheet onClose={close} />}
      {open === 'delete' && (
        <Confirm
          title={t('usage.settings.deleteTitle')}
          body={t('usage.settings.deleteBody')}
          action={t('usage.settings.delete')}
          onConfirm={() => usageCounter.erase()}
          onClose={close}
        />
      )}
    </>
  );
}
