import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { Note, Txt } from './txt';

interface Props {
  label: string;
  /** Small print under the content. */
  note?: string;
  children?: ReactNode;
}

/** Content under a label in small capitals. */
export function Block({ label, note, children }: Props) {
  return (
    <View style={styles.block}>
      <Txt variant="caps" tone="quiet" role="heading" aria-level={2}>
        {label}
      </Txt>
      {children}
      <Note>{note}</Note>
    </View>
  );
}

const styles = StyleSheet.create({ block: { gap: SPACING.sm } });
