import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { Txt } from '@/components/ui/txt';
import { RADII, SPACING, TARGET, useColors } from '@/constants/theme';
import { useGate } from '@/features/entitlement/gate';
import { usePreference } from '@/features/preferences/preferences';
import { useTextScale } from '@/hooks/use-text-scale';

import { visibleItems } from './items';
import { StripItem } from './strip-item';

/** The owner's status bar, live. */
export function Strip() {
  const { t } = useTranslation();
  const colors = useColors();
  const textScale = useTextScale();
  const items = visibleItems(usePreference('statusBar'), useGate()('moreStatusItems'));
  return (
    <View
      role="group"
      aria-label={t('statusBar.title')}
      style={[styles.strip, { backgroundColor: colors.recessed }]}
    >
      {items.length === 0 ? (
        <Pressable role="button" style={styles.empty} onPress={() => router.navigate('/status-bar')}>
          <Txt tone="quiet">{t('statusBar.emptyStrip')}</Txt>
        </Pressable>
      ) : (
        <ScrollView
          horizontal
          // A mouse needs the bar to scroll sideways.
          showsHorizontalScrollIndicator={Platform.OS === 'web'}
          contentContainerStyle={styles.items}
        >
          {items.map(({ key, component, display }) => (
            <StripItem key={key} component={component} display={display} textScale={textScale} />
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { borderRadius: RADII.card, overflow: 'hidden', paddingHorizontal: SPACING.sm },
  items: { flexGrow: 1, justifyContent: 'space-around' },
  empty: { minHeight: TARGET, alignItems: 'center', justifyContent: 'center' },
});
