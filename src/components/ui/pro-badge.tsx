import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING, useColors } from '@/constants/theme';

import { Txt } from './txt';

export function ProBadge() {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View testID="pro-badge" style={[styles.badge, { backgroundColor: colors.chosen }]}>
      <Lock size={11} color={colors.text} />
      <Txt variant="caps">{t('common.pro')}</Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.round,
  },
});
