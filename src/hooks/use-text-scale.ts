import { useWindowDimensions } from 'react-native';

import { PAGE_TEXT_SCALE } from '@/constants/page-text-scale';

/** How much larger than usual the owner wants text, from 1 up. */
export function useTextScale(): number {
  return Math.max(1, useWindowDimensions().fontScale) * PAGE_TEXT_SCALE;
}

/** The window's width as text sees it: large text counts as a narrower window. */
export function useTextRoom(): number {
  return useWindowDimensions().width / useTextScale();
}

/** Whether text is so large that a label and its value need a line each. */
export function useIsCramped(): boolean {
  return useTextRoom() < 270;
}
