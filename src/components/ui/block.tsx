import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { Note, Txt } from './txt';

interface Props {
  label: string;
  /** Stands at the end of the label's line. */
  aside?: ReactNode;
  /** Small print under the content. */
  note?: string;
  children?: ReactNode;
}

/** Content under a label in small capitals. */
export function Block({ label, aside, note, children }: Props) {
  return (
    <View style={styles.block}>
      <View style={styles.header}>
        <Txt variant="caps" tone="quiet" role="heading" aria-level={2} style={styles.label}>
          {label}
        </Txt>
        {aside}
      </View>
      {children}
      <Note>{note}</Note>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: SPACING.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  label: { flex: 1 },
});
