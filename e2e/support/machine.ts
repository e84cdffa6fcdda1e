import { mkdirSync, mkdtempSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

const GIB = 1024 ** 3;

interface Counters {
  rxBytes: number;
  txBytes: number;
  rxPackets?: number;
  txPackets?: number;
  /** Wi-Fi if the name starts with `wl`, else wired, unless given. */
  type?: 'wifi' | 'wired' | 'vpn' | 'virtual';
}

export type Machine = ReturnType<typeof createMachine>;

/**
 * A made-up Linux machine for `--root`. It starts with idle cores, 16 GiB of memory half used, one disk,
 * `eth0` and `wlan0`, and with no sensors or battery. Sizes are in bytes.
 */
export function createMachine({ cores = 4 } = {}) {
  const root = mkdtempSync(join(tmpdir(), 'machine-'));
  const interfaces = new Map<string, Counters>();
  const ticks = { busy: 1000, idle: 1000 };
  let cpuTimer: ReturnType<typeof setInterval> | undefined;

  /** Replaces a file, such as `proc/stat`, in one step. */
  function write(path: string, text: string | number) {
    const file = join(root, path);
    mkdirSync(dirname(file), { recursive: true });
    writeFileSync(join(root, 'next'), `${text}\n`);
    renameSync(join(root, 'next'), file);
  }

  function writeAll(folder: string, files: Record<string, string | number>) {
    for (const [name, text] of Object.entries(files)) write(`${folder}/${name}`, text);
  }

  const remove = (path: string) => rmSync(join(root, path), { recursive: true, force: true });

  /** The ticks of each core. */
  function setCpuTicks({ busy, idle }: typeof ticks) {
    Object.assign(ticks, { busy, idle });
    const line = (name: string, times: number) => `${name} ${busy * times} 0 0 ${idle * times} 0 0 0 0 0 0`;
    const perCore = Array.from({ length: cores }, (_, core) => line(`cpu${core}`, 1));
    write('proc/stat', [line('cpu ', cores), ...perCore].join('\n'));
  }

  /** Keeps the ticks advancing at a whole `percent` of load, until called again or disposed of. */
  function runCpu(percent: number) {
    clearInterval(cpuTimer);
    const advance = () => setCpuTicks({ busy: ticks.busy + percent, idle: ticks.idle + 100 - percent });
    cpuTimer = setInterval(advance, 100).unref();
  }

  function setMemory({ total = 16 * GIB, available = 8 * GIB, swapTotal = 2 * GIB, swapUsed = 0 }) {
    const sizes = {
      MemTotal: total,
      MemFree: available / 2,
      MemAvailable: available,
      Cached: available / 2,
      AnonPages: (total - available) * 0.75,
      SUnreclaim: (total - available) * 0.125,
      SwapTotal: swapTotal,
      SwapFree: swapTotal - swapUsed,
    };
    const lines = Object.entries(sizes).map(([name, bytes]) => `${name}: ${Math.round(bytes / 1024)} kB`);
    write('proc/meminfo', lines.join('\n'));
  }

  function setDisk({ readBytes = 0, writtenBytes = 0 }) {
    const [read, written] = [readBytes, writtenBytes].map((bytes) => Math.round(bytes / 512));
    write('proc/diskstats', `8 0 sda 1 0 ${read} 0 1 0 ${written} 0 0 0 0`);
  }

  function setInterface(name: string, counters: Counters) {
    if (!interfaces.has(name)) {
      const type = counters.type ?? (name.startsWith('wl') ? 'wifi' : 'wired');
      const folder = `sys/class/net/${name}`;
      writeAll(folder, { ifindex: interfaces.size + 2, type: type === 'vpn' ? 65534 : 1 });
      if (type === 'wifi') write(`${folder}/uevent`, 'DEVTYPE=wlan');
      if (type === 'wifi' || type === 'wired') write(`${folder}/device/vendor`, '0x8086');
    }
    interfaces.set(name, counters);
    const side = (bytes: number, packets = Math.ceil(bytes / 1000)) => `${bytes} ${packets} 0 0 0 0 0 0`;
    const lines = [...interfaces].map(
      ([id, link]) => `${id}: ${side(link.rxBytes, link.rxPackets)} ${side(link.txBytes, link.txPackets)}`,
    );
    write('proc/net/dev', ['Inter-| Receive | Transmit', ' face |bytes packets', ...lines].join('\n'));
  }

  function setTemperature(celsius: number) {
    const files = { name: 'coretemp', temp1_label: 'Package id 0', temp1_input: Math.round(celsius * 1000) };
    writeAll('sys/class/hwmon/hwmon0', files);
  }

  function setFans(speeds: number[]) {
    write('sys/class/hwmon/hwmon1/name', 'nct6775');
    speeds.forEach((rpm, index) => write(`sys/class/hwmon/hwmon1/fan${index + 1}_input`, rpm));
  }

  function setBattery({ level = 80, status = 'Discharging', health = 90, cycles = 120 }) {
    writeAll('sys/class/power_supply/BAT0', {
      type: 'Battery',
      status,
      capacity: level,
      energy_full: Math.round(health * 500_000),
      energy_full_design: 50_000_000,
      cycle_count: cycles,
    });
  }

  const setGpu = (percent: number) => write('sys/class/drm/card0/device/gpu_busy_percent', percent);

  function dispose() {
    clearInterval(cpuTimer);
    remove('');
  }

  setCpuTicks(ticks);
  setMemory({});
  setDisk({});
  setInterface('eth0', { rxBytes: 1_000_000, txBytes: 1_000_000 });
  setInterface('wlan0', { rxBytes: 1_000_000, txBytes: 1_000_000 });
  write('proc/sys/kernel/random/boot_id', 'first-boot');

  const setters = {
    setCpuTicks,
    setMemory,
    setDisk,
    setInterface,
    setTemperature,
    setFans,
    setBattery,
    setGpu,
  };
  return { root, write, writeAll, remove, runCpu, dispose, ...setters };
}
