import { StyleSheet, View } from 'react-native';

import { RADII, TARGET, useColors } from '@/constants/theme';

import type { ChoiceProps } from './option';
import { OptionButton } from './option-button';

interface Props<Value> extends ChoiceProps<Value> {
  iconOnly?: boolean;
}

export function Segments<Value extends string | number>(props: Props<Value>) {
  const { label, options, value, onChange, iconOnly } = props;
  const colors = useColors();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, { backgroundColor: colors.recessed }]}>
      {options.map((option) => (
        <OptionButton
          key={option.value}
          option={option}
          iconOnly={iconOnly}
          isChosen={option.value === value}
          onPress={() => onChange(option.value)}
          style={[
            styles.segment,
            {
              borderColor: colors.recessed,
              backgroundColor: option.value === value ? colors.thumb : undefined,
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: RADII.round },
  // The inset is a border, so the whole height of the track takes the tap.
  segment: { minHeight: TARGET, gap: 3, borderWidth: 4, borderRadius: RADII.round },
});
