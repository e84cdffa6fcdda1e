import { runTool } from '../run-tool';

const WINDOWS_KEY =
  'HKLM\\SYSTEM\\CurrentControlSet\\Control\\Session Manager\\Memory Management\\PrefetchParameters';

/** Not the time of boot, which moves when the clock is set. */
export async function readBootId(platform: string): Promise<string> {
  const printed =
    platform === 'darwin'
      ? runTool('sysctl', ['-n', 'kern.bootsessionuuid'])
      : runTool('reg', ['query', WINDOWS_KEY, '/v', 'BootId']);
  // Without an id, a reboot still shows as counters that fell.
  return (await printed.catch(() => 'unknown')).trim().split(/\s+/).at(-1)!;
}
