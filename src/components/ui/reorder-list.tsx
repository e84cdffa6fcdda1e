import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
  type AnimatedRef,
} from 'react-native-reanimated';

import { DURATION, RADII, SPACING, TARGET, useColors } from '@/constants/theme';

import { moved, useDrag, type Drag } from './reorder-list-drag';
import { Grip } from './reorder-list-grip';

const PADDING = 6;
const GAP = SPACING.sm;
const LEAST_HEIGHT = TARGET + 2 * PADDING;

interface Props<Item> {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  /** Names the row's grip for a screen reader. */
  labelOf: (item: Item) => string;
  /** What follows the grip, laid out in a row. */
  renderItem: (item: Item, index: number) => ReactNode;
  onReorder: (items: Item[]) => void;
  /** The scroll view around the list, which then scrolls when a row is dragged to its edge. */
  scrollRef?: AnimatedRef<Animated.ScrollView>;
}

/** Cards that are put in order by their grips, whose test ids are `grip-<key>`. */
export function ReorderList<Item>({ items, keyOf, labelOf, renderItem, onReorder, scrollRef }: Props<Item>) {
  // Large text makes rows taller. All take the height of the tallest.
  const [height, setHeight] = useState(LEAST_HEIGHT);
  const pitch = height + GAP;
  const keys = items.map(keyOf);
  const onDrop = (order: string[]) =>
    onReorder([...items].sort((a, b) => order.indexOf(keyOf(a)) - order.indexOf(keyOf(b))));
  const drag = useDrag({ keys, pitch, scrollRef, onDrop });

  return (
    <View role="list" style={{ height: Math.max(0, items.length * pitch - GAP) }}>
      {items.map((item, index) => {
        const key = keyOf(item);
        return (
          <MovingRow key={key} id={key} index={index} height={height} drag={drag} onOutgrow={setHeight}>
            <Grip
              name={labelOf(item)}
              index={index}
              total={items.length}
              gesture={drag.gestureFor(key)}
              onMove={(to) => onReorder(moved(items, index, to))}
              testID={`grip-${key}`}
            />
            {renderItem(item, index)}
          </MovingRow>
        );
      })}
    </View>
  );
}

interface RowProps {
  id: string;
  index: number;
  height: number;
  drag: Drag;
  onOutgrow: (grow: (height: number) => number) => void;
  children: ReactNode;
}

/** Placed by a transform alone, so the new order that React renders after a drop moves nothing. */
function MovingRow({ id, index, height, drag: { order, held, heldTop }, onOutgrow, children }: RowProps) {
  const colors = useColors();
  const isHeld = useDerivedValue(() => held.get() === id);
  // A number that changes only for the rows that move, so the others do no work during a drag.
  const top = useDerivedValue(() => {
    if (isHeld.get()) return heldTop.get();
    const slot = order.get().indexOf(id);
    return (slot < 0 ? index : slot) * (height + GAP);
  });
  const place = useAnimatedStyle(() => {
    const timing = { duration: DURATION.out };
    return {
      zIndex: isHeld.get() ? 1 : 0,
      transform: [
        { translateY: isHeld.get() ? top.get() : withTiming(top.get(), timing) },
        { scale: withTiming(isHeld.get() ? 1.03 : 1, timing) },
      ],
    };
  });
  const lifted = useAnimatedStyle(() => ({ opacity: isHeld.get() ? 1 : 0 }));

  return (
    <Animated.View
      role="listitem"
      onLayout={({ nativeEvent: { layout } }) =>
        onOutgrow((tallest) => Math.max(tallest, Math.round(layout.height)))
      }
      style={[
        styles.row,
        { minHeight: height, backgroundColor: colors.card, boxShadow: colors.cardShadow },
        place,
      ]}
    >
      <Animated.View
        style={[styles.lift, { borderColor: colors.accent, boxShadow: colors.floatShadow }, lifted]}
      />
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: PADDING,
    paddingRight: SPACING.sm,
    borderRadius: RADII.control,
  },
  lift: {
    position: 'absolute',
    inset: 0,
    borderWidth: 1,
    borderRadius: RADII.control,
    pointerEvents: 'none',
  },
});
