import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useColors } from '@/constants/theme';

import { TIME_AXIS_HEIGHT } from './plot-size';

const GLIDE = { duration: 70 };
const DOT = 12;

export function CursorRule({ x }: { x: number }) {
  const { quiet } = useColors();
  const place = useAnimatedStyle(() => ({ transform: [{ translateX: withTiming(x, GLIDE) }] }));
  return <Animated.View testID="graph-cursor" style={[styles.rule, { backgroundColor: quiet }, place]} />;
}

export function CursorDot({ x, y, color }: { x: number; y: number; color: string }) {
  const { card } = useColors();
  const place = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(x, GLIDE) }, { translateY: withTiming(y, GLIDE) }],
  }));
  return <Animated.View style={[styles.dot, { borderColor: color, backgroundColor: card }, place]} />;
}

const styles = StyleSheet.create({
  rule: { position: 'absolute', left: -0.5, width: 1, top: 0, bottom: TIME_AXIS_HEIGHT },
  dot: {
    position: 'absolute',
    left: -DOT / 2,
    top: -DOT / 2,
    width: DOT,
    height: DOT,
    borderRadius: DOT / 2,
    borderWidth: 2.5,
  },
});
