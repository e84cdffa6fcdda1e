import { SOCKET_HEADER } from '@/metrics/protocol';

import { createHelperClient } from './helper-client';

const REPLY = { v: '1.5.0', samples: [] };
let sockets;

function answerWith(headers) {
  globalThis.fetch = jest.fn(async (_, { signal }) => {
    if (signal.aborted) throw new Error('Aborted');
    return { ok: true, headers: new Map(headers), text: async () => JSON.stringify(REPLY) };
  });
}

beforeEach(() => {
  jest.useFakeTimers();
  sockets = [];
  globalThis.WebSocket = class {
    send = jest.fn();
    close = jest.fn();
    constructor() {
      sockets.push(this);
    }
  };
  answerWith([[SOCKET_HEADER, '1']]);
});
afterEach(() => jest.useRealTimers());

test('stays with POST when the helper offers no socket', async () => {
  answerWith([]);
  expect(await createHelperClient('http://127.0.0.1:1').read(['fan'])).toEqual(REPLY);
  const request = expect.objectContaining({ method: 'POST', body: '{"op":"read","kinds":["fan"]}' });
  expect(fetch).toHaveBeenCalledWith('http://127.0.0.1:1/helper', request);
  expect(sockets).toEqual([]);
});

test('a socket that will not open costs no reading, and is not tried on every one', async () => {
  const client = createHelperClient('http://127.0.0.1:1');
  await client.read(['fan']);
  sockets[0].onerror();
  expect(await client.read(['fan'])).toEqual(REPLY);
  expect(sockets).toHaveLength(1);
});

test('a hung socket is dropped after 2 s, and its late reply is never used', async () => {
  const client = createHelperClient('http://127.0.0.1:1');
  await client.read(['fan']);
  sockets[0].onopen();
  const hung = expect(client.read(['fan'])).rejects.toThrow();
  await jest.advanceTimersByTimeAsync(2000);
  await hung;
  expect(sockets[0].close).toHaveBeenCalled();

  const next = client.read(['fan']);
  sockets[0].onmessage({ data: '{"v":"9.9.9","samples":[]}' });
  expect(await next).toEqual(REPLY);
});
