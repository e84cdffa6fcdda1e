import type { Link, LinkType, NetworkCounters } from '@/metrics/snapshot';

import type { Files } from './files';
import { isPhysical, typeByName, typeOf } from './link-types';
import { remember } from '../remember';

const LINE = /^ *([^\s:/]{1,64}): *(\d{1,19}) +(\d{1,19})(?: +\d+){6} +(\d{1,19}) +(\d{1,19})(?= |$)/gm;
const DEFAULT_ROUTE_V4 = /^(\S+)\s+0{8}(?:\s+\S+){5}\s+0{8}\b/gm;
const DEFAULT_ROUTE_V6 = /^0{32} 00 .* (\S+)$/gm;

function defaultRoutes(files: Files): string[] {
  return [
    ...(files.text('/proc/net/route') ?? '').matchAll(DEFAULT_ROUTE_V4),
    ...(files.text('/proc/net/ipv6_route') ?? '').matchAll(DEFAULT_ROUTE_V6),
  ].map((row) => row[1]!);
}

/** The interfaces that carry each byte exactly once. */
function chooseCounted(files: Files, types: Map<string, LinkType>): string[] {
  const names = [...types.keys()];
  const physical = names.filter((name) => isPhysical(types.get(name)!));
  if (physical.length > 0) return physical;

  // A container. A tunnel's bytes also cross the interface beneath it, so a tunnel is the last choice.
  const virtual = names.filter((name) => types.get(name) === 'virtual');
  const routed = defaultRoutes(files);
  const choices = [
    routed.filter((name) => virtual.includes(name)).slice(0, 1),
    virtual.filter((name) => isPhysical(typeByName(name))),
    virtual.filter((name) => !files.exists(`/sys/class/net/${name}/master`)),
    routed.filter((name) => types.get(name) === 'vpn').slice(0, 1),
  ];
  return choices.find((choice) => choice.length > 0) ?? [];
}

export function createNetworkReader(files: Files): (netDev: string) => NetworkCounters | undefined {
  let types = new Map<string, LinkType>();
  let names: string[] = [];
  const survey = remember(() => {
    // An interface keeps its type while it lasts, so only new ones are looked up.
    types = new Map(names.map((name) => [name, types.get(name) ?? typeOf(files, name)]));
    return new Set(chooseCounted(files, types));
  });

  return (netDev) => {
    const rows = [...netDev.matchAll(LINE)];
    if (rows.length === 0) return undefined;
    names = rows.map((row) => row[1]!);
    const counted = survey(names.join());
    const interfaces = rows.map((row) => {
      const id = row[1]!;
      const link: Link = { id, type: types.get(id)!, counted: false, rxBytes: +row[2]!, txBytes: +row[4]! };
      if (!counted.has(id)) return link;
      link.counted = true;
      link.rxPackets = +row[3]!;
      link.txPackets = +row[5]!;
      link.instance = files.number(`/sys/class/net/${id}/ifindex`)?.toString();
      if (link.type === 'virtual') link.type = 'wired';
      return link;
    });
    return { bits: 64, interfaces };
  };
}
