import * as v from 'valibot';

import { replySchema } from '@/metrics/protocol';
import { PARTS } from '@/metrics/snapshot';

import { createDesktopReaders } from './desktop';
import * as system from './system';
import { readParts } from '../readers';
import { runTool } from '../run-tool';

jest.mock('../run-tool');
jest.mock('./system', () => {
  const names = 'battery bluetoothDevices cpuTemperature fans fsStats gpu mem networkInterfaces networkStats';
  return Object.fromEntries(names.split(' ').map((name) => [name, jest.fn()]));
});
jest.mock('node:os', () => ({
  ...jest.requireActual('node:os'),
  uptime: () => Math.floor(Date.now() / 1000),
}));

const adapter = (iface, more) => ({
  iface,
  ifaceName: iface,
  type: 'wired',
  internal: false,
  virtual: false,
  ...more,
});

function withAdapters(...adapters) {
  system.networkInterfaces.mockResolvedValue(adapters);
  system.networkStats.mockImplementation(async () => {
    await new Promise((resolve) => setTimeout(resolve, 300));
    return adapters.map(({ iface }) => ({ iface, rx_bytes: Date.now() * 1000, tx_bytes: 1 }));
  });
}

async function start(platform) {
  const readers = await createDesktopReaders(platform);
  const read = () => v.parse(replySchema, readParts(readers, PARTS));
  const readAfter = async (ms) => (await jest.advanceTimersByTimeAsync(ms), read());
  return { first: read(), readAfter };
}

const counted = ({ network }) =>
  network.interfaces.filter((link) => link.counted).map(({ id, type }) => [id, type]);

beforeEach(() => {
  jest.useFakeTimers({ now: 1_000_000 });
  const printed = {
    sysctl: 'A1-B2\n',
    reg: '\r\n    BootId    REG_DWORD    0x2a\r\n',
    ioreg: '{"Device Utilization %"=23}',
  };
  runTool.mockImplementation(async (tool) => printed[tool]);
  system.mem.mockResolvedValue({
    total: 100,
    active: 60,
    available: 45,
    compressed: 8,
    swaptotal: 9,
    swapused: 2,
  });
  system.battery.mockResolvedValue([
    { percent: 80, acConnected: true, maxCapacity: 45, designedCapacity: 50, cycleCount: 7 },
  ]);
  system.cpuTemperature.mockResolvedValue({ main: null });
  system.fans.mockRejectedValue(new Error('No sensor access'));
  system.fsStats.mockResolvedValue({ rx: 5, wx: 6 });
  system.gpu.mockResolvedValue([{ model: 'Intel UHD' }, { model: 'RTX 4070', utilizationGpu: 41 }]);
  system.bluetoothDevices.mockResolvedValue([
    { name: 'Mouse', macDevice: 'aa', batteryPercent: 70, connected: true },
    { name: 'Speaker', macDevice: 'bb', batteryPercent: null, connected: false },
  ]);
  withAdapters(
    adapter('lo0', { internal: true }),
    adapter('en0', { type: 'wireless' }),
    adapter('utun3'),
    adapter('awdl0'),
  );
});
afterEach(() => jest.useRealTimers());

test('macOS: slow readers are waiting at first, then each gives its value or its reason', async () => {
  const { first, readAfter } = await start('darwin');
  expect(first).toMatchObject({ cpu: { method: 'ticks' }, missing: { network: { reason: 'waiting' } } });
  const reply = await readAfter(1000);
  expect(reply).toMatchObject({
    clock: { bootId: 'A1-B2' },
    memory: { total: 100, available: 40, compressed: 8, swapUsed: 2 },
    battery: { level: 80, state: 'notCharging', fullCapacity: 45, designCapacity: 50, cycles: 7 },
    diskIO: { disks: [{ readBytes: 5, writtenBytes: 6 }] },
    samples: [
      { kind: 'gpu', value: 23 },
      { kind: 'btBattery', label: 'Mouse', value: 70 },
    ],
    missing: { cpuTemp: { reason: 'unavailable' }, fan: { detail: 'No sensor access' } },
  });
  expect(counted(reply)).toEqual([['en0', 'wifi']]);
});

test('Windows: tunnels and virtual switches are not counted', async () => {
  withAdapters(
    adapter('Ethernet'),
    adapter('vEthernet (WSL)'),
    adapter('Work', { ifaceName: 'WireGuard Tunnel' }),
  );
  const reply = await (await start('win32')).readAfter(1000);
  expect(reply).toMatchObject({
    clock: { bootId: '0x2a' },
    memory: { available: 45 },
    samples: [{ value: 41 }],
  });
  expect(counted(reply)).toEqual([['Ethernet', 'wired']]);
});

test('cached counters carry the time when they were read, so rates are right at any pace', async () => {
  const { readAfter } = await start('darwin');
  let before = await readAfter(1000);
  for (const pause of [5000, 10_000, 30_000]) {
    const after = await readAfter(pause);
    const bytes = after.network.interfaces[1].rxBytes - before.network.interfaces[1].rxBytes;
    expect(bytes / (after.clock.elapsedMs - before.clock.elapsedMs)).toBe(1000);
    before = after;
  }
});
