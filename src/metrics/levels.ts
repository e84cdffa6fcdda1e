import { hasValue } from './reading';
import {
  CHARGE_STATES,
  type BatteryState,
  type DiskSpace,
  type MemorySizes,
  type SensorPart,
  type SensorSample,
} from './snapshot';
import { plausible, type Values } from './values';

export function memoryValues(memory: MemorySizes): Values {
  const { total, available, app, wired, compressed, cached, swapTotal, swapUsed } = memory;
  const used =
    available === undefined ? (app ?? NaN) + (wired ?? NaN) + (compressed ?? 0) : total - available;
  const percent = plausible('ram', (used / total) * 100);
  return {
    ram: percent,
    pressure: percent,
    ramTotal: total,
    ramUsed: hasValue(percent) ? used : percent,
    ramFree: hasValue(percent) ? total - used : percent,
    ramApp: app,
    ramWired: wired,
    ramCompressed: compressed,
    ramCached: cached,
    ...(swapTotal && {
      swapTotal,
      swap: swapUsed !== undefined && swapUsed <= swapTotal ? swapUsed : 'noValue',
    }),
  };
}

export function diskSpaceValues({ total, used, free }: DiskSpace): Values {
  if (total === 0 || used > total || free > total) {
    return { diskUsed: 'noValue', diskFree: 'noValue', diskTotal: 'noValue', diskPercent: 'noValue' };
  }
  // As `df` has it: the share of the space that the owner can fill.
  const diskPercent = (used / (used + free)) * 100;
  return { diskUsed: used, diskFree: free, diskTotal: total, diskPercent };
}

/** Uncalibrated batteries report somewhat over 100 when full. Far above is a fault code. */
const HIGHEST_FULL_LEVEL = 200;

export function batteryValues(battery: BatteryState): Values {
  const { level = NaN, state, fullCapacity, designCapacity, cycles, lowPower } = battery;
  const hasCapacities = fullCapacity !== undefined && designCapacity !== undefined;
  return {
    battery: level > 100 && level <= HIGHEST_FULL_LEVEL ? 100 : Math.round(level),
    chargeState: state ? CHARGE_STATES.indexOf(state) : 'noValue',
    batteryHealth: hasCapacities ? (fullCapacity / designCapacity) * 100 : undefined,
    batteryCycles: cycles,
    lowPower: lowPower === undefined ? undefined : Number(lowPower),
  };
}

export function sensorValues(part: SensorPart, samples: SensorSample[]): Values {
  const sources = samples.map(({ sourceId, label, value }) => ({
    id: sourceId,
    label,
    reading: plausible(part, value),
  }));
  if (part !== 'cpuTemp') return { [part]: sources };
  const packages = sources.map((source) => source.reading).filter(hasValue);
  return { cpuTemp: packages.length > 0 ? Math.max(...packages) : 'noValue' };
}
