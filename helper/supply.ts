import type { BatteryState, Missing } from '@/metrics/snapshot';

import { UNAVAILABLE } from './readers';

interface Capacity {
  full?: number;
  design?: number;
}

export interface Pack extends Pick<BatteryState, 'level' | 'state' | 'cycles'> {
  /** The same battery in each unit that it reports, most trusted first. The list has one order for all. */
  capacities: Capacity[];
}

/** The state of the whole is the first of these that any battery is in. */
const STATE_ORDER = ['discharging', 'charging', 'notCharging', 'full'] as const;

const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

/** The packs' capacities in the first unit in which all of them have the given fields. */
function inOneUnit(packs: Pack[], ...fields: (keyof Capacity)[]) {
  return packs[0]!.capacities
    .map((_, unit) => packs.map((pack) => pack.capacities[unit]!))
    .find((all) => all.every((capacity) => fields.every((field) => (capacity[field] ?? 0) > 0)));
}

function combinedLevel(packs: Pack[]): number | undefined {
  if (packs.length === 0) return undefined;
  const weights = inOneUnit(packs, 'full')?.map(({ full }) => full!) ?? packs.map(() => 1);
  const level = sum(packs.map((pack, index) => Math.min(100, pack.level!) * weights[index]!)) / sum(weights);
  return Math.round(level * 10) / 10;
}

/** A machine's batteries as one supply. */
export function combinePacks(packs: Pack[]): BatteryState | Missing {
  if (packs.length === 0) return UNAVAILABLE;
  const capacities = inOneUnit(packs, 'full', 'design');
  return {
    level: combinedLevel(packs.filter(({ level }) => level !== undefined && level >= 0)),
    state: STATE_ORDER.find((state) => packs.some((pack) => pack.state === state)),
    fullCapacity: capacities && sum(capacities.map(({ full }) => full!)),
    designCapacity: capacities && sum(capacities.map(({ design }) => design!)),
    // Firmware that does not count cycles reports 0 or -1.
    cycles: Math.max(0, ...packs.map(({ cycles }) => cycles ?? 0)) || undefined,
  };
}
