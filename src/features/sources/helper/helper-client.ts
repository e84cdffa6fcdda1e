import * as v from 'valibot';

import {
  HELPER_PATH,
  HELPER_TIMEOUT_MS,
  isSupportedVersion,
  MAX_REPLY_LENGTH,
  replySchema,
  type HelperReply,
} from '@/metrics/protocol';
import type { Part } from '@/metrics/snapshot';

export interface HelperClient {
  /** Rejects if the helper does not answer, or answers with something that is not a reply. */
  read(kinds: readonly Part[]): Promise<HelperReply>;
}

/** Throws on a reply that is malformed or huge. Of an outdated helper's reply, only the version is read. */
export function parseReply(text: string): HelperReply {
  if (text.length > MAX_REPLY_LENGTH) throw new Error('The reply is too large.');
  const json: unknown = JSON.parse(text);
  const { v: version } = v.parse(versionSchema, json);
  return isSupportedVersion(version) ? v.parse(replySchema, json) : { v: version, samples: [] };
}

const versionSchema = v.object({ v: replySchema.entries.v });

export function createHelperClient(origin: string): HelperClient {
  return {
    async read(kinds) {
      const abort = new AbortController();
      const timer = setTimeout(() => abort.abort(), HELPER_TIMEOUT_MS);
      try {
        const response = await fetch(origin + HELPER_PATH, {
          method: 'POST',
          headers: { 'Content-Type': 'application/json' },
          body: JSON.stringify({ op: 'read', kinds }),
          signal: abort.signal,
        });
        if (!response.ok) throw new Error(`The helper answered ${response.status}.`);
        return parseReply(await response.text());
      } finally {
        clearTimeout(timer);
      }
    },
  };
}
