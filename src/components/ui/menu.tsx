import { Host, Picker } from '@expo/ui';

import { useColors } from '@/constants/theme';

import type { ChoiceProps } from './option';

export type MenuProps<Value> = ChoiceProps<Value> & { value: Value };

/** The platform's own menu. */
export function Menu<Value extends string | number>({ options, value, onChange }: MenuProps<Value>) {
  const colors = useColors();
  return (
    <Host matchContents colorScheme={colors.scheme} seedColor={colors.accent}>
      <Picker selectedValue={value} onValueChange={onChange}>
        {options.map((option) => (
          <Picker.Item key={option.value} label={option.label} value={option.value} />
        ))}
      </Picker>
    </Host>
  );
}
