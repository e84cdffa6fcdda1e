import Cloud from 'lucide-react-native/icons/cloud';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { SwitchRow } from '@/components/ui/switch-row';
import { Note, Txt } from '@/components/ui/txt';
import { setPreference, usePreference } from '@/features/preferences/preferences';
import { formatTime } from '@/locales/format';

import { useSyncState } from './sync-state';

export function SyncRow() {
  const { t } = useTranslation();
  const hasICloud = Platform.OS === 'ios';
  const isOn = usePreference('syncEnabled') && hasICloud;
  const outcome = useSyncState((state) => state.outcome);
  const trouble = isOn && outcome && 'trouble' in outcome ? outcome.trouble : undefined;

  function note(): string | undefined {
    if (!hasICloud || trouble) return undefined;
    if (!isOn) return t('sync.off');
    if (!outcome || 'trouble' in outcome) return t('sync.working');
    return t('sync.synced', { time: formatTime(outcome.syncedAt, 'dayAndTime') });
  }

  return (
    <>
      <SwitchRow
        icon={hasICloud && !trouble ? Cloud : CloudOff}
        label={t('sync.label')}
        note={note()}
        value={isOn}
        disabled={!hasICloud}
        onChange={(value) => setPreference('syncEnabled', value)}
        testID="sync-toggle"
      />
      {/* Outside the row, which is dimmed when it is disabled. */}
      {!hasICloud && <Note>{t('sync.noICloud')}</Note>}
      {trouble && (
        <Txt variant="caption" tone="danger" role="alert">
          {t(`sync.troubles.${trouble}`)}
        </Txt>
      )}
    </>
  );
}
