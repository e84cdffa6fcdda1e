import { join } from 'node:path';

import { HELPER_VERSION } from '@/metrics/protocol';

import { createLinuxReaders } from './linux/readers';
import { parseOptions, USAGE } from './options';
import { readParts } from './readers';
import { listen } from './server/listen';
import { createHelperServer } from './server/server';

async function openBrowser(url: string) {
  const { spawn } = await import('node:child_process');
  spawn(process.execPath, [join(__dirname, 'open-browser.cjs'), url], { stdio: 'ignore' });
}

async function main() {
  const { port, root, opensBrowser, wantsHelp, wantsVersion } = parseOptions(process.argv.slice(2));
  if (wantsHelp) return console.log(USAGE);
  if (wantsVersion) return console.log(HELPER_VERSION);

  const readers =
    root || process.platform === 'linux'
      ? createLinuxReaders(root)
      : await (await import('./desktop/desktop')).createDesktopReaders();
  const server = createHelperServer((parts) => readParts(readers, parts), join(__dirname, 'web'));
  const { url, runningVersion } = await listen(server, port);
  console.log(
    runningVersion
      ? `System Activity Monitor ${runningVersion} is already running at ${url}`
      : `System Activity Monitor is running at ${url}\nPress Ctrl+C to stop.`,
  );
  if (opensBrowser) await openBrowser(url);
}

main().catch((error: Error) => {
  console.error(`activity-monitor: ${error.message}\nSee activity-monitor --help.`);
  process.exitCode = 1;
});
