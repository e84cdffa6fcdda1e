import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { useAnimatedRef } from 'react-native-reanimated';
import type Animated from 'react-native-reanimated';

import { RoundButton } from '@/components/ui/round-button';
import { Screen } from '@/components/ui/screen';
import { SwitchRow } from '@/components/ui/switch-row';
import { Txt } from '@/components/ui/txt';
import { SPACING } from '@/constants/theme';
import { setPreference, usePreference } from '@/features/preferences/preferences';

import { Library } from './library';
import { ShowingList } from './showing-list';
import { Strip } from './strip';
import { useUndo } from './use-editor';

export function StatusBarScreen() {
  const { t } = useTranslation();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  return (
    <Screen
      title={t('statusBar.title')}
      scrollRef={scrollRef}
      pinned={<Preview />}
      header={<ShowingList scrollRef={scrollRef} />}
    >
      {Platform.OS !== 'web' && <MirrorSwitch />}
      <Library />
    </Screen>
  );
}

/** Stays in view, so a change far down the library is seen and can be undone from there. */
function Preview() {
  const { t } = useTranslation();
  const undo = useUndo();
  return (
    <View style={styles.preview}>
      <View style={styles.titleRow}>
        <Txt variant="largeTitle" role="heading" style={styles.title}>
          {t('statusBar.title')}
        </Txt>
        <RoundButton icon={Undo2} label={t('statusBar.undo')} disabled={!undo} onPress={() => undo?.()} />
      </View>
      <Strip />
    </View>
  );
}

function MirrorSwitch() {
  const { t } = useTranslation();
  return (
    <SwitchRow
      label={t('statusBar.mirror.label')}
      note={t('statusBar.mirror.note')}
      value={usePreference('mirrorEnabled')}
      onChange={(isOn) => setPreference('mirrorEnabled', isOn)}
      testID="mirror-switch"
    />
  );
}

const styles = StyleSheet.create({
  preview: { gap: SPACING.md },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
});
