import type { Group, Kind } from './kinds';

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

export interface Metric {
  /** The kind that holds its settings and sets its rate. */
  kind: Kind;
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

const metric = (kind: Kind, unit: Unit, keep: Metric['keep'], more?: Partial<Metric>): Metric => ({
  kind,
  unit,
  keep,
  bounds: BOUNDS[unit] ?? [0, Number.MAX_SAFE_INTEGER],
  ...more,
});

export const METRICS = {
  diskUsed: metric('diskUsed', 'diskBytes', 'history'),
  diskFree: metric('diskUsed', 'diskBytes', 'history'),
  diskTotal: metric('diskUsed', 'diskBytes', 'latest'),
  diskPercent: metric('diskUsed', 'percent', 'trail'),
  diskRead: metric('diskIO', 'diskRate', 'history'),
  diskWrite: metric('diskIO', 'diskRate', 'history'),

  cpu: metric('cpu', 'percent', 'history'),
  cpuCore: metric('cpu', 'percent', 'latest', { lead: 'highest' }),
  cpuBusiest: metric('cpu', 'percent', 'trail'),
  cpuClock: metric('cpu', 'hertz', 'history'),
  cpuTemp: metric('cpuTemp', 'celsius', 'history'),
  thermal: metric('cpuTemp', 'thermalState', 'trail'),

  ram: metric('ram', 'percent', 'history'),
  ramTotal: metric('ram', 'memoryBytes', 'latest'),
  ramUsed: metric('ram', 'memoryBytes', 'trail'),
  ramFree: metric('ram', 'memoryBytes', 'trail'),
  ramApp: metric('ram', 'memoryBytes', 'trail'),
  ramWired: metric('ram', 'memoryBytes', 'trail'),
  ramCompressed: metric('ram', 'memoryBytes', 'trail'),
  ramCached: metric('ram', 'memoryBytes', 'trail'),
  swap: metric('swap', 'memoryBytes', 'history'),
  swapTotal: metric('swap', 'memoryBytes', 'latest'),
  pressure: metric('pressure', 'percent', 'history'),

  netDown: metric('netDown', 'networkRate', 'history'),
  linkDown: metric('netDown', 'networkRate', 'latest', { lead: 'highest' }),
  netUp: metric('netUp', 'networkRate', 'history'),
  linkUp: metric('netUp', 'networkRate', 'latest', { lead: 'highest' }),

  battery: metric('battery', 'percent', 'history'),
  chargeState: metric('battery', 'chargeState', 'latest'),
  // A new battery can hold a little more than its design capacity.
  batteryHealth: metric('battery', 'percent', 'trail', { bounds: [5, 130] }),
  // Firmware that does not count cycles reports 0.
  batteryCycles: metric('battery', 'count', 'latest', { bounds: [1, 20_000] }),
  lowPower: metric('battery', 'flag', 'latest'),

  btBattery: metric('btBattery', 'percent', 'history', { lead: 'lowest' }),
  gpu: metric('gpu', 'percent', 'history', { lead: 'highest' }),
  fan: metric('fan', 'rpm', 'history', { lead: 'highest' }),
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
