import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, TARGET, useColors } from '@/constants/theme';

import { Tappable, type TappableProps } from './tappable';
import { Note, Txt } from './txt';

export interface RowProps {
  label: string;
  note?: string;
  icon?: LucideIcon;
  iconColor?: string;
  /** What stands at the row's end. */
  children?: ReactNode;
}

export function Row({ label, note, icon: Icon, iconColor, children }: RowProps) {
  const colors = useColors();
  return (
    <View style={styles.row}>
      {Icon && <Icon size={20} color={iconColor ?? colors.quiet} />}
      <View style={styles.words}>
        <Txt>{label}</Txt>
        <Note>{note}</Note>
      </View>
      {children}
    </View>
  );
}

/** A row that leads to another screen. */
export function LinkRow({
  onPress,
  testID,
  children,
  ...row
}: RowProps & Pick<TappableProps, 'onPress' | 'testID'>) {
  const colors = useColors();
  return (
    <Tappable onPress={onPress} testID={testID}>
      <Row {...row}>
        {children}
        <ChevronRight size={18} color={colors.quiet} />
      </Row>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  words: { flex: 1 },
});
