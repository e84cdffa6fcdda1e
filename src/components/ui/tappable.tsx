import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { DURATION } from '@/constants/theme';

import { tapHaptic } from './haptics';
import { keyProps } from './input-props';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface TappableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it shrinks a little under a finger, with a light haptic. */
export function Tappable({ onPress, style, role = 'button', disabled, ...rest }: TappableProps) {
  const scale = useSharedValue(1);
  const shrink = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  // react-native-web gives the space bar to buttons alone; switches, radios and tabs need it too.
  const keys = role !== 'button' && !disabled && keyProps({ ' ': onPress });
  return (
    <AnimatedPressable
      role={role}
      disabled={disabled}
      onPressIn={() => scale.set(withTiming(0.97, { duration: DURATION.out / 2 }))}
      onPressOut={() => scale.set(withTiming(1, { duration: DURATION.out }))}
      onPress={() => {
        tapHaptic();
        onPress();
      }}
      style={[style, disabled && { opacity: 0.5 }, shrink]}
      {...keys}
      {...rest}
    />
  );
}
