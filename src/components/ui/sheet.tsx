import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SPACING, useColors } from '@/constants/theme';

import { RoundButton } from './round-button';
import { Txt } from './txt';

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

const WIDTH = 480;

/** A task to finish, over the screen. Mount it to open it. A stray tap outside does not close it, so no typing is lost. */
export function Sheet({ title, onClose, children }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const floats = useWindowDimensions().width > WIDTH;
  const animationType = useReducedMotion() ? 'none' : 'fade';
  return (
    <Modal
      transparent
      statusBarTranslucent
      animationType={animationType}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.backdrop,
          floats && styles.centred,
          { backgroundColor: colors.backdrop, paddingTop: insets.top },
        ]}
      >
        <View style={[styles.sheet, floats && styles.floating, { backgroundColor: colors.card }]}>
          <View style={styles.header}>
            <Txt variant="title" role="heading" style={styles.title}>
              {title}
            </Txt>
            <RoundButton icon={X} label={t('common.close')} onPress={onClose} />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.body,
              { paddingBottom: SPACING.xl + (floats ? 0 : insets.bottom) },
            ]}
          >
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  centred: { justifyContent: 'center' },
  sheet: {
    width: '100%',
    maxWidth: WIDTH,
    maxHeight: '94%',
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  floating: { borderRadius: RADII.card },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.xl,
    paddingBottom: SPACING.sm,
  },
  title: { flex: 1 },
  body: { gap: SPACING.lg, paddingHorizontal: SPACING.xl, paddingTop: SPACING.sm },
});
