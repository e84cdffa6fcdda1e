import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IsShowing } from '@/hooks/use-focused-store';

function FocusLayout({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused();
  return (
    <IsShowing value={isFocused}>
      <View style={[styles.screen, !isFocused && styles.behind]}>{children}</View>
    </IsShowing>
  );
}

/** A navigator's `screenLayout`: tells each screen whether it is showing. */
export function withFocus({ children }: { children: ReactNode }) {
  return <FocusLayout>{children}</FocusLayout>;
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  // A browser stacks the tabs' screens, and the keyboard would reach the controls of those behind.
  behind: process.env.EXPO_OS === 'web' ? { display: 'none' } : {},
});
