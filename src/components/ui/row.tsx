import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, TARGET, useColors } from '@/constants/theme';
import { useIsCramped } from '@/hooks/use-text-scale';

import { Tappable, type TappableProps } from './tappable';
import { Note, Txt } from './txt';

export interface RowProps {
  label: string;
  note?: string;
  icon?: LucideIcon;
  iconColor?: string;
  /** Follows the label, or goes under it when text is large. */
  reading?: ReactNode;
  /** For a list that is only read, and needs no room for a thumb. */
  isDense?: boolean;
  /** What stands at the row's end. */
  children?: ReactNode;
}

export function Row({ label, note, icon: Icon, iconColor, reading, isDense, children }: RowProps) {
  const colors = useColors();
  const isCramped = useIsCramped();
  return (
    <View style={[styles.row, isDense && styles.dense]}>
      {Icon && <Icon size={20} color={iconColor ?? colors.quiet} />}
      <View style={styles.words}>
        <Txt style={styles.label}>{label}</Txt>
        <Note>{note}</Note>
        {isCramped && reading}
      </View>
      {!isCramped && reading}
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
  dense: { minHeight: 24, paddingVertical: 0 },
  label: { alignSelf: 'stretch' },
  words: { flex: 1, alignItems: 'flex-start' },
});
