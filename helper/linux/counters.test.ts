import { writeFileSync } from 'node:fs';

import { withMachine } from '../testing/linux-machine';

const machine = withMachine();
const sum = (values) => values.reduce((total, value) => total + value);

describe('processor', () => {
  test('guest time is counted once, and waiting for I/O is idle', () => {
    machine.write('proc/stat', 'cpu  50 0 0 40 10 0 0 0 50 0');
    const { busy, idle } = machine.read('cpu').cpu.total;
    expect([sum(busy), idle]).toEqual([50, [40, 10]]);
  });

  test('cores keep their ids when others go offline', () => {
    machine.write('proc/stat', 'cpu  2 0 0 2\ncpu0 1 0 0 1\ncpu2 1 0 0 1\nintr 5');
    expect(machine.read('cpu').cpu.cores.map(({ id }) => id)).toEqual(['0', '2']);
  });

  test('a file caught empty costs that reading only, for that moment only', () => {
    machine.read('cpu');
    writeFileSync(`${machine.root}/proc/stat`, '');
    expect(machine.read('cpu', 'memory')).toMatchObject({
      memory: {},
      missing: { cpu: { reason: 'noValue' } },
    });
    machine.setCpuTicks({ busy: 7, idle: 9 });
    expect(machine.read('cpu').cpu.cores[0].busy[0]).toBe(7);
  });
});

test('a full zram is full swap and compressed memory, and no disk I/O', () => {
  machine.setMemory({ swapTotal: 2 ** 31, swapUsed: 2 ** 31 });
  machine.write('sys/block/zram0/mm_stat', `${2 ** 31} 440000000 ${431 * 2 ** 20} 0 0 0 0`);
  machine.write('proc/diskstats', '253 0 zram0 1 0 9 0 1 0 4194304 0\n8 0 sda 0 0 0 0 0 0 0 0');
  const { memory, diskIO } = machine.read('memory', 'diskIO');
  expect(memory).toMatchObject({ swapUsed: 2 ** 31, swapTotal: 2 ** 31, compressed: 431 * 2 ** 20 });
  expect(diskIO.disks).toEqual([{ id: 'sda', readBytes: 0, writtenBytes: 0 }]);
});

describe('disks', () => {
  function counted(...names) {
    machine.write('proc/diskstats', names.map((name) => `8 0 ${name} 1 0 2 0 1 0 200000 0 0 0 0`).join('\n'));
    return machine.read('diskIO').diskIO.disks;
  }

  test('partitions and mapped devices are not counted again', () => {
    expect(counted('sda', 'sda1', 'nvme0n1p1', 'dm-0', 'md0', 'loop0')).toEqual([
      { id: 'sda', readBytes: 1024, writtenBytes: 102_400_000 },
    ]);
  });

  test('what /sys says outranks the name', () => {
    machine.write('sys/block/cciss!c0d0/device/model', 'Smart Array');
    machine.writeAll('sys/block/nvme0c0n1', { 'device/model': 'One path', hidden: 1 });
    expect(counted('cciss/c0d0', 'nvme0c0n1').map(({ id }) => id)).toEqual(['cciss/c0d0']);
  });

  test('space is that of one volume, whatever else is mounted', () => {
    const { total } = machine.read('diskSpace').diskSpace;
    machine.write(
      'proc/mounts',
      `${'/dev/sda2 /home btrfs rw 0 0\n'.repeat(7)}/dev/loop0 /snap squashfs ro 0 0`,
    );
    const space = machine.read('diskSpace').diskSpace;
    expect(space.total).toBe(total);
    expect(space.used + space.free).toBeLessThanOrEqual(total);
  });
});

describe('network', () => {
  const counted = () =>
    machine
      .read('network')
      .network.interfaces.filter((link) => link.counted)
      .map(({ id, type }) => `${id} ${type}`);
  const listOnly = (...names) =>
    machine.write('proc/net/dev', names.map((name) => `${name}:9 1 0 0 0 0 0 0 8 1 0 0 0 0 0 0`).join('\n'));

  test('hardware counts and a VPN or bridge does not, whatever they are called', () => {
    machine.setInterface('eth9', { rxBytes: 1, txBytes: 1, type: 'vpn' });
    machine.setInterface('enbridge', { rxBytes: 1, txBytes: 1, type: 'virtual' });
    machine.setInterface('tunnelvision', { rxBytes: 1, txBytes: 1, type: 'wifi' });
    expect(counted()).toEqual(['eth0 wired', 'wlan0 wifi', 'tunnelvision wifi']);
  });

  test('counters are read from their columns', () => {
    machine.setInterface('eth0', { rxBytes: 5e9, rxPackets: 2, txBytes: 3, txPackets: 4 });
    expect(machine.read('network').network.interfaces[0]).toMatchObject({
      rxBytes: 5e9,
      rxPackets: 2,
      txBytes: 3,
      txPackets: 4,
    });
  });

  test('with no /sys, names decide', () => {
    machine.remove('sys');
    listOnly('lo', 'enp3s0', 'enp3s0.10', 'wlp2s0', 'tun0', 'docker0');
    expect(counted()).toEqual(['enp3s0 wired', 'wlp2s0 wifi']);
  });

  test('a container counts the interface with the default route', () => {
    listOnly('lo', 'left', 'right');
    machine.write(
      'proc/net/route',
      'left\t0000A8C0\t00000000\t1\t0\t0\t0\t00FFFFFF\nright\t00000000\t0100A8C0\t3\t0\t0\t0\t00000000\t0',
    );
    expect(counted()).toEqual(['right wired']);
  });

  test('a namespace with no route counts its only link', () => {
    listOnly('lo', 'veth0', 'wg0');
    expect(counted()).toEqual(['veth0 wired']);
  });

  test('a dock is noticed at once, and a recreated interface is a new instance', () => {
    const before = machine.read('network').network.interfaces[0].instance;
    machine.setInterface('dock', { rxBytes: 1, txBytes: 1 });
    machine.write('sys/class/net/eth0/ifindex', 77);
    expect(counted()).toContain('dock wired');
    expect([before, machine.read('network').network.interfaces[0].instance]).toEqual(['2', '77']);
  });
});

describe('clock', () => {
  const elapsed = () => machine.read().clock.elapsedMs;

  test('runs between steps of the uptime, and includes sleep', () => {
    machine.write('proc/uptime', '100.00 5.00');
    expect(elapsed()).toBe(100_000);
    jest.advanceTimersByTime(1003);
    expect(elapsed()).toBe(101_003);
    machine.write('proc/uptime', '3701.00 5.00');
    expect(elapsed()).toBe(3_701_000);
  });

  test('only a new boot id is a reboot', () => {
    const path = 'proc/sys/kernel/random/boot_id';
    const ids = ['a', '', 'b'].map((id) => (machine.write(path, id), machine.read().clock.bootId));
    expect(ids).toEqual(['a', 'a', 'b']);
  });
});
