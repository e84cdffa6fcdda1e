import { existsSync } from 'node:fs';
import type { IncomingMessage, ServerResponse } from 'node:http';

import sirv from 'sirv';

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

/** Expo puts a hash of the contents in the name of every bundle and asset. */
const HASHED_NAME = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;

function setHeaders(response: ServerResponse, path: string) {
  response.setHeader('Cache-Control', HASHED_NAME.test(path) ? 'max-age=31536000, immutable' : 'no-cache');
}

/** Serves the web build, with its page for any route. */
export function createWebHandler(folder: string) {
  // `dev` looks files up on each request, so a rebuild needs no restart.
  const serve = sirv(folder, { dev: true, etag: true, single: true, setHeaders });
  return (request: IncomingMessage, response: ServerResponse) => {
    if (request.method !== 'GET' && request.method !== 'HEAD') throw new Refusal(405, 'Use GET.');
    if (/(\/|\\|%2f|%5c)(\.|%2e){2}|%00/i.test(request.url!.split('?')[0]!)) {
      throw new Refusal(400, 'The path leaves the web build.');
    }
    // Nothing here is streamed media, and sirv throws on a range that runs backwards.
    delete request.headers.range;
    response.setHeader('Content-Security-Policy', POLICY);
    response.setHeader('X-Content-Type-Options', 'nosniff');
    response.setHeader('Referrer-Policy', 'no-referrer');
    serve(request, response, () => {
      throw new Refusal(404, existsSync(folder) ? 'No such file.' : 'No web build. Run `npm run build`.');
    });
  };
}
