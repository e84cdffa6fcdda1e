import type { CpuCounters } from '@/metrics/snapshot';

// user nice system idle, then iowait irq softirq steal where the kernel has them. The guest columns
// that follow are already inside user and nice.
const N = ' +(\\d{1,19})';
const LINE = new RegExp(`^cpu(\\d{0,5})${N.repeat(4)}${`(?:${N})?`.repeat(4)}(?= |$)`, 'gm');

export function parseStat(text: string): CpuCounters | undefined {
  let total;
  const cores = [];
  for (const row of text.matchAll(LINE)) {
    const busy = [+row[2]!, +row[3]!, +row[4]!, +(row[7] ?? 0), +(row[8] ?? 0), +(row[9] ?? 0)];
    const idle = [+row[5]!, +(row[6] ?? 0)];
    if (row[1]) cores.push({ id: row[1], busy, idle });
    else total = { busy, idle };
  }
  return total && { method: 'ticks', bits: 64, total, cores };
}
