import { execFile } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

export const ROOT = join(__dirname, '../..');
/** Long enough for a cold Metro cache on two busy cores. */
export const SLOW = 15 * 60_000;

/** A folder that is removed after the file's tests. */
export function temporaryFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'activity-monitor-'));
  afterAll(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** Runs one of Expo's commands as a developer would, offline and outside Jest's environment. */
export async function runTool(tool, args, cwd) {
  const notJest = { NODE_ENV: undefined, JEST_WORKER_ID: undefined };
  const env = { ...process.env, ...notJest, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const bin = join(ROOT, 'node_modules/.bin', tool);
  return (await promisify(execFile)(bin, args, { cwd, env, maxBuffer: 2 ** 26 })).stdout;
}

export function filesIn(folder, ending) {
  return readdirSync(folder, { recursive: true })
    .filter((name) => name.endsWith(ending))
    .map((name) => join(folder, name));
}
