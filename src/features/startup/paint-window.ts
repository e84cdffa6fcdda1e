import { setBackgroundColorAsync } from 'expo-system-ui';

import type { Theme } from '@/constants/theme';

/** Colours what the system draws behind and around the app's views. */
export function paintWindow({ page }: Theme): void {
  void setBackgroundColorAsync(page);
}
