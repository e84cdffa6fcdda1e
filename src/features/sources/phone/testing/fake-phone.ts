import { Platform } from 'react-native';

import { androidValues, iosValues } from './raw-replies';

/**
 * Stands in for the native module and for expo-battery. Its counters follow `Date.now()`.
 * A test changes the returned object: `values` replaces a part, and `errors` makes it fail.
 */
export function installFakePhone(os = Platform.OS) {
  const ios = os === 'ios';
  const phone = {
    bootedAt: Date.now() - 1000_000,
    boots: 7,
    clock: {},
    values: {},
    errors: {},
    power: { batteryLevel: Math.fround(0.8), batteryState: 2, lowPowerMode: false },
    bluetooth: ios ? { authorization: 0 } : { enabled: true, devices: [], audioDevices: [] },
    reboot(secondsAgo) {
      phone.bootedAt = Date.now() - secondsAgo * 1000;
      phone.boots += 1;
    },
    native: {
      read: jest.fn(async (parts) => {
        const elapsedMs = Date.now() - phone.bootedAt;
        const clock = ios
          ? { elapsedNanos: elapsedMs * 1e6, wallSeconds: Date.now() / 1000, bootSession: `B-${phone.boots}` }
          : { bootCount: phone.boots, elapsedMs, awakeMs: elapsedMs };
        const all = { ...(ios ? iosValues : androidValues)(elapsedMs / 1000), ...phone.values };
        const pick = (from, names) => Object.fromEntries(names.map((name) => [name, from[name]]));
        const failed = parts.filter((part) => part in phone.errors);
        const fetched = parts.filter((part) => !failed.includes(part));
        return {
          clock: { ...clock, ...phone.clock },
          values: pick(all, fetched),
          errors: pick(phone.errors, failed),
        };
      }),
      readBluetooth: jest.fn(async () => phone.bluetooth),
      ...(ios
        ? { requestBluetooth: jest.fn(async () => {}) }
        : { hasUsageAccess: jest.fn(async () => false), readUsage: jest.fn() }),
    },
  };
  globalThis.expo.modules.DeviceCounters = phone.native;
  jest.spyOn(require('expo-battery'), 'getPowerStateAsync').mockImplementation(async () => phone.power);
  return phone;
}

export function removeNativeModule() {
  delete globalThis.expo.modules.DeviceCounters;
}
