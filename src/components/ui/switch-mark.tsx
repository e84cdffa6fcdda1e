import { Host, Switch } from '@expo/ui';

import { useColors } from '@/constants/theme';

export interface SwitchMarkProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The platform's own switch. */
export function SwitchMark({ value, onChange }: SwitchMarkProps) {
  const colors = useColors();
  return (
    <Host matchContents colorScheme={colors.scheme} seedColor={colors.accent}>
      <Switch value={value} onValueChange={onChange} />
    </Host>
  );
}
