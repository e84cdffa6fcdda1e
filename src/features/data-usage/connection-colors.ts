import { SWATCHES, tonesOf, useColors } from '@/constants/theme';

import type { Connection } from './buckets';

export function useConnectionColors(): Record<Connection, string> {
  const { scheme } = useColors();
  return {
    wifi: tonesOf(SWATCHES.slate, scheme).fill,
    cellular: tonesOf(SWATCHES.rust, scheme).fill,
    wired: tonesOf(SWATCHES.moss, scheme).fill,
  };
}
