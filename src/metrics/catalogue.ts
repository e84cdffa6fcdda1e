import type { Group, Kind } from './kinds';
import type { Part } from './snapshot';

/** The last three are states: their value is an index into a list of names. */
export type Unit =
  | 'percent'
  | 'celsius'
  | 'hertz'
  | 'memoryBytes'
  | 'diskBytes'
  | 'diskRate'
  | 'networkBytes'
  | 'networkRate'
  | 'rpm'
  | 'count'
  | 'thermalState'
  | 'chargeState'
  | 'flag';

interface Metric {
  /** The kind that holds its settings and sets its rate. */
  kind: Kind;
  /** What a source must fetch for it. */
  part: Part;
  unit: Unit;
  /** A value outside these is no reading. */
  bounds: readonly [number, number];
  /** `history` is stored, `trail` keeps the live points in memory, `latest` keeps only the value. */
  keep: 'history' | 'trail' | 'latest';
  /** Set when there is one series for each fan, core or device: which of them stands for the metric. */
  lead?: 'highest' | 'lowest';
}

const BOUNDS: Partial<Record<Unit, Metric['bounds']>> = {
  percent: [0, 100],
  // A running processor is never at or below freezing; broken sensors report exactly that.
  celsius: [1, 150],
  hertz: [1e6, 2e10],
  rpm: [0, 30_000],
  diskRate: [0, 1e12],
  networkRate: [0, 1e12],
};

const metric = (
  kind: Kind,
  part: Part,
  unit: Unit,
  keep: Metric['keep'],
  more?: Partial<Metric>,
): Metric => ({
  kind,
  part,
  unit,
  keep,
  bounds: BOUNDS[unit] ?? [0, Number.MAX_SAFE_INTEGER],
  ...more,
});

export const METRICS = {
  diskUsed: metric('diskUsed', 'diskSpace', 'diskBytes', 'history'),
  diskFree: metric('diskUsed', 'diskSpace', 'diskBytes', 'history'),
  diskTotal: metric('diskUsed', 'diskSpace', 'diskBytes', 'latest'),
  diskPercent: metric('diskUsed', 'diskSpace', 'percent', 'trail'),
  diskRead: metric('diskIO', 'diskIO', 'diskRate', 'history'),
  diskWrite: metric('diskIO', 'diskIO', 'diskRate', 'history'),

  cpu: metric('cpu', 'cpu', 'percent', 'history'),
  cpuCore: metric('cpu', 'cpu', 'percent', 'latest', { lead: 'highest' }),
  cpuBusiest: metric('cpu', 'cpu', 'percent', 'trail'),
  cpuClock: metric('cpu', 'cpu', 'hertz', 'history'),
  cpuTemp: metric('cpuTemp', 'cpuTemp', 'celsius', 'history'),
  thermal: metric('cpuTemp', 'thermal', 'thermalState', 'trail'),

  ram: metric('ram', 'memory', 'percent', 'history'),
  ramTotal: metric('ram', 'memory', 'memoryBytes', 'latest'),
  ramUsed: metric('ram', 'memory', 'memoryBytes', 'trail'),
  ramFree: metric('ram', 'memory', 'memoryBytes', 'trail'),
  ramApp: metric('ram', 'memory', 'memoryBytes', 'trail'),
  ramWired: metric('ram', 'memory', 'memoryBytes', 'trail'),
  ramCompressed: metric('ram', 'memory', 'memoryBytes', 'trail'),
  ramCached: metric('ram', 'memory', 'memoryBytes', 'trail'),
  swap: metric('swap', 'memory', 'memoryBytes', 'history'),
  swapTotal: metric('swap', 'memory', 'memoryBytes', 'latest'),
  pressure: metric('pressure', 'memory', 'percent', 'history'),

  netDown: metric('netDown', 'network', 'networkRate', 'history'),
  linkDown: metric('netDown', 'network', 'networkRate', 'latest', { lead: 'highest' }),
  netUp: metric('netUp', 'network', 'networkRate', 'history'),
  linkUp: metric('netUp', 'network', 'networkRate', 'latest', { lead: 'highest' }),

  battery: metric('battery', 'battery', 'percent', 'history'),
  chargeState: metric('battery', 'battery', 'chargeState', 'latest'),
  // A new battery can hold a little more than its design capacity.
  batteryHealth: metric('battery', 'battery', 'percent', 'trail', { bounds: [5, 130] }),
  // Firmware that does not count cycles reports 0.
  batteryCycles: metric('battery', 'battery', 'count', 'latest', { bounds: [1, 20_000] }),
  lowPower: metric('battery', 'battery', 'flag', 'latest'),

  btBattery: metric('btBattery', 'btBattery', 'percent', 'history', { lead: 'lowest' }),
  gpu: metric('gpu', 'gpu', 'percent', 'history', { lead: 'highest' }),
  fan: metric('fan', 'fan', 'rpm', 'history', { lead: 'highest' }),
};
export type MetricId = keyof typeof METRICS;
export const METRIC_IDS = Object.keys(METRICS) as MetricId[];

/** One line on a graph. `sourceId` names the fan or device, and is '' for a metric with one series. */
export interface SeriesId {
  metric: MetricId;
  sourceId: string;
}

/** The metric whose value a group's card shows. */
export const HEADLINE: Record<Group, MetricId> = {
  disk: 'diskUsed',
  processor: 'cpu',
  memory: 'ram',
  network: 'netDown',
  battery: 'battery',
  bluetooth: 'btBattery',
  graphics: 'gpu',
  fans: 'fan',
};

export function metricsOf(kind: Kind): MetricId[] {
  return METRIC_IDS.filter((id) => METRICS[id].kind === kind);
}
