import { statSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { DEFAULT_PORT } from '@/metrics/protocol';

export const USAGE = `Usage: activity-monitor [options]

Shows this computer's activity in your browser. It listens on loopback only.

  --port N     Listen on port N (default ${DEFAULT_PORT}). Each port has its own history.
  --no-open    Do not open the browser.
  --root DIR   Read DIR/proc and DIR/sys in place of the system's.
  --version    Print the version.
  --help       Print this help.`;

function parsePort(text: string): number {
  if (/^\d{1,5}$/.test(text.trim()) && Number(text) <= 65535) return Number(text);
  throw new Error(`--port needs a whole number up to 65535, not "${text}".`);
}

function parseRoot(text: string): string {
  if (text && statSync(text, { throwIfNoEntry: false })?.isDirectory()) return resolve(text);
  throw new Error(`--root needs a folder, and "${text}" is not one.`);
}

/** Throws an error that names the flag at fault. */
export function parseOptions(args: string[]) {
  const { values } = parseArgs({
    args,
    options: {
      port: { type: 'string' },
      root: { type: 'string' },
      'no-open': { type: 'boolean' },
      help: { type: 'boolean', short: 'h' },
      version: { type: 'boolean', short: 'v' },
    },
  });
  return {
    port: values.port === undefined ? DEFAULT_PORT : parsePort(values.port),
    root: values.root === undefined ? undefined : parseRoot(values.root),
    opensBrowser: !values['no-open'],
    wantsHelp: values.help === true,
    wantsVersion: values.version === true,
  };
}
