import { Platform } from 'react-native';

import { createBluetoothSource } from './bluetooth/bluetooth-source';
import { createAndroidDecoders } from './phone/android-decoders';
import { createBatterySource } from './phone/battery-source';
import { createDeviceSource } from './phone/device-source';
import { createIosDecoders } from './phone/ios-decoders';
import type { Source } from './source';

/** Each claims only the parts that this platform can ever give. */
export function createPhoneSources(): Source[] {
  const decoders = Platform.OS === 'ios' ? createIosDecoders() : createAndroidDecoders();
  return [createDeviceSource(decoders), createBatterySource(), createBluetoothSource()];
}
