import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type Animated from 'react-native-reanimated';
import { useAnimatedRef } from 'react-native-reanimated';

import { ReorderList } from '@/components/ui/reorder-list';
import { Screen } from '@/components/ui/screen';
import { SwitchRow } from '@/components/ui/switch-row';
import { Txt } from '@/components/ui/txt';
import { GROUP_ICONS } from '@/constants/icons';
import { SPACING } from '@/constants/theme';
import { useCardOrder } from '@/features/preferences/card-order';
import { setPreference, usePreference } from '@/features/preferences/preferences';
import type { Group } from '@/metrics/kinds';

export function CardsScreen() {
  const { t } = useTranslation();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const hidden = usePreference('hiddenCards');
  const nameOf = (group: Group) => t(`metrics.groups.${group}`);
  const show = (group: Group, isShown: boolean) =>
    setPreference('hiddenCards', isShown ? hidden.filter((other) => other !== group) : [...hidden, group]);

  return (
    <Screen title={t('settings.cards.title')} scrollRef={scrollRef}>
      <Txt tone="quiet">{t('settings.cards.note')}</Txt>
      <ReorderList
        items={useCardOrder()}
        keyOf={(group) => group}
        labelOf={nameOf}
        scrollRef={scrollRef}
        onReorder={(order) => setPreference('cardOrder', order)}
        renderItem={(group) => (
          <View style={styles.row}>
            <SwitchRow
              icon={GROUP_ICONS[group]}
              label={nameOf(group)}
              value={!hidden.includes(group)}
              onChange={(isShown) => show(group, isShown)}
            />
          </View>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ row: { flex: 1, paddingRight: SPACING.sm } });
