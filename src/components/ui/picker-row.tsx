import { Host, Picker } from '@expo/ui';
import { View } from 'react-native';

import { useColors } from '@/constants/theme';

import type { ChoiceProps } from './option';
import { Row } from './row';

/** A row with the platform's own menu at its end. */
export function PickerRow<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value> & { value: Value }) {
  const colors = useColors();
  // Picker takes no label. In a browser it is a <select>, which needs one.
  const nameSelect = (view: View | null) => {
    if (process.env.EXPO_OS !== 'web') return;
    (view as unknown as HTMLElement | null)?.querySelector('select')?.setAttribute('aria-label', label);
  };
  return (
    <Row label={label}>
      <View ref={nameSelect}>
        <Host matchContents colorScheme={colors.scheme} seedColor={colors.accent}>
          <Picker selectedValue={value} onValueChange={onChange}>
            {options.map((option) => (
              <Picker.Item key={option.value} label={option.label} value={option.value} />
            ))}
          </Picker>
        </Host>
      </View>
    </Row>
  );
}
