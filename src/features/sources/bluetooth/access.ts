import AsyncStorage from '@react-native-async-storage/async-storage';
import { PermissionsAndroid, Platform } from 'react-native';

import { deviceCounters } from '@/features/sources/phone/native';

/** Android does not tell "never asked" from "refused", so the app remembers that it asked. */
const ASKED_KEY = 'bluetooth-asked';
const CONNECT = 'android.permission.BLUETOOTH_CONNECT';

/** Before Android 12, the permission comes with the install. */
const androidPrompts = () => Number(Platform.Version) >= 31;

/** Raises the system's prompt if it is still to be answered. The source's next reading has the outcome. */
export async function requestBluetoothAccess(): Promise<void> {
  try {
    if (Platform.OS === 'ios') return await deviceCounters().requestBluetooth();
    if (androidPrompts()) await PermissionsAndroid.request(CONNECT);
    await AsyncStorage.setItem(ASKED_KEY, 'yes');
  } catch {
    // The source reports what stands in the way.
  }
}

/** Never prompts. */
export async function androidAccess(): Promise<'granted' | 'permissionNeeded' | 'permissionDenied'> {
  if (androidPrompts() && (await PermissionsAndroid.check(CONNECT))) return 'granted';
  if (!(await AsyncStorage.getItem(ASKED_KEY))) return 'permissionNeeded';
  return androidPrompts() ? 'permissionDenied' : 'granted';
}
