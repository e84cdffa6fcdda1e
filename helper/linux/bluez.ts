import { DBusError, Message, MessageFlag, systemBus, type Variant } from '@jellybrick/dbus-next';

import type { Result } from '../readers';
import { sample, someOr } from '../samples';

const TIMEOUT_MS = 5000;

type Properties<T> = { [Name in keyof T]?: Variant<T[Name]> };
interface BluezObject {
  'org.bluez.Adapter1'?: Properties<{ Powered: boolean }>;
  'org.bluez.Device1'?: Properties<{ Address: string; Alias: string; Name: string; Connected: boolean }>;
  'org.bluez.Battery1'?: Properties<{ Percentage: number }>;
}

/** Connects for one call, so that a restarted bus needs no care and an idle helper holds nothing. */
async function listObjects(): Promise<BluezObject[]> {
  const bus = systemBus();
  const request = new Message({
    destination: 'org.bluez',
    path: '/',
    interface: 'org.freedesktop.DBus.ObjectManager',
    member: 'GetManagedObjects',
    // The helper changes nothing on the machine, so it does not start a stopped BlueZ.
    flags: MessageFlag.NO_AUTO_START,
  });
  let timer: NodeJS.Timeout | undefined;
  try {
    const reply = await new Promise<Message | null>((resolve, reject) => {
      timer = setTimeout(() => reject(new Error('BlueZ did not answer.')), TIMEOUT_MS);
      (bus as NodeJS.EventEmitter).on('error', reject);
      bus.call(request).then(resolve, reject);
    });
    return Object.values(reply?.body[0] ?? {});
  } finally {
    clearTimeout(timer);
    bus.disconnect();
  }
}

function connectedDevices(objects: BluezObject[]): Result<'btBattery'> {
  const adapters = objects.flatMap((object) => object['org.bluez.Adapter1'] ?? []);
  if (adapters.length === 0) return { reason: 'unavailable', detail: 'No Bluetooth adapter' };
  if (!adapters.some(({ Powered }) => Powered?.value)) return { reason: 'bluetoothOff' };

  const samples = objects.flatMap(({ 'org.bluez.Device1': device, 'org.bluez.Battery1': battery }) => {
    if (!device?.Connected?.value || !device.Address) return [];
    const name = device.Alias?.value || device.Name?.value;
    return sample('btBattery', device.Address.value, battery?.Percentage?.value, name);
  });
  return someOr(samples, { reason: 'noDevices' });
}

export async function readBluez(): Promise<Result<'btBattery'>> {
  try {
    return connectedDevices(await listObjects());
  } catch (error) {
    const isDenied = error instanceof DBusError && error.type === 'org.freedesktop.DBus.Error.AccessDenied';
    if (isDenied) return { reason: 'permissionDenied', detail: error.message };
    throw error;
  }
}
