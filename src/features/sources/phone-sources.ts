import { Platform } from 'react-native';

import { createBluetoothSource } from './bluetooth/bluetooth-source';
import { createAndroidDecoders } from './phone/android-decoders';
import { createBatterySource } from './phone/battery-source';
import { createDeviceSource } from './phone/device-source';
import { createIosDecoders } from './phone/ios-decoders';
import { aroundTrafficCache } from './phone/traffic-cache';
import type { Source } from './source';

const ANDROID_13 = 33;

function createDeviceSources(): Source[] {
  if (Platform.OS === 'ios') return [createDeviceSource(createIosDecoders())];
  const device = createDeviceSource(createAndroidDecoders());
  return Number(Platform.Version) >= ANDROID_13 ? aroundTrafficCache(device) : [device];
}

/** Each claims only the parts that this platform can ever give. */
export function createPhoneSources(): Source[] {
  return [...createDeviceSources(), createBatterySource(), createBluetoothSource()];
}
