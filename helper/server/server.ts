import { createServer, type IncomingMessage, type Server, type ServerResponse } from 'node:http';

import { HELPER_PATH, SOCKET_HEADER } from '@/metrics/protocol';
import { HOUR, MINUTE } from '@/metrics/time';

import { checkCaller, MAX_REQUEST_BYTES, parseRequest, Refusal } from './guards';
import { createUpgradeHandler } from './socket';
import { serveWeb } from './web';
import type { Read } from '../readers';

const SERVER_OPTIONS = {
  // Longer than the slowest refresh rate, so that one connection serves a whole visit.
  keepAliveTimeout: MINUTE,
  // The search for stalled requests is all that wakes an idle helper.
  connectionsCheckingInterval: HOUR,
};

function sendJson(response: ServerResponse, status: number, value: unknown) {
  const body = JSON.stringify(value);
  response.writeHead(status, {
    'Content-Type': 'application/json',
    'Content-Length': Buffer.byteLength(body),
    'Cache-Control': 'no-store',
    [SOCKET_HEADER]: '1',
  });
  response.end(body);
}

function orRefuse(response: ServerResponse, serve: () => void) {
  try {
    serve();
  } catch (error) {
    const refusal = error instanceof Refusal ? error : new Refusal(500, 'The helper failed.');
    if (refusal !== error) console.error(error);
    if (response.headersSent) response.destroy();
    else sendJson(response, refusal.status, { error: refusal.message });
  }
}

function exchange(read: Read, request: IncomingMessage, response: ServerResponse) {
  if (request.method !== 'POST') throw new Refusal(405, 'Use POST.');
  if (!/^application\/json\s*(;|$)/i.test(request.headers['content-type'] ?? '')) {
    throw new Refusal(415, 'Send application/json.');
  }
  let body = '';
  const onEnd = () => orRefuse(response, () => sendJson(response, 200, read(parseRequest(body))));
  // Latin-1 makes the length a count of bytes, and every word of the protocol is ASCII.
  const onData = (chunk: Buffer) => {
    body += chunk.toString('latin1');
    if (body.length <= MAX_REQUEST_BYTES) return;
    request.off('data', onData).off('end', onEnd);
    sendJson(response, 413, { error: 'The body is over 16 KB.' });
  };
  request.on('data', onData).on('end', onEnd);
}

export function createHelperServer(read: Read, webFolder: string): Server {
  return createServer(SERVER_OPTIONS, (request, response) =>
    orRefuse(response, () => {
      checkCaller(request);
      if (request.url === HELPER_PATH) exchange(read, request, response);
      else serveWeb(webFolder, request, response);
    }),
  ).on('upgrade', createUpgradeHandler(read));
}
