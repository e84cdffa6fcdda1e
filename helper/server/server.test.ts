import { once } from 'node:events';
import { createServer, request } from 'node:http';
import { text } from 'node:stream/consumers';

import { WebSocket } from 'ws';

import { listen } from './listen';
import { createHelperServer } from './server';
import { createMachine } from '../../e2e/support/machine';
import { createHelperClient } from '../../src/features/sources/helper/helper-client';
import { readParts } from '../readers';

const FAN = { kind: 'fan', sourceId: '0', value: 1820, unit: 'rpm' };
const READ = JSON.stringify({ op: 'read', kinds: ['cpuTemp', 'fan', 'gpu', 'btBattery', 'fromTheFuture'] });
const BUNDLE = `entry-${'a1'.repeat(16)}.js`;
const CODE = Array.from({ length: 200_000 }, (_, index) => index).join();
const readers = {
  clock: () => ({ bootId: 'boot', elapsedMs: 1 }),
  fan: () => [FAN],
  gpu() {
    throw new Error('Driver crashed');
  },
};

const disk = createMachine();
let server, url, port, connections;

async function start(on = 0) {
  server = createHelperServer((parts) => readParts(readers, parts), `${disk.root}/web`);
  connections = [];
  server.on('connection', (connection) => connections.push(connection));
  ({ url } = await listen(server, on));
  port = server.address().port;
}

function stop() {
  for (const connection of connections) connection.destroy();
  return new Promise((resolve) => server.close(resolve));
}

async function call({ body, headers, ...options }) {
  const sent = request(url, {
    agent: false,
    headers: { 'Content-Type': 'application/json', ...headers },
    ...options,
  });
  const [response] = await once(sent.end(body), 'response');
  return { status: response.statusCode, headers: response.headers, body: await text(response) };
}
const post = (options) => call({ method: 'POST', path: '/helper', body: READ, ...options });

beforeAll(() =>
  disk.writeAll('.', { 'web/index.html': 'page', [`web/${BUNDLE}`]: CODE, 'web-private.txt': 'private' }),
);
afterAll(() => disk.dispose());
beforeEach(() => start());
afterEach(stop);

test('answers a read on loopback, and a failed sensor costs only itself', async () => {
  expect(server.address().address).toBe('127.0.0.1');
  expect(JSON.parse((await post({ headers: { Origin: url } })).body)).toMatchObject({
    v: '1.5.0',
    samples: [FAN],
    missing: { gpu: { reason: 'unavailable', detail: 'Driver crashed' } },
  });
});

test.each([
  [403, 'Host', { headers: { Host: 'other.test' } }],
  [403, 'Origin', { headers: { Origin: 'http://other.test' } }],
  [403, 'Origin', { headers: { Origin: 'null' } }],
  [415, 'application/json', { headers: { 'Content-Type': 'text/plain' } }],
  [405, 'POST', { method: 'PUT' }],
  [400, 'JSON', { body: '{"op":' }],
  [400, 'op', { body: '{"op":"write","kinds":[]}' }],
  [400, 'op', { body: 'null' }],
  [400, 'kinds', { body: '{"op":"read","kinds":"fan"}' }],
  [413, '16 KB', { body: READ.padEnd(16 * 1024 + 1) }],
])('refuses with %i and names the %s', async (status, cause, options) => {
  expect(await post(options)).toMatchObject({ status, body: expect.stringContaining(cause) });
  expect((await post({ body: READ.padEnd(16 * 1024) })).status).toBe(200);
});

test('serves the page for any route under a policy that allows no other origin, and caches only hashed files', async () => {
  const page = await call({ path: '/metric/disk' });
  expect(page).toMatchObject({ body: 'page\n', headers: { 'cache-control': 'no-cache' } });
  expect(page.headers['content-security-policy']).toMatch(/^default-src 'self';(?!.*(\*|http|ws))/);
  const bundle = await call({ path: `/${BUNDLE}` });
  expect(bundle).toMatchObject({
    body: `${CODE}\n`,
    headers: { 'cache-control': expect.stringContaining('immutable') },
  });
  expect((await call({ path: '/missing.js' })).status).toBe(404);
  expect(await call({ method: 'HEAD', path: `/${BUNDLE}` })).toMatchObject({ status: 200, body: '' });
});

test('sends a visit to localhost to the address that has the history, and still answers a read there', async () => {
  const headers = { Host: `localhost:${port}` };
  expect(await call({ path: '/metric/disk?range=1h', headers })).toMatchObject({
    status: 307,
    headers: { location: `${url}/metric/disk?range=1h` },
  });
  expect((await post({ headers })).status).toBe(200);
});

test.each(['/../', '/%2e%2e/', '/..%2f', '/a/..\\..\\', '/%00/', '/%zz/'])(
  '%s does not leave the web build',
  async (path) => {
    expect((await call({ path: `${path}web-private.txt` })).status).toBe(400);
  },
);

describe('the WebSocket', () => {
  const connect = (options) => new WebSocket(`ws://127.0.0.1:${port}/helper`, options);

  test.each([{ origin: 'http://other.test' }, { headers: { Host: 'other.test' } }])(
    'refuses %j',
    async (options) => {
      await expect(once(connect(options), 'open')).rejects.toThrow('403');
    },
  );

  test.each([
    [1008, '{'],
    [1009, READ.padEnd(16 * 1024 + 1)],
  ])('closes with %i on a bad message', async (code, message) => {
    const socket = connect();
    await once(socket, 'open');
    socket.send(message);
    expect((await once(socket, 'close'))[0]).toBe(code);
  });

  test("takes over from POST in the app's client, which also outlives a restart", async () => {
    let socket;
    globalThis.WebSocket = function (address) {
      return (socket = new WebSocket(address));
    };
    const client = createHelperClient(url);
    const onPost = jest.fn();
    await client.read(['fan']);
    await once(socket, 'open');
    server.on('request', onPost);
    expect((await client.read(['fan'])).samples).toEqual([FAN]);
    expect(onPost).not.toHaveBeenCalled();

    await stop();
    await expect(client.read(['fan'])).rejects.toThrow();
    await start(port);
    expect((await client.read(['fan'])).samples).toEqual([FAN]);
    await once(socket, 'open');
  });
});

describe('a busy port', () => {
  test('leads to the helper that holds it', async () => {
    expect(await listen(createServer(), port)).toEqual({ url, runningVersion: '1.5.0' });
  });

  test('is an error if another program holds it', async () => {
    server.removeAllListeners('request').on('request', (_, response) => response.end('{}'));
    await expect(listen(createServer(), port)).rejects.toThrow(`Port ${port} is in use by another program`);
  });
});
