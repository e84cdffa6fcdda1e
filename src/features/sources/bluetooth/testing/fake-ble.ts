// Stands in for react-native-ble-plx, with its order of calls enforced. It has no way to scan.

const uuid = (short) => `0000${short}-0000-1000-8000-00805f9b34fb`;

/** `levels` holds each device's byte, null for no battery service, or 'silent' for one that never answers. */
export const radio = { levels: {}, connections: [], open: new Set(), managers: 0 };

export function resetRadio(levels = {}) {
  Object.assign(radio, { levels, connections: [], open: new Set(), managers: 0 });
}

export const State = { Unknown: 'Unknown', PoweredOn: 'PoweredOn' };

export class BleManager {
  state = State.Unknown;
  discovered = new Set();

  constructor() {
    radio.managers += 1;
  }

  onStateChange(listener) {
    void Promise.resolve()
      .then(() => listener(this.state))
      .then(() => listener((this.state = State.PoweredOn)));
    return { remove() {} };
  }

  async connectToDevice(id) {
    if (this.state !== State.PoweredOn) throw new Error('BluetoothLE is in unknown state');
    if (radio.open.has(id)) throw new Error(`Device ${id} is already connected`);
    radio.connections.push(id);
    if (!(id in radio.levels)) throw new Error(`Device ${id} connection failed`);
    radio.open.add(id);
  }

  async discoverAllServicesAndCharacteristicsForDevice(id) {
    if (radio.levels[id] === 'silent') await new Promise(() => {});
    if (radio.open.has(id)) this.discovered.add(id);
  }

  async servicesForDevice(id) {
    if (!this.discovered.has(id)) throw new Error(`Services not discovered for device ${id}`);
    return (radio.levels[id] === null ? ['180a'] : ['180a', '180f']).map((short) => ({ uuid: uuid(short) }));
  }

  async readCharacteristicForDevice(id, service, characteristic) {
    if (service !== uuid('180f') || characteristic !== uuid('2a19'))
      throw new Error('Characteristic not found');
    return { value: Buffer.from([radio.levels[id]]).toString('base64') };
  }

  async cancelDeviceConnection(id) {
    if (!radio.open.delete(id)) throw new Error(`Device ${id} is not connected`);
  }
}
