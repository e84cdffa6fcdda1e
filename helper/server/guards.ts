import type { IncomingMessage } from 'node:http';

import { HELPER_HOST } from '@/metrics/protocol';
import { PARTS, type Part } from '@/metrics/snapshot';

export const MAX_REQUEST_BYTES = 16 * 1024;

/** A request that the helper will not serve, and why. */
export class Refusal extends Error {
  status: number;

  constructor(status: number, message: string) {
    super(message);
    this.status = status;
  }
}

/** The Host check stops DNS rebinding, and the Origin check stops any other site's page. */
export function checkCaller({ headers: { host, origin }, socket }: IncomingMessage): void {
  const port = socket.localPort === 80 ? '' : `:${socket.localPort}`;
  if (host !== HELPER_HOST + port && host !== `localhost${port}`) {
    throw new Refusal(403, `Foreign Host. Use http://${HELPER_HOST}${port}.`);
  }
  if (origin !== undefined && origin !== `http://${host}`) {
    throw new Refusal(403, 'Foreign Origin. Only the page that the helper serves may call it.');
  }
}

function parseJson(body: string): { op?: unknown; kinds?: unknown } | null {
  try {
    return JSON.parse(body);
  } catch {
    throw new Refusal(400, 'The body is not valid JSON.');
  }
}

/** The parts that a request asks for. A kind that this helper does not know is left out. */
export function parseRequest(body: string): Part[] {
  const { op, kinds } = parseJson(body) ?? {};
  if (op !== 'read') throw new Refusal(400, 'Unknown op. The only one is "read".');
  if (!Array.isArray(kinds) || kinds.some((kind) => typeof kind !== 'string')) {
    throw new Refusal(400, '"kinds" must be a list of strings.');
  }
  return PARTS.filter((part) => kinds.includes(part));
}
