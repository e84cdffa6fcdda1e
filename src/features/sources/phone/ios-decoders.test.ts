import { createDeviceSource } from './device-source';
import { createIosDecoders } from './ios-decoders';
import { installFakePhone } from './testing/fake-phone';
import { GIB, iosValues } from './testing/raw-replies';

let phone, source;
beforeEach(() => {
  phone = installFakePhone('ios');
  source = createDeviceSource(createIosDecoders());
});
const read = async (part) => (await source.read([part]))[part];
const links = async () =>
  (await read('network')).interfaces.map(({ id, type, counted }) => [id, type, counted]);

it('makes one native call, for the parts that are due, with the slow one last', async () => {
  await source.read(['diskSpace', 'cpu', 'network']);
  expect(phone.native.read.mock.calls).toEqual([[['network', 'cpu', 'diskSpace']]]);
});

it('divides memory with purgeable pages as cache', async () => {
  expect(await read('memory')).toEqual({
    total: 4 * GIB,
    app: 1.25 * GIB,
    wired: 0.5 * GIB,
    compressed: 0.25 * GIB,
    cached: GIB,
  });
});

it('reports swap only where there is some', async () => {
  phone.values.memory = { ...iosValues(1).memory, swapTotalBytes: 0, swapUsedBytes: 0 };
  expect(await read('memory')).not.toHaveProperty('swapUsed');
  phone.values.memory = { ...iosValues(1).memory, swapTotalBytes: GIB, swapUsedBytes: 0 };
  expect(await read('memory')).toMatchObject({ swapTotal: GIB, swapUsed: 0 });
});

it('counts Wi-Fi and cellular, and not the VPN, AirDrop or the cable to a Mac', async () => {
  expect(await links()).toEqual([
    ['lo0', 'loopback', false],
    ['pdp_ip0', 'cellular', true],
    ['en0', 'wifi', true],
    ['en2', 'virtual', false],
    ['awdl0', 'virtual', false],
    ['utun3', 'vpn', false],
  ]);
});

it('counts an Ethernet adapter, also once its cable is out', async () => {
  phone.values.network = { ...iosValues(9).network, wiredNames: ['en2'] };
  expect(await links()).toContainEqual(['en2', 'wired', true]);
  phone.values = {};
  expect(await links()).toContainEqual(['en2', 'wired', true]);
});

it('names the boot itself where the system hides its id', async () => {
  phone.clock.bootSession = undefined;
  const bootId = async () => (await createDeviceSource(createIosDecoders()).read(['cpu'])).clock.bootId;
  const before = await bootId();
  expect(await bootId()).toBe(before);
  phone.reboot(30);
  expect(await bootId()).not.toBe(before);
});

it('gives the system’s reason for a part that failed, and keeps the rest', async () => {
  phone.errors.cpu = '(os/kern) failure';
  const snapshot = await source.read(['cpu', 'thermal']);
  expect(snapshot.missing).toEqual({ cpu: { reason: 'unavailable', detail: '(os/kern) failure' } });
  expect(snapshot.thermal).toBe('fair');
});
