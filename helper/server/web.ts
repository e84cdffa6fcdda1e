import { closeSync, existsSync, openSync, readSync, statSync } from 'node:fs';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { extname, join } from 'node:path';

import { HELPER_HOST } from '@/metrics/protocol';

import { Refusal } from './guards';

/** expo-sqlite compiles WebAssembly in a worker, and react-native-web writes its styles inline. */
const POLICY = [
  "default-src 'self'",
  "script-src 'self' 'wasm-unsafe-eval'",
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' data: blob:",
  "object-src 'none'",
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'",
].join('; ');

const TYPES: Record<string, string> = {
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
  '.css': 'text/css; charset=utf-8',
  '.json': 'application/json',
  '.wasm': 'application/wasm',
  '.ttf': 'font/ttf',
  '.png': 'image/png',
  '.svg': 'image/svg+xml',
  '.ico': 'image/x-icon',
};

/** Expo puts a hash of the contents in the name of every bundle and asset. */
const HASHED_NAME = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;
/** A segment that starts with a dot, or a character that some system reads as more than part of a name. */
const UNSAFE_PATH = /\/\.|[\\:\0]/;
const CHUNK_BYTES = 64 * 1024;

function pathOf(url: string): string {
  try {
    const path = decodeURIComponent(url.split('?')[0]!);
    if (path.startsWith('/') && !UNSAFE_PATH.test(path)) return path;
  } catch {
    // A broken escape is refused like any other bad path.
  }
  throw new Refusal(400, 'That is not a path in the web build.');
}

const spareBuffers: Buffer[] = [];

/** Sends a file through one reused buffer. A stream's spent chunks would add 10 MiB to the helper. */
function sendFile(descriptor: number, response: ServerResponse) {
  const buffer = spareBuffers.pop() ?? Buffer.allocUnsafeSlow(CHUNK_BYTES);
  response.once('close', () => {
    closeSync(descriptor);
    if (response.writableFinished) spareBuffers.push(buffer);
  });
  function sendNext(error?: Error | null) {
    if (error || response.destroyed) return;
    const length = readSync(descriptor, buffer);
    if (length === 0) response.end();
    else response.write(buffer.subarray(0, length), sendNext);
  }
  sendNext();
}

/** Serves the web build, with its page for any route. */
export function serveWeb(folder: string, request: IncomingMessage, response: ServerResponse): void {
  if (request.method !== 'GET' && request.method !== 'HEAD') throw new Refusal(405, 'Use GET.');
  const path = pathOf(request.url!);
  const host = request.headers.host!.replace('localhost', HELPER_HOST);
  if (host !== request.headers.host) {
    // Under another name the page would get storage of its own, and show none of the owner's history.
    response.writeHead(307, { Location: `http://${host}${request.url}` }).end();
    return;
  }
  const file = join(folder, extname(path) ? path : 'index.html');
  const stats = existsSync(file) && statSync(file);
  if (!stats || !stats.isFile()) {
    throw new Refusal(404, existsSync(folder) ? 'No such file.' : 'No web build. Run `npm run build`.');
  }
  const descriptor = openSync(file, 'r');
  response.writeHead(200, {
    'Content-Type': TYPES[extname(file)] ?? 'application/octet-stream',
    'Content-Length': stats.size,
    'Cache-Control': HASHED_NAME.test(file) ? 'max-age=31536000, immutable' : 'no-cache',
    'Content-Security-Policy': POLICY,
    'X-Content-Type-Options': 'nosniff',
    'Referrer-Policy': 'no-referrer',
  });
  sendFile(descriptor, response);
}
