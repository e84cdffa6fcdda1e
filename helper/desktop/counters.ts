import type { CpuInfo } from 'node:os';

import type { CpuCounters, LinkType } from '@/metrics/snapshot';

import { fsStats, networkInterfaces, networkStats } from './system';
import { UNAVAILABLE, type Result } from '../readers';

type Adapter = Awaited<ReturnType<typeof networkInterfaces>>[number];

const TUNNEL = /^(utun|ipsec|ppp|tun|tap)\d|vpn|wireguard|wintun|tailscale|tap-windows/i;

export function cpuCounters(cpus: CpuInfo[]): CpuCounters {
  // Windows counts interrupt time inside system time, and macOS reports none.
  const cores = cpus.map(({ times: { user, nice, sys, idle } }, id) => ({
    id: String(id),
    busy: [user, nice, sys],
    idle: [idle],
  }));
  const add = (side: 'busy' | 'idle', field: number) =>
    cores.reduce((sum, core) => sum + core[side][field]!, 0);
  const total = { busy: [0, 1, 2].map((field) => add('busy', field)), idle: [add('idle', 0)] };
  return { method: 'ticks', bits: 64, total, cores };
}

function typeOf({ iface, ifaceName, internal, virtual, type }: Adapter, platform: string): LinkType {
  if (internal) return 'loopback';
  if (TUNNEL.test(iface) || TUNNEL.test(ifaceName)) return 'vpn';
  // macOS names all hardware en0, en1 and so on; awdl, llw and bridge interfaces ride on those.
  const isHardware = platform === 'darwin' ? /^en\d+$/.test(iface) : !virtual && !/^vEthernet/.test(iface);
  if (!isHardware) return 'virtual';
  return type === 'wireless' ? 'wifi' : 'wired';
}

export async function readNetwork(platform: string): Promise<Result<'network'>> {
  const adapters = await networkInterfaces('', false);
  const stats = await networkStats('*');
  const interfaces = adapters.flatMap((adapter) => {
    const found = stats.find(({ iface }) => iface.toLowerCase() === adapter.iface.toLowerCase());
    if (!found) return [];
    const type = typeOf(adapter, platform);
    const counted = type === 'wifi' || type === 'wired';
    return { id: adapter.iface, type, counted, rxBytes: found.rx_bytes, txBytes: found.tx_bytes };
  });
  return interfaces.length > 0 ? { bits: 64, interfaces } : UNAVAILABLE;
}

export async function readDisks(): Promise<Result<'diskIO'>> {
  const { rx, wx } = await fsStats();
  // The library reports a failure as zeros, and a running system has read something.
  return rx > 0 ? { disks: [{ id: 'all', readBytes: rx, writtenBytes: wx }] } : UNAVAILABLE;
}
