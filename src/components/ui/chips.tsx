import { StyleSheet, View } from 'react-native';

import { RADII, SPACING, useColors } from '@/constants/theme';

import type { ChoiceProps } from './option';
import { OptionButton } from './option-button';

export function Chips<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  const colors = useColors();
  const chosen = { backgroundColor: colors.chosen, borderColor: colors.accent };
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {options.map((option) => (
        <OptionButton
          key={option.value}
          option={option}
          isChosen={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles.chip, option.value === value ? chosen : { borderColor: colors.hairline }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  chip: { minHeight: 48, gap: 6, paddingHorizontal: SPACING.sm, borderWidth: 2, borderRadius: RADII.control },
});
