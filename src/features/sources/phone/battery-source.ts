import { BatteryState, getPowerStateAsync } from 'expo-battery';
import { Platform } from 'react-native';
import * as v from 'valibot';

import type { Source } from '@/features/sources/source';
import { absentSnapshot, type CHARGE_STATES } from '@/metrics/snapshot';

import { guardedSource } from '../guarded-source';
import { deviceCounters } from './native';
import { ANDROID, readReply } from './replies';

const STATES: Partial<Record<BatteryState, (typeof CHARGE_STATES)[number]>> = {
  [BatteryState.UNPLUGGED]: 'discharging',
  [BatteryState.CHARGING]: 'charging',
  [BatteryState.FULL]: 'full',
  [BatteryState.NOT_CHARGING]: 'notCharging',
};

/** Only Android 14 and later tell. The level is still shown when this fails. */
async function readCycles(): Promise<number | undefined> {
  if (Platform.OS !== 'android') return undefined;
  try {
    const { values } = v.parse(readReply, await deviceCounters().read(['battery']));
    return v.parse(ANDROID.battery, values.battery).cycles || undefined;
  } catch {
    return undefined;
  }
}

export function createBatterySource(): Source {
  return guardedSource({
    parts: ['battery'],
    async read(parts) {
      const [power, cycles] = await Promise.all([getPowerStateAsync(), readCycles()]);
      // A simulator, or a device with no battery.
      if (power.batteryLevel < 0) return absentSnapshot(parts, 'unavailable');
      const battery = {
        // The level arrives as a 32-bit fraction: 0.8 is 0.800000011.
        level: Math.round(power.batteryLevel * 100),
        state: STATES[power.batteryState],
        lowPower: power.lowPowerMode,
        cycles,
      };
      return { samples: [], battery };
    },
  });
}
