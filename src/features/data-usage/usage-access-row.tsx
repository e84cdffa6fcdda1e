import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { LinkRow } from '@/components/ui/row';
import type { SystemUsage } from '@/features/sources/system-usage';

/** Offers Android's Usage access, which is granted on a page of the system's settings. */
export function UsageAccessRow({ system }: { system: SystemUsage }) {
  const { t } = useTranslation();
  const [isGranted, setGranted] = useState(false);
  useEffect(() => {
    const check = () => void system.hasAccess().then(setGranted);
    check();
    const subscription = AppState.addEventListener('change', check);
    return () => subscription.remove();
  }, [system]);

  return (
    <LinkRow
      label={t('usage.access.title')}
      note={t(isGranted ? 'usage.access.granted' : 'usage.access.offer')}
      onPress={() => void system.openAccessSettings()}
      testID="usage-access"
    />
  );
}
