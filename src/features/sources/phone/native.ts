import { requireNativeModule } from 'expo';

/** The functions of modules/device-counters. `replies.ts` has the shapes of what they return. */
interface DeviceCounters {
  read(parts: readonly string[]): Promise<unknown>;
  readBluetooth(): Promise<unknown>;
  /** iOS only. */
  requestBluetooth(): Promise<void>;
  /** Android only. */
  hasUsageAccess(): Promise<boolean>;
  /** Android only. */
  readUsage(from: number, until: number): Promise<unknown>;
}

/** Throws in a build that lacks the module, such as Expo Go. */
export function deviceCounters(): DeviceCounters {
  return requireNativeModule<DeviceCounters>('DeviceCounters');
}
