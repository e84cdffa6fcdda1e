import { HELPER_TIMEOUT_MS, isSupportedVersion, type HelperReply } from '@/metrics/protocol';
import { absentSnapshot, type Part } from '@/metrics/snapshot';
import { MINUTE } from '@/metrics/time';

import type { HelperClient } from './helper-client';
import type { Source } from '../source';

/** How often to look for a helper where there has never been one. */
const PROBE_INTERVAL_MS = 5 * MINUTE;

interface HelperSourceOptions {
  client: HelperClient;
  parts: readonly Part[];
  /** True on a computer, or once a helper has answered. */
  isExpected(): boolean;
  onVersion(version: string): void;
}

/** Undefined if the helper is unreachable or late. */
function ask(client: HelperClient, parts: readonly Part[]): Promise<HelperReply | undefined> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(undefined), HELPER_TIMEOUT_MS);
    client
      .read(parts)
      .then(resolve, () => resolve(undefined))
      .finally(() => clearTimeout(timer));
  });
}

export function createHelperSource({ client, parts, isExpected, onVersion }: HelperSourceOptions): Source {
  let failedAt = -Infinity;
  return {
    parts,
    async read(asked) {
      const isResting = !isExpected() && Math.abs(Date.now() - failedAt) < PROBE_INTERVAL_MS;
      if (isResting) return absentSnapshot(asked, 'unavailable');

      const reply = await ask(client, asked);
      if (!reply) {
        failedAt = Date.now();
        return absentSnapshot(asked, isExpected() ? 'helperRequired' : 'unavailable');
      }
      const { v: version, ...snapshot } = reply;
      onVersion(version);
      return isSupportedVersion(version) ? snapshot : absentSnapshot(asked, 'helperOutdated');
    },
  };
}
