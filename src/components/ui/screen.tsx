import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useSharedValue,
  type AnimatedRef,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING, useColors } from '@/constants/theme';

import { ClockBlur } from './clock-blur';
import { RoundButton } from './round-button';
import { TAB_BAR_ROOM, TabBarHidden } from './tab-bar-shift';
import { Txt } from './txt';

interface Props {
  title: string;
  /** Takes the place of the usual title row. */
  header?: ReactNode;
  /** A round button at the title's end. */
  action?: ReactNode;
  /** Stays at the top while the rest scrolls. */
  pinned?: ReactNode;
  maxWidth?: number;
  scrollRef?: AnimatedRef<Animated.ScrollView>;
  children?: ReactNode;
}

/** A deep link has nothing to go back to. */
export function leaveScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** The margin at a screen's sides. */
function useEdge(): number {
  return useWindowDimensions().width < 360 ? SPACING.lg : SPACING.xl;
}

/** A scrolling page with its own large title. Outside the tabs it has a back button. */
export function Screen({ title, header, action, pinned, maxWidth = 720, scrollRef, children }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const edge = useEdge();
  const tabBarHidden = use(TabBarHidden);
  const offset = useSharedValue(0);

  const onScroll = useAnimatedScrollHandler(({ contentOffset, contentSize, layoutMeasurement }) => {
    const step = contentOffset.y - offset.get();
    const toEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
    const isAtAnEnd = contentOffset.y < SPACING.xl || toEnd < SPACING.xl;
    if (isAtAnEnd || Math.abs(step) > SPACING.xs) tabBarHidden?.set(!isAtAnEnd && step > 0);
    offset.set(contentOffset.y);
  });

  const column = [
    styles.column,
    { maxWidth, paddingLeft: edge + insets.left, paddingRight: edge + insets.right },
  ];
  const top = insets.top + SPACING.lg;
  const bottom = insets.bottom + (tabBarHidden ? TAB_BAR_ROOM : SPACING.xxl);
  const isCrowded = !tabBarHidden && (edge < SPACING.xl || title.length > 12);

  return (
    <View role="main" aria-label={title} style={[styles.page, { backgroundColor: colors.page }]}>
      {pinned ? <View style={[column, styles.pinned, { paddingTop: top }]}>{pinned}</View> : null}
      <Animated.ScrollView
        ref={scrollRef}
        onScroll={onScroll}
        scrollEventThrottle={16}
        keyboardShouldPersistTaps="handled"
        automaticallyAdjustKeyboardInsets
        contentContainerStyle={[
          column,
          styles.content,
          { paddingTop: pinned ? SPACING.sm : top, paddingBottom: bottom },
        ]}
      >
        {header ?? (
          <View style={styles.header}>
            {!tabBarHidden && (
              <RoundButton icon={ChevronLeft} label={t('common.back')} onPress={leaveScreen} />
            )}
            <Txt variant={isCrowded ? 'title' : 'largeTitle'} role="heading" style={styles.title}>
              {title}
            </Txt>
            {action}
          </View>
        )}
        {children}
      </Animated.ScrollView>
      {!pinned && <ClockBlur offset={offset} />}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  column: { width: '100%', alignSelf: 'center' },
  pinned: { paddingBottom: SPACING.sm },
  content: { gap: SPACING.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
});
