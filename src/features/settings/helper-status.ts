import { useTranslation } from 'react-i18next';

import { usePreference } from '@/features/preferences/preferences';
import { needsHelper } from '@/features/sampling/absence-notice';
import { useLiveValue } from '@/features/sampling/live-store';

/** The helper's state and version, in words. */
export function useHelperStatus(): string {
  const { t } = useTranslation();
  const version = usePreference('helperVersion');
  const trouble = useLiveValue(({ metrics }) =>
    Object.values(metrics)
      .map((metric) => metric.reading)
      .find(needsHelper),
  );
  if (trouble === 'helperRequired') return t('helper.status.stopped');
  if (version === null) return t('helper.status.unneeded');
  return t(trouble ? 'helper.status.outdated' : 'helper.status.running', { version });
}
