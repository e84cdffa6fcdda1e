import { Platform } from 'react-native';
import * as v from 'valibot';

import { deviceCounters } from '@/features/sources/phone/native';
import { ANDROID, IOS } from '@/features/sources/phone/replies';
import type { Absence } from '@/metrics/reading';

import { androidAccess } from './access';

interface ConnectedDevice {
  id: string;
  name?: string | null;
  /** Only a Low Energy connection can be asked for its battery level. */
  lowEnergy: boolean;
}

/** By CBManagerAuthorization: not determined, restricted, denied. */
const IOS_REFUSALS: Absence[] = ['permissionNeeded', 'permissionDenied', 'permissionDenied'];
/** By CBManagerState: unknown, resetting, unsupported, unauthorized, powered off. */
const IOS_STATES: Absence[] = ['waiting', 'waiting', 'unavailable', 'permissionDenied', 'bluetoothOff'];

async function listOnIos(): Promise<ConnectedDevice[] | Absence> {
  const {
    authorization,
    state = 0,
    devices,
  } = v.parse(IOS.bluetooth, await deviceCounters().readBluetooth());
  return (
    IOS_REFUSALS[authorization] ??
    IOS_STATES[state] ??
    devices.map((device) => ({ ...device, lowEnergy: true }))
  );
}

async function listOnAndroid(): Promise<ConnectedDevice[] | Absence> {
  const access = await androidAccess();
  if (access !== 'granted') return access;
  const { enabled, devices, audioDevices } = v.parse(
    ANDROID.bluetooth,
    await deviceCounters().readBluetooth(),
  );
  if (!enabled) return enabled === false ? 'bluetoothOff' : 'unavailable';
  // A headset can be in three lists at once. Its Low Energy entry comes last and wins.
  const listed = [
    ...audioDevices.map((device) => ({ ...device, lowEnergy: false })),
    ...devices.map((device) => ({ ...device, lowEnergy: true })),
  ];
  return [...new Map(listed.map((device) => [device.id, device])).values()];
}

/** What the system has connected, or why it will not say. Neither scans nor prompts. */
export function listConnectedDevices(): Promise<ConnectedDevice[] | Absence> {
  return Platform.OS === 'ios' ? listOnIos() : listOnAndroid();
}
