import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { filesIn, ROOT, runTool, SLOW, temporaryFolder } from './support/expo';

const HERMES_MAGIC = 'c61fbc03c103191f';
// React Native ships no Hermes compiler for Linux on Arm.
const compiles = !(process.platform === 'linux' && process.arch === 'arm64');

const output = temporaryFolder();

beforeAll(() => {
  const flags = [
    '-p',
    'ios',
    '-p',
    'android',
    '--output-dir',
    output,
    ...(compiles ? [] : ['--no-bytecode']),
  ];
  return runTool('expo', ['export', ...flags], ROOT);
}, SLOW);

describe.each(['ios', 'android'])('the %s release bundle', (platform) => {
  const bundle = () =>
    readFileSync(filesIn(join(output, '_expo/static/js', platform), compiles ? '.hbc' : '.js')[0]);

  (compiles ? it : it.skip)('is Hermes bytecode', () => {
    expect(bundle().toString('hex', 0, 8)).toBe(HERMES_MAGIC);
  });

  it('reads the phone’s own counters', () => {
    expect(bundle().includes('DeviceCounters')).toBe(true);
  });

  it('leaves out the browser’s store, which unlocks Pro for nothing', () => {
    expect(bundle().includes('sandbox-purchases')).toBe(false);
  });
});
