import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import HardDriveUpload from 'lucide-react-native/icons/hard-drive-upload';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Leaf from 'lucide-react-native/icons/leaf';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Signal from 'lucide-react-native/icons/signal';
import Sun from 'lucide-react-native/icons/sun';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Wifi from 'lucide-react-native/icons/wifi';
import Zap from 'lucide-react-native/icons/zap';

import { KIND_ICONS } from '@/constants/icons';
import type { Traffic } from '@/features/data-usage/buckets';
import type { PlanStatus } from '@/features/data-usage/plan-status';
import type { UsageSummary } from '@/features/data-usage/usage-store';
import { METRICS, type MetricId, type Unit } from '@/metrics/catalogue';
import type { Kind } from '@/metrics/kinds';
import type { Absence, Point } from '@/metrics/reading';

/** Why a component has no value. */
export type Lack = Absence | 'noPlan' | 'tooEarly' | 'disconnected';

/** `bound` marks a figure that may have missed some bytes. */
export type Figure = { value: number; bound?: false | 'atLeast' | 'atMost' } | Lack;

interface Look {
  /** The kind whose colour and graph type it takes. */
  kind: Kind;
  unit: Unit | 'pressureBand';
  icon: LucideIcon;
}

interface MetricRow extends Look {
  metric: MetricId;
  /** Names one fan or device. */
  sourceId?: string;
  /** Makes the value from the live points, in place of the latest reading. */
  fromPoints?: (points: readonly Point[]) => number;
}

interface UsageRow extends Look {
  metric?: undefined;
  fromUsage: (usage: UsageSummary) => Figure;
}

function live(metric: MetricId, more?: Partial<MetricRow>): MetricRow {
  const { kind, unit } = METRICS[metric];
  return { metric, kind, unit, icon: KIND_ICONS[kind], ...more };
}

function usage(icon: LucideIcon, pick: (usage: UsageSummary) => Traffic): UsageRow {
  const fromUsage = (summary: UsageSummary): Figure => {
    const { total, atLeast } = pick(summary);
    return { value: total, bound: atLeast && 'atLeast' };
  };
  return { kind: 'netDown', unit: 'networkBytes', icon, fromUsage };
}

function plan(
  pick: (status: PlanStatus) => number | undefined,
  bound: 'atLeast' | 'atMost',
  more?: Partial<Look>,
): UsageRow {
  const fromUsage = ({ plan: status }: UsageSummary): Figure => {
    if (!status) return 'noPlan';
    const value = pick(status);
    return value === undefined ? 'tooEarly' : { value, bound: status.atLeast && bound };
  };
  return { kind: 'netDown', unit: 'networkBytes', icon: ChartPie, fromUsage, ...more };
}

function average(points: readonly Point[]): number {
  const time = points.reduce((total, { span }) => total + span, 0);
  return points.reduce((total, { span, value }) => total + span * value, 0) / time;
}

const peak = (points: readonly Point[]) => Math.max(...points.map(({ value }) => value));

/** Every component, in the library's order. Its name is under the same key in the locale. */
const TABLE = {
  cpu: live('cpu'),
  cpuBusiest: live('cpuBusiest'),
  cpuAverage: live('cpu', { fromPoints: average }),
  cpuPeak: live('cpu', { fromPoints: peak, icon: TrendingUp }),
  cpuClock: live('cpuClock'),
  cpuTemp: live('cpuTemp'),
  thermal: live('thermal'),

  ram: live('ram'),
  pressure: live('pressure', { unit: 'pressureBand' }),
  ramUsed: live('ramUsed'),
  ramFree: live('ramFree'),
  ramApp: live('ramApp'),
  ramWired: live('ramWired'),
  ramCompressed: live('ramCompressed'),
  ramCached: live('ramCached'),
  swap: live('swap'),

  netDown: live('netDown'),
  netUp: live('netUp'),
  netDownPeak: live('netDown', { fromPoints: peak }),
  netUpPeak: live('netUp', { fromPoints: peak }),
  usageToday: usage(Sun, ({ today }) => today.all),
  usageMonth: usage(CalendarDays, ({ month }) => month.all),
  wifiToday: usage(Wifi, ({ today }) => today.wifi),
  wifiMonth: usage(Wifi, ({ month }) => month.wifi),
  cellularToday: usage(Signal, ({ today }) => today.cellular),
  cellularMonth: usage(Signal, ({ month }) => month.cellular),
  allowanceLeft: plan(({ left }) => left, 'atMost'),
  allowanceUsed: plan(({ percent }) => percent, 'atLeast', { unit: 'percent' }),
  allowancePerDay: plan(({ perDay }) => perDay, 'atMost'),
  forecast: plan(({ forecast }) => forecast, 'atLeast', { icon: TrendingUp }),

  diskFree: live('diskFree'),
  diskUsed: live('diskUsed'),
  diskPercent: live('diskPercent'),
  diskRead: live('diskRead'),
  diskWrite: live('diskWrite', { icon: HardDriveUpload }),

  battery: live('battery'),
  chargeState: live('chargeState', { icon: Zap }),
  lowPower: live('lowPower', { icon: Leaf }),
  batteryHealth: live('batteryHealth', { icon: HeartPulse }),
  batteryCycles: live('batteryCycles', { icon: RefreshCw }),

  btBattery: live('btBattery'),
  gpu: live('gpu'),
  fan: live('fan'),
};

type ComponentName = keyof typeof TABLE;
export type StatusComponent = (MetricRow | UsageRow) & { key: string; name: ComponentName };

export const COMPONENTS: readonly StatusComponent[] = Object.entries(TABLE).map(([key, row]) => ({
  ...row,
  key,
  name: key as ComponentName,
}));

/** These also give one component for each device or fan, keyed `<name>:<id>`. */
export const PER_SOURCE = ['btBattery', 'fan'] as const;

const byKey = new Map(COMPONENTS.map((component) => [component.key, component]));

/** The same object for the same key, and nothing for a key that this version does not know. */
export function componentOf(key: string): StatusComponent | undefined {
  const name = byKey.has(key) ? undefined : PER_SOURCE.find((prefix) => key.startsWith(`${prefix}:`));
  if (name) byKey.set(key, { ...TABLE[name], key, name, sourceId: key.slice(name.length + 1) });
  return byKey.get(key);
}

/** Totals and states have no trail of samples to draw. */
export function hasGraph(component: StatusComponent): component is StatusComponent & MetricRow {
  const { metric, unit } = component;
  return metric !== undefined && METRICS[metric].keep !== 'latest' && unit !== 'thermalState';
}
