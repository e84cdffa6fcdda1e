import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { SPACING } from '@/constants/theme';
import { useRecordTrouble } from '@/features/preferences/stored-record';

import { useStorageTrouble } from './storage-trouble';

type Trouble = 'damaged' | 'newer' | 'saveFailed' | 'cannotOpen' | 'settingSetAside' | 'settingNotSaved';

/** One that can be dismissed is over and done with. The others go when the trouble does. */
function TroubleNotice({ trouble, onDismiss }: { trouble: Trouble; onDismiss?: () => void }) {
  const { t } = useTranslation();
  return (
    <Notice look="highlighted" title={t(`storage.${trouble}.title`)} body={t(`storage.${trouble}.body`)}>
      {onDismiss && <Button label={t('storage.dismiss')} onPress={onDismiss} />}
    </Notice>
  );
}

/** Says what could not be read or saved. It draws nothing when all is well. */
export function StorageNotice() {
  const { setAside, saveFailed, cannotOpen } = useStorageTrouble();
  const records = useRecordTrouble();
  if (!setAside && !saveFailed && !cannotOpen && !records.setAside && !records.saveFailed) return null;
  return (
    <View role="alert" style={styles.list}>
      {cannotOpen && <TroubleNotice trouble="cannotOpen" />}
      {saveFailed && <TroubleNotice trouble="saveFailed" />}
      {setAside && (
        <TroubleNotice trouble={setAside} onDismiss={() => useStorageTrouble.setState({ setAside: null })} />
      )}
      {records.setAside && (
        <TroubleNotice
          trouble="settingSetAside"
          onDismiss={() => useRecordTrouble.setState({ setAside: false })}
        />
      )}
      {records.saveFailed && (
        <TroubleNotice
          trouble="settingNotSaved"
          onDismiss={() => useRecordTrouble.setState({ saveFailed: false })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACING.md } });
