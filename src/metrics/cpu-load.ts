import type { CpuCounters } from './snapshot';

type TickCounters = Extract<CpuCounters, { method: 'ticks' }>;
type Residency = Extract<CpuCounters, { method: 'residency' }>;
type Ticks = TickCounters['total'];

interface Spent {
  busy: number;
  idle: number;
}

/** Percentages. Undefined where no time passed, or a core has no earlier reading. */
interface CpuLoad {
  total: number | undefined;
  cores: { id: string; percent: number | undefined }[];
}

/** A sleeping core books its idle time when it wakes, so it can run this far ahead of the clock. */
const RESIDENCY_SLACK = 1.5;

function advance(before: number[], after: number[], bits: number): number {
  let sum = 0;
  for (let state = 0; state < after.length; state++) {
    const delta = after[state]! - (before[state] ?? Infinity);
    // A small step back (Linux's iowait does it) counts as 0; a 32-bit counter that fell far has wrapped.
    if (delta > 0) sum += delta;
    else if (bits === 32 && delta < -(2 ** 31) && delta > -(2 ** 32)) sum += delta + 2 ** 32;
  }
  return sum;
}

function percentOf(spent: Spent | undefined): number | undefined {
  if (!spent || spent.busy + spent.idle <= 0) return undefined;
  return (spent.busy / (spent.busy + spent.idle)) * 100;
}

function combine(cores: { id: string; spent: Spent | undefined }[], total?: Spent): CpuLoad {
  const sum = { busy: 0, idle: 0 };
  for (const { spent } of cores) {
    sum.busy += spent?.busy ?? 0;
    sum.idle += spent?.idle ?? 0;
  }
  return {
    total: percentOf(total ?? sum),
    cores: cores.map(({ id, spent }) => ({ id, percent: percentOf(spent) })),
  };
}

function loadFromTicks(before: TickCounters, after: TickCounters): CpuLoad {
  const spend = (from: Ticks, to: Ticks): Spent => ({
    busy: advance(from.busy, to.busy, after.bits),
    idle: advance(from.idle, to.idle, after.bits),
  });
  const earlier = new Map(before.cores.map((core) => [core.id, core]));
  const cores = after.cores.map((core) => {
    const from = earlier.get(core.id);
    return { id: core.id, spent: from && spend(from, core) };
  });
  // The system's total jumps when a core goes on or off line; the cores seen both times do not.
  const sameCores = earlier.size === cores.length && cores.every((core) => core.spent);
  return combine(cores, sameCores ? spend(before.total, after.total) : undefined);
}

function loadFromResidency(before: Residency, after: Residency, elapsedMs: number): CpuLoad {
  const earlier = new Map(before.cores.map((core) => [core.id, core.idleMs]));
  const cores = after.cores.map(({ id, idleMs }) => {
    const idle = (idleMs ?? NaN) - (earlier.get(id) ?? NaN);
    // No idle time at all may be full load or a core asleep throughout, so it says nothing.
    const isSane = idle > 0 && idle <= elapsedMs * RESIDENCY_SLACK;
    const bounded = Math.min(idle, elapsedMs);
    return { id, spent: isSane ? { busy: elapsedMs - bounded, idle: bounded } : undefined };
  });
  const load = combine(cores);
  const speaking = cores.filter((core) => core.spent).length;
  return speaking * 2 >= cores.length ? load : { ...load, total: undefined };
}

export function cpuLoad(before: CpuCounters, after: CpuCounters, elapsedMs: number): CpuLoad {
  if (before.method === 'ticks' && after.method === 'ticks') return loadFromTicks(before, after);
  if (before.method === 'residency' && after.method === 'residency') {
    return loadFromResidency(before, after, elapsedMs);
  }
  return { total: undefined, cores: [] };
}
