import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, type PanGesture } from 'react-native-gesture-handler';

import { TARGET, useColors } from '@/constants/theme';

import { sliderProps } from './input-props';

interface Props {
  name: string;
  index: number;
  total: number;
  gesture: PanGesture;
  onMove: (to: number) => void;
  testID: string;
}

/** Also a slider, so that arrow keys and a screen reader's swipes move the row and its new place is spoken. */
export function Grip({ name, index, total, gesture, onMove, testID }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const moveTo = (to: number) => {
    if (to !== index && to >= 0 && to < total) onMove(to);
  };

  const ends = { Home: () => moveTo(0), End: () => moveTo(total - 1) };
  return (
    <GestureDetector gesture={gesture}>
      <View
        {...sliderProps((by) => moveTo(index - by), ends)}
        collapsable={false}
        aria-orientation="vertical"
        testID={testID}
        aria-label={t('common.reorder.label', { name })}
        aria-valuemin={1}
        aria-valuemax={total}
        aria-valuenow={total - index}
        aria-valuetext={t('common.reorder.position', { place: index + 1, total })}
        style={styles.grip}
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
