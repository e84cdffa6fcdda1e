import { useState, type ReactNode } from 'react';
import Animated, { useReducedMotion, type CSSAnimationKeyframes } from 'react-native-reanimated';

import { DURATION } from '@/constants/theme';

import { lengthOf, type TimeWindow } from './time-window';

interface Props {
  /** The plot fades in when this changes. */
  subject: string;
  /** The plot glides along when this moves on. */
  liveView: TimeWindow | undefined;
  width: number;
  children: ReactNode;
}

const FADE: CSSAnimationKeyframes = { from: { opacity: 0 } };

/** An animation starts again only when its keyframes differ, so every other glide ends at its own point. */
function glideFrom(translateX: number, count: number): CSSAnimationKeyframes {
  return {
    from: { transform: [{ translateX }] },
    [count % 2 ? '99%' : '100%']: { transform: [{ translateX: 0 }] },
  };
}

/** These are CSS animations, whose frames run no JavaScript. */
export function PlotMotion({ subject, liveView, width, children }: Props) {
  const isStill = useReducedMotion();
  const [glide, setGlide] = useState({ end: liveView?.to, pixels: 0, count: 0 });
  if (liveView?.to !== glide.end) {
    const share = liveView && glide.end ? (liveView.to - glide.end) / lengthOf(liveView) : 0;
    const pixels = share > 0 && share <= 0.1 ? share * width : 0;
    setGlide({ end: liveView?.to, pixels, count: glide.count + 1 });
  }
  const play = (animationName: CSSAnimationKeyframes) =>
    !isStill && { animationName, animationDuration: DURATION.in };
  return (
    <Animated.View key={subject} style={play(FADE)}>
      <Animated.View style={glide.pixels > 0 && play(glideFrom(glide.pixels, glide.count))}>
        {children}
      </Animated.View>
    </Animated.View>
  );
}
