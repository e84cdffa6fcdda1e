import { GROUPS, type Group } from '@/metrics/kinds';

import { usePreference } from './preferences';

/** Every group once, in the owner's order. */
export function useCardOrder(): Group[] {
  return [...new Set([...usePreference('cardOrder'), ...GROUPS])];
}
