import MaskedView from '@react-native-masked-view/masked-view';
import { BlurView } from 'expo-blur';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING, useColors } from '@/constants/theme';

interface ClockBlurProps {
  offset: SharedValue<number>;
}

/** Keeps the system's clock readable once content scrolls under it. */
export function ClockBlur({ offset }: ClockBlurProps) {
  const colors = useColors();
  const height = useSafeAreaInsets().top + SPACING.lg;
  const fade = useAnimatedStyle(() => ({ opacity: Math.min(1, Math.max(0, offset.get() / SPACING.xl)) }));
  const mask = (
    <LinearGradient colors={[colors.page, 'transparent']} locations={[0.65, 1]} style={styles.fill} />
  );
  return (
    <Animated.View style={[styles.band, { height }, fade]}>
      <MaskedView maskElement={mask} style={styles.fill}>
        <BlurView intensity={80} tint={colors.scheme} style={styles.fill} />
      </MaskedView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  band: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  fill: { flex: 1 },
});
