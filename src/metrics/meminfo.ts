import type { MemorySizes } from './snapshot';

const LINE =
  /^(Mem(?:Total|Free|Available)|Buffers|Cached|SReclaimable|Shmem|AnonPages|Unevictable|SUnreclaim|KernelStack|PageTables|Swap(?:Total|Free)|Zswap): *(\d{1,15}) kB/gm;

function sum(...sizes: (number | undefined)[]): number | undefined {
  return sizes.reduce((total, size) => (size === undefined ? total : (total ?? 0) + size), undefined);
}

/** Reads Linux's and Android's /proc/meminfo. Undefined if it does not say how much memory is in use. */
export function parseMeminfo(text: string): MemorySizes | undefined {
  const size: Record<string, number | undefined> = {};
  for (const [, key, kibibytes] of text.matchAll(LINE)) size[key!] = Number(kibibytes) * 1024;

  const { MemTotal: total, MemFree: free, SwapTotal: swapTotal, SwapFree: swapFree } = size;
  const cached = size.Cached === undefined ? undefined : sum(size.Cached, size.Buffers, size.SReclaimable);
  // Before Linux 3.14 there is no MemAvailable. Shared memory is listed as cache but cannot be dropped.
  const estimate =
    free === undefined || cached === undefined ? undefined : free + Math.max(0, cached - (size.Shmem ?? 0));
  const available = size.MemAvailable ?? estimate;
  if (!total || available === undefined) return undefined;

  const hasSwap = swapTotal !== undefined && swapFree !== undefined;
  return {
    total,
    available: Math.min(available, total),
    app: size.AnonPages,
    wired: sum(size.Unevictable, size.SUnreclaim, size.KernelStack, size.PageTables),
    compressed: size.Zswap,
    cached,
    swapTotal: hasSwap ? swapTotal : undefined,
    swapUsed: hasSwap ? Math.max(0, swapTotal - swapFree) : undefined,
  };
}
