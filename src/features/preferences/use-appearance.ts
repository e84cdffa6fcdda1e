import { useShallow } from 'zustand/react/shallow';

import { tonesOf, useColors, type Tones } from '@/constants/theme';
import type { GraphType, Kind } from '@/metrics/kinds';
import type { UnitChoices } from '@/metrics/units';

import { usePreference, usePreferences } from './preferences';

export function useUnitChoices(): UnitChoices {
  return usePreferences(useShallow(({ tempUnit, netUnit }) => ({ tempUnit, netUnit })));
}

/** The owner's colour for a kind, legible on the present scheme, and its graph type. */
export function useKindLook(kind: Kind): { tones: Tones; graphType: GraphType } {
  const { color, graphType } = usePreference(`metric.${kind}`);
  return { tones: tonesOf(color, useColors().scheme), graphType };
}
