import { cpuLoad } from './cpu-load';
import type { CounterStep, NetworkStep } from './network-steps';
import { hasValue, type Absence, type Reading } from './reading';
import type { CpuCounters, DiskCounters } from './snapshot';
import { SECOND } from './time';
import { plausible, type Values } from './values';

function sum(readings: Reading[], otherwise: Absence): Reading {
  const values = readings.filter(hasValue);
  return values.length > 0 ? values.reduce((total, value) => total + value) : otherwise;
}

export function cpuValues(before: CpuCounters | undefined, after: CpuCounters, elapsedMs: number): Values {
  const values: Values = {};
  if (after.method === 'residency') {
    const speeds = after.cores.map((core) => plausible('cpuClock', core.hertz)).filter(hasValue);
    if (speeds.length > 0) values.cpuClock = speeds.reduce((total, hertz) => total + hertz) / speeds.length;
    if (after.cores.every((core) => core.idleMs === undefined)) return values;
  }
  if (!before) {
    const cpuCore = after.cores.map(({ id }) => ({ id, reading: 'waiting' as const }));
    return { ...values, cpu: 'waiting', cpuBusiest: 'waiting', cpuCore };
  }
  const load = cpuLoad(before, after, elapsedMs);
  const cpuCore = load.cores.map(({ id, percent }) => ({ id, reading: plausible('cpuCore', percent) }));
  const busiest = Math.max(...load.cores.map((core) => core.percent ?? -1));
  return {
    ...values,
    cpu: plausible('cpu', load.total),
    cpuBusiest: plausible('cpuBusiest', busiest),
    cpuCore,
  };
}

export function diskRateValues(
  before: DiskCounters | undefined,
  after: DiskCounters,
  elapsedMs: number,
): Values {
  if (after.disks.length === 0) return {};
  if (!before) return { diskRead: 'waiting', diskWrite: 'waiting' };
  const earlier = new Map(before.disks.map((disk) => [disk.id, disk]));
  const rate = (counter: 'readBytes' | 'writtenBytes') =>
    sum(
      after.disks.map((disk) => {
        const bytes = disk[counter] - (earlier.get(disk.id)?.[counter] ?? NaN);
        return plausible('diskRead', (bytes * SECOND) / elapsedMs);
      }),
      'noValue',
    );
  return { diskRead: rate('readBytes'), diskWrite: rate('writtenBytes') };
}

export function networkRateValues({ links, baseline }: NetworkStep): Values {
  // A new interface's bytes belong to no known stretch of time, so they make no rate.
  const rate = ({ outcome, bytes, sinceMs }: CounterStep): Reading => {
    if (outcome === 'first' || outcome === 'new') return 'waiting';
    if (outcome !== 'moved') return 'noValue';
    return plausible('netDown', (bytes * SECOND) / (baseline.clock.elapsedMs - sinceMs));
  };
  const direction = (counter: 'rx' | 'tx') => {
    const each = links.map((step) => ({ id: step.link.id, reading: rate(step[counter]) }));
    const counted = each.filter((_, index) => links[index]!.link.counted).map((source) => source.reading);
    if (counted.length === 0) return { each, total: undefined };
    return { each, total: sum(counted, counted.includes('waiting') ? 'waiting' : 'noValue') };
  };
  const down = direction('rx');
  const up = direction('tx');
  return { netDown: down.total, linkDown: down.each, netUp: up.total, linkUp: up.each };
}
