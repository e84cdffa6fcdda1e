import { spawnSync } from 'node:child_process';
import { delimiter, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

/** Runs a shell command in the project's root with its tools on the path, and exits if it fails. */
export function run(command, env = {}) {
  const { status } = spawnSync(command, {
    cwd: ROOT,
    shell: true,
    stdio: 'inherit',
    env: {
      ...process.env,
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      PATH: join(ROOT, 'node_modules', '.bin') + delimiter + process.env.PATH,
      ...env,
    },
  });
  if (status !== 0) process.exit(status ?? 1);
}
