import * as v from 'valibot';

import {
  HELPER_PATH,
  HELPER_TIMEOUT_MS,
  isSupportedVersion,
  MAX_REPLY_LENGTH,
  replySchema,
  SOCKET_HEADER,
  type HelperReply,
} from '@/metrics/protocol';
import type { Part } from '@/metrics/snapshot';

import { createHelperSocket } from './helper-socket';

export interface HelperClient {
  /** Rejects if the helper does not answer, or answers with something that is not a reply. */
  read(kinds: readonly Part[]): Promise<HelperReply>;
}

const versionSchema = v.object({ v: replySchema.entries.v });

/** Throws on a reply that is malformed or huge. Of an outdated helper's reply, only the version is read. */
export function parseReply(text: string): HelperReply {
  if (text.length > MAX_REPLY_LENGTH) throw new Error('The reply is too large.');
  const json: unknown = JSON.parse(text);
  const { v: version } = v.parse(versionSchema, json);
  return isSupportedVersion(version) ? v.parse(replySchema, json) : { v: version, samples: [] };
}

/** Starts with the POST that every helper answers, and moves to a WebSocket if this one offers it. */
export function createHelperClient(origin: string): HelperClient {
  const url = origin + HELPER_PATH;
  const socket = createHelperSocket(url.replace(/^http/, 'ws'));

  async function post(body: string, signal: AbortSignal): Promise<HelperReply> {
    const headers = { 'Content-Type': 'application/json' };
    const response = await fetch(url, { method: 'POST', headers, body, signal });
    if (!response.ok) throw new Error(`The helper answered ${response.status}.`);
    const reply = parseReply(await response.text());
    if (response.headers.has(SOCKET_HEADER) && isSupportedVersion(reply.v)) socket.open();
    return reply;
  }

  return {
    async read(kinds) {
      const request = JSON.stringify({ op: 'read', kinds });
      const abort = new AbortController();
      const timer = setTimeout(() => abort.abort(), HELPER_TIMEOUT_MS);
      try {
        // A socket that died unnoticed, as in sleep, says nothing about the helper: the POST decides.
        const text = await socket.ask(request, abort.signal)?.catch(() => undefined);
        return text === undefined ? await post(request, abort.signal) : parseReply(text);
      } finally {
        clearTimeout(timer);
      }
    },
  };
}
