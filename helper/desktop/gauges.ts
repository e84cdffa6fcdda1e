import { battery, bluetoothDevices, cpuTemperature, fans, gpu, mem } from './system';
import { UNAVAILABLE, type Result } from '../readers';
import { runTool } from '../run-tool';
import { sample, someOr } from '../samples';
import { combinePacks, type Pack } from '../supply';

export async function readMemory(platform: string): Promise<Result<'memory'>> {
  const { total, active, available, compressed, swaptotal, swapused } = await mem();
  return {
    total,
    // On macOS, `active` is app, wired and compressed memory: what Activity Monitor calls used.
    available: Math.max(0, platform === 'darwin' ? total - active : available),
    compressed: compressed ?? undefined,
    swapTotal: swaptotal || 0,
    swapUsed: swapused || 0,
  };
}

export async function readBattery(): Promise<Result<'battery'>> {
  const packs = (await battery()).map((found): Pack => {
    const pluggedIn = (found.percent ?? 0) >= 100 ? 'full' : 'notCharging';
    return {
      level: found.percent ?? undefined,
      state: found.isCharging ? 'charging' : found.acConnected ? pluggedIn : 'discharging',
      cycles: found.cycleCount ?? undefined,
      capacities: [{ full: found.maxCapacity ?? undefined, design: found.designedCapacity ?? undefined }],
    };
  });
  return combinePacks(packs);
}

export async function readTemperature(): Promise<Result<'cpuTemp'>> {
  const { main } = await cpuTemperature();
  return main === null ? UNAVAILABLE : [sample('cpuTemp', '0', main)];
}

export async function readFans(): Promise<Result<'fan'>> {
  return someOr((await fans()).map(({ id, rpm, label }) => sample('fan', id, rpm, label)));
}

export async function readGpu(platform: string): Promise<Result<'gpu'>> {
  if (platform === 'darwin') {
    // systeminformation has no GPU load on macOS.
    const registry = await runTool('ioreg', ['-r', '-d', '1', '-w', '0', '-c', 'IOAccelerator']);
    const loads = [...registry.matchAll(/"Device Utilization %"=(\d+)/g)];
    return someOr(loads.map(([, load], index) => sample('gpu', String(index), Number(load))));
  }
  const samples = (await gpu()).map(({ utilizationGpu, model }, index) =>
    sample('gpu', String(index), utilizationGpu, model),
  );
  return someOr(samples.filter(({ value }) => value !== null));
}

export async function readBluetooth(platform: string): Promise<Result<'btBattery'>> {
  if (platform !== 'darwin')
    return { reason: 'unavailable', detail: 'The system does not say what is connected' };
  const samples = (await bluetoothDevices())
    .filter(({ connected }) => connected)
    .map(({ macDevice, name, batteryPercent }) =>
      sample('btBattery', macDevice || name, batteryPercent, name),
    );
  return someOr(samples, { reason: 'noDevices' });
}
