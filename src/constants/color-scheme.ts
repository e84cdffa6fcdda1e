import { useColorScheme } from 'react-native';
import { create } from 'zustand';

export type ColorScheme = 'light' | 'dark';
export const SCHEME_CHOICES = ['system', 'light', 'dark'] as const;
type SchemeChoice = (typeof SCHEME_CHOICES)[number];

const useSchemeChoice = create<SchemeChoice>(() => 'system');

export function chooseScheme(choice: SchemeChoice): void {
  useSchemeChoice.setState(choice, true);
}

export function useActiveScheme(): ColorScheme {
  const system = useColorScheme();
  const choice = useSchemeChoice();
  if (choice !== 'system') return choice;
  return system === 'dark' ? 'dark' : 'light';
}
