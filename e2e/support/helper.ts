import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

export const HELPER_FILE = join(__dirname, '../../dist/helper.cjs');

export interface RunningHelper {
  url: string;
  port: number;
  pid: number;
  stop(): Promise<void>;
}

/** Runs the built helper, on a free port unless one is given. `file` is for an installed copy. */
export async function startHelper({
  root,
  port = 0,
  file = HELPER_FILE,
}: { root?: string; port?: number; file?: string } = {}): Promise<RunningHelper> {
  const args = [file, '--no-open', '--port', String(port), ...(root ? ['--root', root] : [])];
  const child = spawn(process.execPath, args, { stdio: ['ignore', 'pipe', 'inherit'] });
  const exited = once(child, 'exit');
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', (output) => {
      const printed = /http:\/\/[\d.:]+/.exec(String(output));
      if (printed) resolve(printed[0]);
    });
    exited.then(([code]) => reject(new Error(`The helper exited with code ${code}.`)), reject);
  });
  return {
    url,
    port: Number(new URL(url).port),
    pid: child.pid!,
    async stop() {
      // SIGKILL also ends a helper that a test has suspended.
      child.kill('SIGKILL');
      await exited;
    },
  };
}
