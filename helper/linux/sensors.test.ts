import { createFiles } from './files';
import { createGpuReader } from './gpu';
import { withMachine } from '../testing/linux-machine';

const machine = withMachine();
const values = (part) => machine.read(part).samples.map(({ value }) => value);
const chip = (number, files) => machine.writeAll(`sys/class/hwmon/hwmon${number}`, files);
const supply = (name, files) =>
  machine.writeAll(`sys/class/power_supply/${name}`, { type: 'Battery', ...files });

test('a machine without sensors says so for each', () => {
  const parts = ['cpuTemp', 'fan', 'gpu', 'btBattery', 'battery'];
  const { samples, missing } = machine.read(...parts);
  expect(samples).toEqual([]);
  expect(parts.map((part) => missing[part].reason)).toEqual(parts.map(() => 'unavailable'));
});

describe('temperature', () => {
  test('is the package, not a core or a hotter Wi-Fi chip', () => {
    machine.setTemperature(55);
    chip(0, { temp2_label: 'Core 0', temp2_input: 56_000 });
    chip(3, { name: 'mt7996_phy0', temp1_input: 57_000 });
    expect(machine.read('cpuTemp').samples).toEqual([
      { kind: 'cpuTemp', sourceId: '0', value: 55, unit: '°C' },
    ]);
  });

  test("is AMD's Tdie rather than the offset Tctl", () => {
    chip(0, {
      name: 'k10temp',
      temp1_label: 'Tctl',
      temp1_input: 70_000,
      temp2_label: 'Tdie',
      temp2_input: 50_000,
    });
    expect(values('cpuTemp')).toEqual([50]);
  });

  test('comes from a thermal zone on a board with no hwmon', () => {
    machine.writeAll('sys/class/thermal/thermal_zone0', { type: 'cpu-thermal', temp: 48_500 });
    expect(values('cpuTemp')).toEqual([48.5]);
  });

  test.each([3892313987, 0, '', 'n/a'])('has no value when the sensor reads %j', (reading) => {
    chip(0, { name: 'coretemp', temp1_input: reading });
    expect(values('cpuTemp')).toEqual([null]);
  });
});

describe('fans', () => {
  test('are found under device/ too, and a stopped one reads 0', () => {
    chip(2, { 'device/name': 'applesmc', 'device/fan1_input': 0, 'device/fan1_label': 'Left side' });
    chip(3, { name: 'nct6779', fan2_input: 1098, fan3_input: '' });
    expect(machine.read('fan').samples).toMatchObject([
      { value: 0, label: 'Left side' },
      { value: 1098 },
      { value: null },
    ]);
  });

  test('come and go, and keep their ids when hwmon is renumbered', () => {
    const ids = () => (
      jest.advanceTimersByTime(5000),
      machine.read('fan').samples.map(({ sourceId }) => sourceId)
    );
    expect(ids()).toEqual([]);
    chip(1, { name: 'it87', fan1_input: 900 });
    expect(ids()).toEqual(['it87/fan1']);
    machine.remove('sys/class/hwmon');
    chip(4, { name: 'it87', fan1_input: 900 });
    chip(5, { name: 'it87', fan1_input: 800 });
    expect(ids()).toEqual(['it87/fan1', 'it87/hwmon5/fan1']);
  });
});

describe('battery', () => {
  const battery = () => machine.read('battery').battery;

  test('stops at 100, and 0 cycles are unknown', () => {
    supply('BAT0', { capacity: 117, status: 'Full', cycle_count: 0 });
    expect(battery()).toEqual({ level: 100, state: 'full' });
  });

  test('takes both capacities in one unit', () => {
    supply('BAT0', { charge_now: 1e6, charge_full: 4e6, charge_full_design: 5e6, energy_full: 44e6 });
    expect(battery()).toEqual({ level: 25, fullCapacity: 4000, designCapacity: 5000 });
  });

  test('never sets charge against energy', () => {
    supply('BAT0', { capacity: 50, energy_full: 44e6, charge_full_design: 5e6 });
    expect(battery()).toEqual({ level: 50 });
  });

  test('is all the batteries by size, without peripherals or empty bays', () => {
    supply('BAT0', {
      capacity: 100,
      status: 'Not charging',
      energy_full: 20e6,
      energy_full_design: 24e6,
      cycle_count: 9,
    });
    supply('BAT1', {
      capacity: 20,
      status: 'Discharging',
      energy_full: 60e6,
      energy_full_design: 72e6,
      cycle_count: 40,
    });
    supply('BAT2', { present: 0, capacity: 0 });
    supply('hidpp_battery_0', { scope: 'Device', capacity: 5 });
    supply('AC', { type: 'Mains' });
    expect(battery()).toEqual({
      level: 40,
      state: 'discharging',
      fullCapacity: 80_000,
      designCapacity: 96_000,
      cycles: 40,
    });
  });
});

describe('graphics', () => {
  const NVIDIA = 'sys/bus/pci/drivers/nvidia/0000:01:00.0/power/runtime_status';

  test("is AMD's busy percentage", () => {
    machine.setGpu(37);
    machine.write('sys/class/drm/card0-DP-1/device/gpu_busy_percent', 37);
    expect(values('gpu')).toEqual([37]);
  });

  test('asks nvidia-smi without waiting for it', async () => {
    machine.write(NVIDIA, 'active');
    const csv = '00000000:01:00.0, 64, NVIDIA RTX 4070\n00000000:0A:00.0, [N/A], Tesla K80\n';
    const read = createGpuReader(createFiles(machine.root), async () => csv);
    expect(read()).toEqual({ reason: 'waiting' });
    await jest.advanceTimersByTimeAsync(1);
    expect(read()).toMatchObject([
      { sourceId: '0000:01:00.0', value: 64, label: 'NVIDIA RTX 4070' },
      { sourceId: '0000:0a:00.0', value: null },
    ]);
  });

  test('does not wake a sleeping NVIDIA card', async () => {
    machine.write(NVIDIA, 'suspended');
    const tool = jest.fn();
    expect(createGpuReader(createFiles(machine.root), tool)()).toMatchObject([
      { sourceId: '0000:01:00.0', value: 0 },
    ]);
    await jest.advanceTimersByTimeAsync(5000);
    expect(tool).not.toHaveBeenCalled();
  });
});
