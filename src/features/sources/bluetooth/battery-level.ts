import { BleManager, State } from 'react-native-ble-plx';

import { SECOND } from '@/metrics/time';

const BATTERY_SERVICE = '0000180f-0000-1000-8000-00805f9b34fb';
const BATTERY_LEVEL = '00002a19-0000-1000-8000-00805f9b34fb';
const PATIENCE = 15 * SECOND;

/** A new manager on iOS refuses every call until it has learnt that Bluetooth is on. */
async function readyManager(timeout: Promise<never>): Promise<BleManager> {
  // The library keeps one instance and returns it here.
  const manager = new BleManager();
  let subscription: { remove(): void } | undefined;
  const poweredOn = new Promise<void>((resolve) => {
    subscription = manager.onStateChange((state) => state === State.PoweredOn && resolve(), true);
  });
  await Promise.race([poweredOn, timeout]).finally(() => subscription?.remove());
  return manager;
}

async function ask(manager: BleManager, id: string): Promise<number | null> {
  await manager.connectToDevice(id, { timeout: PATIENCE });
  await manager.discoverAllServicesAndCharacteristicsForDevice(id);
  const services = await manager.servicesForDevice(id);
  if (!services.some(({ uuid }) => uuid === BATTERY_SERVICE)) return null;
  const { value } = await manager.readCharacteristicForDevice(id, BATTERY_SERVICE, BATTERY_LEVEL);
  if (!value) throw new Error('Empty Battery Level');
  return atob(value).charCodeAt(0);
}

/**
 * Reads the standard Battery Level characteristic: null for a device that has no battery service.
 * The app joins the system's link as one more client, so leaving it disconnects nobody else.
 */
export async function readBatteryLevel(id: string): Promise<number | null> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_, reject) => {
    timer = setTimeout(() => reject(new Error('No answer')), PATIENCE);
  });
  try {
    const manager = await readyManager(timeout);
    return await Promise.race([ask(manager, id), timeout]).finally(() =>
      manager.cancelDeviceConnection(id).catch(() => {}),
    );
  } finally {
    clearTimeout(timer);
  }
}
