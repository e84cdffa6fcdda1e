import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Confirm } from '@/components/ui/confirm';
import { PickerRow } from '@/components/ui/picker-row';
import { RETENTION_CHOICES, type Preferences } from '@/features/preferences/definitions';
import { setPreference, usePreference } from '@/features/preferences/preferences';

/** Shortening the retention deletes history, so it asks first. */
export function RetentionRow() {
  const { t } = useTranslation();
  const days = usePreference('retentionDays');
  const [shorter, setShorter] = useState<Preferences['retentionDays']>();
  return (
    <>
      <PickerRow
        label={t('settings.retention')}
        options={RETENTION_CHOICES.map((count) => ({ value: count, label: t('settings.days', { count }) }))}
        value={shorter ?? days}
        onChange={(chosen) => (chosen < days ? setShorter(chosen) : setPreference('retentionDays', chosen))}
      />
      {shorter && (
        <Confirm
          title={t('settings.shorten.title', { count: shorter })}
          body={t('settings.shorten.body', { count: shorter })}
          action={t('settings.shorten.action')}
          onConfirm={() => setPreference('retentionDays', shorter)}
          onClose={() => setShorter(undefined)}
        />
      )}
    </>
  );
}
