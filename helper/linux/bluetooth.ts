import type { Files } from './files';
import { inBackground } from '../background';
import type { Result } from '../readers';
import { remember } from '../remember';

/** The D-Bus library is loaded only on a machine that has an adapter, or that names its own bus. */
export function createBluetoothReader(files: Files): () => Result<'btBattery'> {
  const isWorthAsking = remember(
    () => Boolean(process.env.DBUS_SYSTEM_BUS_ADDRESS) || files.list('/sys/class/bluetooth').length > 0,
  );
  const read = inBackground(async () => (await import('./bluez')).readBluez());
  return () => (isWorthAsking() ? read() : { reason: 'unavailable', detail: 'No Bluetooth adapter' });
}
