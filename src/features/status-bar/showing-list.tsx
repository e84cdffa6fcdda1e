import { router } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Hash from 'lucide-react-native/icons/hash';
import Tag from 'lucide-react-native/icons/tag';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';
import { useShallow } from 'zustand/react/shallow';

import { Block } from '@/components/ui/block';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { ProBadge } from '@/components/ui/pro-badge';
import { ReorderList } from '@/components/ui/reorder-list';
import { LinkRow } from '@/components/ui/row';
import { Segments } from '@/components/ui/segments';
import { Txt } from '@/components/ui/txt';
import { SPACING, TARGET } from '@/constants/theme';
import { FREE_STATUS_ITEMS, useGate } from '@/features/entitlement/gate';
import { DISPLAYS } from '@/features/preferences/definitions';
import { usePreference } from '@/features/preferences/preferences';
import { useKindLook } from '@/features/preferences/use-appearance';
import { useLiveValue } from '@/features/sampling/live-store';
import { useIsCramped, useTextRoom } from '@/hooks/use-text-scale';

import { hasGraph } from './components';
import { chosenItems, visibleItems, withDefaults, withDisplay, withOrder, type ChosenItem } from './items';
import { labelOf } from './status-view';
import { editItems } from './use-editor';
import { useStatus } from './use-status';

const DISPLAY_ICONS = { value: Hash, graph: ChartColumn, iconValue: Tag };

/** Items hidden by a lapse stay in the list, so the owner can choose which three show. */
export function ShowingList({ scrollRef }: { scrollRef: AnimatedRef<Animated.ScrollView> }) {
  const { t } = useTranslation();
  const stored = usePreference('statusBar');
  const isUnlimited = useGate()('moreStatusItems');
  const items = chosenItems(stored);
  const count = visibleItems(stored, isUnlimited).length;
  // A device's name arrives with its first reading, after the list has been drawn.
  const names = useLiveValue(useShallow(() => items.map(({ component }) => labelOf(component))));
  const reorder = (order: ChosenItem[]) => {
    const keys = order.map(({ key }) => key);
    editItems((now) => withOrder(now, keys));
  };
  return (
    <Block label={t('statusBar.showing', { count })}>
      {items.length === 0 ? (
        <Notice title={t('statusBar.empty.title')} body={t('statusBar.empty.body')} />
      ) : (
        <ReorderList
          items={items}
          keyOf={({ key }) => key}
          labelOf={(item) => names[items.indexOf(item)]!}
          renderItem={({ component, display }, index) => (
            <ItemRow component={component} display={display} isHidden={index >= count} />
          )}
          onReorder={reorder}
          scrollRef={scrollRef}
        />
      )}
      {!isUnlimited && count === FREE_STATUS_ITEMS && (
        <LinkRow
          label={t(items.length > count ? 'statusBar.lapsed' : 'statusBar.limit')}
          onPress={() => router.push('/pro')}
        />
      )}
      <Button
        look="plain"
        label={t('statusBar.reset')}
        onPress={() => editItems((now) => withDefaults(now, isUnlimited))}
      />
    </Block>
  );
}

interface RowProps extends Omit<ChosenItem, 'key'> {
  isHidden: boolean;
}

const ItemRow = memo(function ItemRow({ component, display, isHidden }: RowProps) {
  const { t } = useTranslation();
  const { key, kind, icon: Icon } = component;
  const { tones } = useKindLook(kind);
  const label = useStatus(component, labelOf);
  const hasRoomForIcon = useTextRoom() >= 380;
  const isCramped = useIsCramped();
  const offered = DISPLAYS.filter((value) => value !== 'graph' || hasGraph(component));
  const options = offered.map((value) => ({
    value,
    label: t(`statusBar.displays.${value}`),
    icon: DISPLAY_ICONS[value],
    testID: `display-${key}-${value}`,
  }));
  return (
    <View style={isCramped ? styles.stack : styles.row}>
      {hasRoomForIcon && <Icon size={20} color={tones.fill} />}
      <Txt
        numberOfLines={2}
        tone={isHidden ? 'quiet' : 'text'}
        style={isCramped ? styles.ownLine : styles.label}
      >
        {label}
      </Txt>
      {isHidden ? (
        <ProBadge />
      ) : (
        <Segments
          iconOnly
          label={t('statusBar.displayOf', { name: label })}
          options={options}
          value={offered.includes(display) ? display : 'iconValue'}
          onChange={(next) => editItems((now) => withDisplay(now, key, next))}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flex: 1, minHeight: TARGET, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flex: 1 },
  stack: { flex: 1, alignItems: 'flex-start', gap: SPACING.xs },
  ownLine: { alignSelf: 'stretch' },
});
