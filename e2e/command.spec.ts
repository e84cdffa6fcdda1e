import { execFile } from 'node:child_process';
import { chmodSync, existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { expect, test } from '@playwright/test';

import { HELPER_FILE, startHelper } from './support/helper';
import { createMachine } from './support/machine';
import { version } from '../package.json';

const run = (args: string[], env = {}) =>
  promisify(execFile)(process.execPath, [HELPER_FILE, ...args], { env });

test('the command gives its version and help, and names a bad flag', async () => {
  expect(await run(['--version'])).toEqual({ stdout: `${version}\n`, stderr: '' });
  expect((await run(['--help'])).stdout).toContain('--root DIR');
  await expect(run(['--port', 'x'])).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('--port'),
  });
});

test('a second launch opens the helper that is already running', async () => {
  test.skip(process.platform !== 'linux', 'The stand-in browser is an xdg-open script.');
  const helper = await startHelper();
  const { root, write, dispose } = createMachine();
  const opened = join(root, 'opened');
  write('xdg-open', `#!/bin/sh\necho "$1" > ${opened}`);
  chmodSync(join(root, 'xdg-open'), 0o755);
  try {
    const { stdout } = await run(['--port', String(helper.port)], { PATH: root });
    expect(stdout).toContain(`already running at ${helper.url}`);
    await expect.poll(() => existsSync(opened) && readFileSync(opened, 'utf8').trim()).toBe(helper.url);
  } finally {
    await helper.stop();
    dispose();
  }
});

test('the bundled D-Bus client loads', async () => {
  const { readBluez } = require('../dist/bluez.cjs');
  process.env.DBUS_SYSTEM_BUS_ADDRESS = `unix:path=${test.info().outputPath('no-bus')}`;
  await expect(readBluez()).rejects.toThrow('connect');
  delete process.env.DBUS_SYSTEM_BUS_ADDRESS;
});
