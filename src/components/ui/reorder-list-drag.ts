import { useEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import type Animated from 'react-native-reanimated';
import {
  clamp,
  measure,
  scrollTo,
  useAnimatedReaction,
  useFrameCallback,
  useScrollOffset,
  useSharedValue,
  type AnimatedRef,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { selectionHaptic, tapHaptic } from './haptics';

/** A finger this near the top or the foot of the scroll view scrolls it, faster the nearer it is. */
const EDGE = 96;
const FASTEST_POINTS_PER_MS = 0.9;
const LONGEST_FRAME_MS = 50;

export function moved<Item>(items: readonly Item[], from: number, to: number): Item[] {
  'worklet';
  const rest = items.slice();
  rest.splice(to, 0, ...rest.splice(from, 1));
  return rest;
}

interface Options {
  keys: string[];
  /** From one row's top to the next. */
  pitch: number;
  scrollRef?: AnimatedRef<Animated.ScrollView>;
  onDrop: (keys: string[]) => void;
}

export type Drag = ReturnType<typeof useDrag>;

/** The drag runs on the UI thread and renders nothing: React hears only of the drop. */
export function useDrag({ keys, pitch, scrollRef, onDrop }: Options) {
  const order = useSharedValue(keys);
  const held = useSharedValue<string | null>(null);
  const heldTop = useSharedValue(0);
  const start = useSharedValue({ order: keys, top: 0, scroll: 0, viewTop: 0, viewFoot: Infinity });
  const finger = useSharedValue({ travel: 0, y: 0 });
  const scroll = useScrollOffset(scrollRef);
  const lowestTop = (keys.length - 1) * pitch;

  useEffect(() => order.set(keys), [keys, order]);

  useAnimatedReaction(
    () =>
      held.get() === null ? null : start.get().top + finger.get().travel + scroll.get() - start.get().scroll,
    (top) => {
      const key = held.get();
      if (top === null || key === null) return;
      heldTop.set(clamp(top, 0, lowestTop));
      const from = order.get().indexOf(key);
      const to = Math.round(heldTop.get() / pitch);
      if (from === to || from < 0) return;
      order.set(moved(order.get(), from, to));
      scheduleOnRN(selectionHaptic);
    },
  );

  const edgeScroll = useFrameCallback(({ timeSincePreviousFrame }) => {
    if (!scrollRef || held.get() === null) return;
    const { travel, y } = finger.get();
    const { viewTop, viewFoot } = start.get();
    // A row picked up near an edge scrolls only once it is moved towards that edge.
    const up = travel < 0 && heldTop.get() > 0 ? clamp(viewTop + EDGE - y, 0, EDGE) : 0;
    const down = travel > 0 && heldTop.get() < lowestTop ? clamp(y - viewFoot + EDGE, 0, EDGE) : 0;
    if (up === down) return;
    const elapsed = Math.min(timeSincePreviousFrame ?? 0, LONGEST_FRAME_MS);
    const step = ((down - up) / EDGE) * FASTEST_POINTS_PER_MS * elapsed;
    scrollTo(scrollRef, 0, Math.max(0, scroll.get() + step), false);
  }, false);

  const lift = () => {
    tapHaptic();
    edgeScroll.setActive(true);
  };
  const release = (dropped: string[] | null) => {
    edgeScroll.setActive(false);
    if (dropped) onDrop(dropped);
  };

  const gestureFor = (key: string) =>
    Gesture.Pan()
      .withTestId(`reorder-${key}`)
      .minDistance(0)
      .onStart(({ absoluteY }) => {
        if (held.get() !== null) return;
        const view = scrollRef && measure(scrollRef);
        const top = order.get().indexOf(key) * pitch;
        start.set({
          order: order.get(),
          top,
          scroll: scroll.get(),
          viewTop: view ? view.pageY : 0,
          viewFoot: view ? view.pageY + view.height : Infinity,
        });
        finger.set({ travel: 0, y: absoluteY });
        heldTop.set(top);
        held.set(key);
        scheduleOnRN(lift);
      })
      .onUpdate(({ translationY, absoluteY }) => {
        if (held.get() === key) finger.set({ travel: translationY, y: absoluteY });
      })
      .onEnd(({ translationY }, isFinished) => {
        if (held.get() !== key) return;
        held.set(null);
        const began = start.get();
        const top = clamp(began.top + translationY + scroll.get() - began.scroll, 0, lowestTop);
        const from = began.order.indexOf(key);
        const to = isFinished ? Math.round(top / pitch) : from;
        const dropped = moved(began.order, from, to);
        order.set(dropped);
        scheduleOnRN(release, from === to ? null : dropped);
      });

  return { order, held, heldTop, gestureFor };
}
