import type { Range } from '@/metrics/time';

import { useEntitlement } from './entitlement';

export const FREE_STATUS_ITEMS = 3;

export type Feature =
  | `range:${Range}`
  | `memory:${'overview' | 'swap' | 'pressure'}`
  | `widget:${'small' | 'medium' | 'large'}`
  | 'usageByDay'
  | 'moreStatusItems';

const FREE: ReadonlySet<Feature> = new Set(['range:live', 'range:1h', 'memory:overview', 'widget:small']);

export function isAllowed(feature: Feature, isPro = useEntitlement.getState().isPro): boolean {
  return isPro || FREE.has(feature);
}

/** `isAllowed` for components: the function changes when Pro does. */
export function useGate(): (feature: Feature) => boolean {
  const isPro = useEntitlement((entitlement) => entitlement.isPro);
  return (feature) => isAllowed(feature, isPro);
}
