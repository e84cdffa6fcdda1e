import { execFileSync, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { readBluez } from './bluez';

const PYTHON = '/usr/bin/python3';
const hasMock =
  spawnSync(PYTHON, ['-c', 'import dbusmock']).status === 0 &&
  spawnSync('dbus-daemon', ['--version']).status === 0;
const suite = hasMock ? describe : describe.skip;

suite(hasMock ? 'BlueZ on a private bus' : 'BlueZ (skipped: needs python3-dbusmock and dbus-daemon)', () => {
  const children = [];
  let folder;

  async function startBus(rule = '') {
    const policy = `<allow own="*"/><allow send_destination="*"/><allow receive_sender="*"/>${rule}`;
    const config = `<busconfig><listen>unix:path=${folder}/bus</listen><policy context="default">${policy}</policy></busconfig>`;
    writeFileSync(join(folder, 'bus.conf'), config);
    children.push(spawn('dbus-daemon', [`--config-file=${folder}/bus.conf`, '--print-address']));
    await once(children[0].stdout, 'data');
  }

  const python = (code) =>
    execFileSync(
      PYTHON,
      ['-c', `import dbus\nget = lambda path: dbus.SystemBus().get_object('org.bluez', path)\n${code}`],
      {
        env: process.env,
        stdio: 'pipe',
      },
    );

  async function startBluez() {
    children.push(
      spawn(PYTHON, ['-m', 'dbusmock', '--system', '-t', 'bluez5'], { env: process.env, stdio: 'ignore' }),
    );
    while (!(await readBluez().catch(() => undefined))) await sleep(100);
  }

  function addDevice(number, name, { connected = true, level }) {
    python(`device = get(get('/').AddDevice('hci0', '11:22:33:44:55:0${number}', '${name}'))
device.Set('org.bluez.Device1', 'Connected', dbus.Boolean(${Number(connected)}), signature='ssv')
${level ? `device.AddProperties('org.bluez.Battery1', {'Percentage': dbus.Byte(${level})}, signature='sa{sv}')` : ''}`);
  }

  beforeEach(() => {
    folder = mkdtempSync(join(tmpdir(), 'bus-'));
    process.env.DBUS_SYSTEM_BUS_ADDRESS = `unix:path=${folder}/bus`;
  });

  afterEach(() => {
    for (const child of children.splice(0)) child.kill('SIGKILL');
    rmSync(folder, { recursive: true, force: true });
  });

  test('follows the adapter and its connected devices', async () => {
    await startBus();
    await startBluez();
    expect(await readBluez()).toMatchObject({ reason: 'unavailable' });

    python("get('/').AddAdapter('hci0', 'computer')");
    addDevice(1, 'Paired only', { connected: false, level: 50 });
    expect(await readBluez()).toEqual({ reason: 'noDevices' });

    addDevice(2, 'Headphones', { level: 64 });
    addDevice(3, 'Keyboard', {});
    expect(await readBluez()).toEqual([
      { kind: 'btBattery', sourceId: '11:22:33:44:55:02', label: 'Headphones', value: 64, unit: '%' },
      { kind: 'btBattery', sourceId: '11:22:33:44:55:03', label: 'Keyboard', value: null, unit: '%' },
    ]);

    python("get('/org/bluez/hci0').Set('org.bluez.Adapter1', 'Powered', dbus.Boolean(0), signature='ssv')");
    expect(await readBluez()).toEqual({ reason: 'bluetoothOff' });
  });

  test('a bus that refuses the call is a denied permission', async () => {
    await startBus('<deny send_interface="org.freedesktop.DBus.ObjectManager"/>');
    await startBluez();
    expect(await readBluez()).toMatchObject({ reason: 'permissionDenied' });
  });

  test('fails with the cause when there is no bus, or no BlueZ on it', async () => {
    await expect(readBluez()).rejects.toThrow('ENOENT');
    await startBus();
    await expect(readBluez()).rejects.toThrow('org.bluez');
  });
});
