const TIMEOUT_MS = 10_000;

/** What a vendor's tool prints. */
export async function runTool(command: string, args: string[]): Promise<string> {
  const { execFile } = await import('node:child_process');
  return new Promise((resolve, reject) => {
    const options = { timeout: TIMEOUT_MS, killSignal: 'SIGKILL', maxBuffer: 8 * 1024 * 1024 } as const;
    execFile(command, args, options, (error, output) => (error ? reject(error) : resolve(output)));
  });
}
