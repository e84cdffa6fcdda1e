import { useLayoutEffect, useRef } from 'react';
import { useAnimatedStyle, useSharedValue, withSequence, withTiming } from 'react-native-reanimated';

import { DURATION } from '@/constants/theme';

import { lengthOf, type TimeWindow } from './time-window';

const AT_ONCE = { duration: 0 };
const EASE = { duration: DURATION.in };

/** Fades a plot in when its `subject` changes, and glides it along when a live window moves on. */
export function usePlotMotion(subject: string, liveView: TimeWindow | undefined, width: number) {
  const opacity = useSharedValue(0);
  const shift = useSharedValue(0);
  const lastEnd = useRef<number>(undefined);
  const end = liveView?.to;
  const pixelsPerMs = liveView ? width / lengthOf(liveView) : 0;

  useLayoutEffect(() => {
    opacity.set(withSequence(withTiming(0, AT_ONCE), withTiming(1, EASE)));
  }, [opacity, subject]);

  useLayoutEffect(() => {
    const moved = end && lastEnd.current ? (end - lastEnd.current) * pixelsPerMs : 0;
    lastEnd.current = end;
    if (moved <= 0 || moved > width / 10) return;
    shift.set(moved);
    shift.set(withTiming(0, EASE));
  }, [end, pixelsPerMs, shift, width]);

  return useAnimatedStyle(() => ({ opacity: opacity.get(), transform: [{ translateX: shift.get() }] }));
}
