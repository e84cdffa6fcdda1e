import { STATUS_CODES, type IncomingMessage } from 'node:http';
import type { Duplex } from 'node:stream';

import { WebSocketServer } from 'ws';

import { HELPER_PATH, MAX_REPLY_LENGTH } from '@/metrics/protocol';

import { checkCaller, MAX_REQUEST_BYTES, parseRequest, Refusal } from './guards';
import type { Read } from '../readers';

const POLICY_VIOLATION = 1008;

/** The same exchange over a WebSocket, a message each way, with no HTTP to parse on each tick. */
export function createUpgradeHandler(read: Read) {
  const server = new WebSocketServer({
    noServer: true,
    clientTracking: false,
    maxPayload: MAX_REQUEST_BYTES,
  });
  return (request: IncomingMessage, stream: Duplex, head: Buffer) => {
    try {
      checkCaller(request);
      if (request.url !== HELPER_PATH) throw new Refusal(404, 'No such socket.');
    } catch (error) {
      const { status, message } = error as Refusal;
      stream.on('error', () => stream.destroy());
      stream.end(`HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\nConnection: close\r\n\r\n${message}`);
      return;
    }
    server.handleUpgrade(request, stream, head, (socket) => {
      // The library closes a socket that breaks the protocol or the size limit.
      socket.on('error', () => undefined);
      socket.on('message', (message) => {
        // A caller that asks without reading the replies must not fill the helper's memory.
        if (socket.bufferedAmount > MAX_REPLY_LENGTH) return socket.terminate();
        try {
          socket.send(JSON.stringify(read(parseRequest(message.toString()))));
        } catch (error) {
          socket.close(POLICY_VIOLATION, (error as Refusal).message);
        }
      });
    });
  };
}
