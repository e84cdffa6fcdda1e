import { GlassView, isLiquidGlassAvailable } from 'expo-glass-effect';
import type { LucideIcon } from 'lucide-react-native';
import { use } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DURATION, RADII, SPACING, useColors } from '@/constants/theme';

import { TAB_BAR_ROOM, TabBarHidden } from './tab-bar-shift';
import { Tappable } from './tappable';
import { Txt } from './txt';

interface Props {
  tabs: { name: string; label: string; icon: LucideIcon }[];
  current: string | undefined;
  onChoose: (name: string) => void;
}

export function TabCapsule({ tabs, current, onChoose }: Props) {
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  const hidden = use(TabBarHidden);
  const slide = useAnimatedStyle(() => {
    const isHidden = hidden?.get();
    const duration = isHidden ? DURATION.out : DURATION.in;
    return { transform: [{ translateY: withTiming(isHidden ? TAB_BAR_ROOM + bottom : 0, { duration }) }] };
  });
  const hasGlass = isLiquidGlassAvailable();
  const plain = { backgroundColor: colors.card, borderColor: colors.hairline, boxShadow: colors.floatShadow };

  return (
    <Animated.View style={[styles.anchor, { bottom: bottom + SPACING.lg }, slide]}>
      <View role="tablist" style={[styles.capsule, !hasGlass && [styles.outlined, plain]]}>
        {hasGlass && <GlassView colorScheme={colors.scheme} style={styles.glass} />}
        {tabs.map(({ name, label, icon: Icon }) => (
          <Tappable
            key={name}
            role="tab"
            aria-label={label}
            aria-selected={name === current}
            onPress={() => onChoose(name)}
            onFocus={() => hidden?.set(false)}
            style={[styles.tab, name === current && { backgroundColor: colors.chosen }]}
          >
            <Icon size={22} color={colors.text} />
            {name === current && <Txt maxFontSizeMultiplier={1.1}>{label}</Txt>}
          </Tappable>
        ))}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', alignSelf: 'center' },
  capsule: { flexDirection: 'row', gap: SPACING.xs, padding: SPACING.sm, borderRadius: RADII.round },
  outlined: { borderWidth: 1 },
  glass: { position: 'absolute', inset: 0, borderRadius: RADII.round },
  tab: {
    height: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.round,
  },
});
