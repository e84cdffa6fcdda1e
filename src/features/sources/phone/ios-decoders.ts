import * as v from 'valibot';

import { THERMAL_STATES, type CpuCounters, type LinkType, type MemorySizes } from '@/metrics/snapshot';
import { SECOND } from '@/metrics/time';

import { createBootTracker } from './boot-tracker';
import { toDiskSpace, type Decoders } from './device-source';
import { IOS, type IosReply } from './replies';

const IF_TYPE = { ethernet: 0x06, loopback: 0x18 };
const WIFI_NAME = 'en0';

function toCpu({ total, cores }: IosReply<'cpu'>): CpuCounters {
  const split = ({ user, system, nice, idle }: typeof total) => ({
    busy: [user, system, nice],
    idle: [idle],
  });
  return {
    method: 'ticks',
    bits: 32,
    total: split(total),
    cores: cores.map((core, index) => ({ id: `${index}`, ...split(core) })),
  };
}

/** Divided as Apple's Activity Monitor does: what apps have marked purgeable is cache. */
function toMemory(raw: IosReply<'memory'>): MemorySizes {
  return {
    total: raw.totalBytes,
    app: Math.max(0, raw.internalPages - raw.purgeablePages) * raw.pageBytes,
    wired: raw.wiredPages * raw.pageBytes,
    compressed: raw.compressorPages * raw.pageBytes,
    cached: (raw.externalPages + raw.purgeablePages) * raw.pageBytes,
    ...(raw.swapTotalBytes ? { swapTotal: raw.swapTotalBytes, swapUsed: raw.swapUsedBytes } : {}),
  };
}

/** AirDrop, the hotspot and the cable to a Mac are Ethernet too, so the type alone does not tell. */
function linkTypeOf(name: string, ifType: number, adapters: ReadonlySet<string>): LinkType {
  if (ifType === IF_TYPE.loopback) return 'loopback';
  if (name.startsWith('pdp_ip')) return 'cellular';
  if (ifType !== IF_TYPE.ethernet) return /^(utun|ipsec)/.test(name) ? 'vpn' : 'virtual';
  if (name === WIFI_NAME) return 'wifi';
  return adapters.has(name) ? 'wired' : 'virtual';
}

export function createIosDecoders(): Decoders {
  const nameBoot = createBootTracker();
  // An adapter stays one while its cable is out and the system no longer lists it.
  const adapters = new Set<string>();

  return {
    async clock(raw) {
      const { elapsedNanos, wallSeconds, bootSession } = v.parse(IOS.clock, raw);
      const elapsedMs = elapsedNanos / 1e6;
      return {
        elapsedMs,
        bootId: bootSession || (await nameBoot({ elapsedMs, wallMs: wallSeconds * SECOND })),
      };
    },
    parts: {
      network(raw) {
        const reply = v.parse(IOS.network, raw);
        reply.wiredNames.forEach((name) => adapters.add(name));
        const interfaces = reply.interfaces.flatMap(({ name, ifType, ...counters }) => {
          const type = linkTypeOf(name, ifType, adapters);
          const counted = type === 'wifi' || type === 'cellular' || type === 'wired';
          // A phone has dozens of inner links that never carry a byte.
          return counted || counters.rxBytes + counters.txBytes > 0
            ? { id: name, type, counted, ...counters }
            : [];
        });
        return { network: { bits: 32, interfaces } };
      },
      cpu: (raw) => ({ cpu: toCpu(v.parse(IOS.cpu, raw)) }),
      memory: (raw) => ({ memory: toMemory(v.parse(IOS.memory, raw)) }),
      thermal: (raw) => ({ thermal: THERMAL_STATES[v.parse(IOS.thermal, raw).level] }),
      diskSpace: (raw) => ({ diskSpace: toDiskSpace(v.parse(IOS.diskSpace, raw)) }),
    },
  };
}
