import { DEFAULT_PORT } from '@/metrics/protocol';

import { parseOptions } from './options';

test('the defaults are the fixed port and an open browser', () => {
  expect(parseOptions([])).toMatchObject({ port: DEFAULT_PORT, opensBrowser: true, root: undefined });
});

test('flags are read in either form', () => {
  const options = parseOptions(['--port=8080', '--no-open', '--root', '.']);
  expect(options).toMatchObject({ port: 8080, opensBrowser: false, root: process.cwd() });
});

test.each([
  [['--port', 'abc'], '"abc"'],
  [['--port', '70000'], '"70000"'],
  [['--port'], '--port'],
  [['--root', __filename], 'needs a folder'],
  [['--colour'], '--colour'],
])('%j is refused with its cause', (args, cause) => expect(() => parseOptions(args)).toThrow(cause));
