import type { Missing, SensorPart, SensorSample } from '@/metrics/snapshot';

import { UNAVAILABLE } from './readers';

const UNITS: Record<SensorPart, string> = { cpuTemp: '°C', fan: 'rpm', gpu: '%', btBattery: '%' };

/** Names come from firmware and from strangers' devices; one that is too long would void the whole reply. */
const MAX_NAME_LENGTH = 128;

export function sample(
  kind: SensorPart,
  id: string,
  value?: number | null,
  label?: string | null,
): SensorSample {
  return {
    kind,
    sourceId: id.slice(0, MAX_NAME_LENGTH),
    value: Number.isFinite(value) ? value! : null,
    unit: UNITS[kind],
    label: label?.slice(0, MAX_NAME_LENGTH) || undefined,
  };
}

export function someOr(samples: SensorSample[], missing: Missing = UNAVAILABLE): SensorSample[] | Missing {
  return samples.length > 0 ? samples : missing;
}
