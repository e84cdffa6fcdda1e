export const GROUPS = [
  'disk',
  'processor',
  'memory',
  'network',
  'battery',
  'bluetooth',
  'graphics',
  'fans',
] as const;
export type Group = (typeof GROUPS)[number];

export const GRAPH_TYPES = ['line', 'bar', 'area'] as const;
export type GraphType = (typeof GRAPH_TYPES)[number];

export const REFRESH_CHOICES = [1, 2, 5, 10, 30] as const;
type RefreshSeconds = (typeof REFRESH_CHOICES)[number];

interface KindEntry {
  group: Group;
  color: string;
  graphType: GraphType;
  refreshSeconds: RefreshSeconds;
}

const kind = (
  group: Group,
  color: string,
  graphType: GraphType,
  refreshSeconds: RefreshSeconds,
): KindEntry => ({ group, color, graphType, refreshSeconds });

/** A kind is what the owner configures and the sampler schedules. Its defaults are here. */
export const KINDS = {
  diskUsed: kind('disk', '#dda15e', 'area', 5),
  diskIO: kind('disk', '#c9962f', 'area', 1),
  cpu: kind('processor', '#606c38', 'area', 1),
  cpuTemp: kind('processor', '#bc6c25', 'line', 2),
  ram: kind('memory', '#4e8c81', 'area', 1),
  swap: kind('memory', '#7d5a6e', 'area', 2),
  pressure: kind('memory', '#4e8c81', 'line', 2),
  netDown: kind('network', '#6f92a8', 'area', 1),
  netUp: kind('network', '#bc6c25', 'area', 1),
  battery: kind('battery', '#80ac4d', 'line', 5),
  btBattery: kind('bluetooth', '#9b8ec4', 'line', 10),
  gpu: kind('graphics', '#c17f86', 'area', 2),
  fan: kind('fans', '#7d5a6e', 'line', 2),
};
export type Kind = keyof typeof KINDS;
export const KIND_IDS = Object.keys(KINDS) as Kind[];

export function kindsOf(group: Group): Kind[] {
  return KIND_IDS.filter((id) => KINDS[id].group === group);
}

export function isGroup(name: unknown): name is Group {
  return GROUPS.includes(name as Group);
}
