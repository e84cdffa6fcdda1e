import { batteryValues, diskSpaceValues, memoryValues, sensorValues } from './levels';
import { stepNetwork, type NetworkBaseline } from './network-steps';
import { cpuValues, diskRateValues, networkRateValues } from './rates';
import type { Absence } from './reading';
import {
  absenceOf,
  isSensorPart,
  THERMAL_STATES,
  type Clock,
  type CpuCounters,
  type DiskCounters,
  type Part,
  type Snapshot,
} from './snapshot';
import { dropImplausible, type Values } from './values';

/** The counters that the next reading of a part is compared with. */
export interface Baseline {
  clock: Clock;
  cpu?: CpuCounters;
  diskIO?: DiskCounters;
  network?: NetworkBaseline;
}

export interface Measurement {
  values: Values;
  baseline?: Baseline;
  /** The values come from a stand-in for the real counter. */
  estimated?: boolean;
}

function measureCounters(part: Part, snapshot: Snapshot, clock: Clock, earlier?: Baseline) {
  const previous = earlier?.clock.bootId === clock.bootId ? earlier : undefined;
  const elapsedMs = clock.elapsedMs - (previous?.clock.elapsedMs ?? 0);
  const { cpu, diskIO, network } = snapshot;
  if (part === 'cpu' && cpu) {
    const values = cpuValues(previous?.cpu, cpu, elapsedMs);
    return { values, baseline: { clock, cpu }, estimated: cpu.method === 'residency' };
  }
  if (part === 'diskIO' && diskIO) {
    return { values: diskRateValues(previous?.diskIO, diskIO, elapsedMs), baseline: { clock, diskIO } };
  }
  if (part === 'network' && network) {
    const step = stepNetwork(previous?.network, clock, network);
    const baseline = { clock, network: step.baseline };
    return { values: networkRateValues(step), baseline, estimated: network.estimated };
  }
}

function measurePart(part: Part, snapshot: Snapshot, previous?: Baseline): Measurement | Absence {
  const { clock, memory, diskSpace, battery, thermal } = snapshot;
  if (isSensorPart(part)) {
    const samples = snapshot.samples.filter((sample) => sample.kind === part);
    if (samples.length > 0) return { values: sensorValues(part, samples) };
  }
  if (part === 'memory' && memory) return { values: memoryValues(memory) };
  if (part === 'diskSpace' && diskSpace) return { values: diskSpaceValues(diskSpace) };
  if (part === 'battery' && battery) return { values: batteryValues(battery) };
  if (part === 'thermal' && thermal) return { values: { thermal: THERMAL_STATES.indexOf(thermal) } };
  return (clock && measureCounters(part, snapshot, clock, previous)) ?? absenceOf(snapshot, part);
}

/** Turns one part of a snapshot, and the baseline from the reading before it, into values. */
export function measure(part: Part, snapshot: Snapshot, previous?: Baseline): Measurement | Absence {
  const result = measurePart(part, snapshot, previous);
  if (typeof result !== 'string') dropImplausible(result.values);
  return result;
}
