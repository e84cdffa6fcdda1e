import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { GestureDetector, type PanGesture } from 'react-native-gesture-handler';

import { TARGET, useColors } from '@/constants/theme';

interface Props {
  name: string;
  index: number;
  total: number;
  gesture: PanGesture;
  onMove: (to: number) => void;
  testID: string;
}

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Also a slider, so that arrow keys and a screen reader's swipes move the row and its new place is spoken. */
export function Grip({ name, index, total, gesture, onMove, testID }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const moveTo = (to: number) => {
    if (to !== index && to >= 0 && to < total) onMove(to);
  };

  const keys = Platform.OS === 'web' && {
    'aria-orientation': 'vertical',
    onKeyDown: (event: KeyboardEvent) => {
      const to = { ArrowUp: index - 1, ArrowDown: index + 1, Home: 0, End: total - 1 }[event.key];
      if (to === undefined) return;
      event.preventDefault();
      moveTo(to);
    },
  };

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        collapsable={false}
        role="slider"
        tabIndex={0}
        testID={testID}
        aria-label={t('common.reorder.label', { name })}
        aria-valuemin={1}
        aria-valuemax={total}
        aria-valuenow={total - index}
        aria-valuetext={t('common.reorder.position', { place: index + 1, total })}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          moveTo(nativeEvent.actionName === 'increment' ? index - 1 : index + 1)
        }
        style={styles.grip}
        {...keys}
      >
        <GripVertical size={18} color={colors.text} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  grip: {
    width: TARGET,
    minHeight: TARGET,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    cursor: 'pointer',
  },
});
