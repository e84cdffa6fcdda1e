import * as v from 'valibot';

import { snapshotSchema } from './snapshot';

export const HELPER_VERSION = '1.5.0';
const MIN_HELPER_VERSION = '1.5.0';

/** Browser storage belongs to an origin, so the host and the default port never change. */
export const HELPER_HOST = '127.0.0.1';
export const DEFAULT_PORT = 47150;
export const HELPER_PATH = '/helper';
/** On a reply, says that the same path also takes a WebSocket. */
export const SOCKET_HEADER = 'Helper-Socket';

export const HELPER_TIMEOUT_MS = 2000;

export const replySchema = v.object({ v: v.pipe(v.string(), v.maxLength(32)), ...snapshotSchema.entries });
export type HelperReply = v.InferOutput<typeof replySchema>;

/** In characters. A machine with 1,000 cores and 1,000 interfaces needs a quarter of it. */
export const MAX_REPLY_LENGTH = 1024 * 1024;

/** Whether a helper's version is at least the minimum. One that is not `major.minor.patch` is not. */
export function isSupportedVersion(version: string): boolean {
  const found = /^(\d+)\.(\d+)\.(\d+)/.exec(version)?.slice(1);
  if (!found) return false;
  const differences = MIN_HELPER_VERSION.split('.').map((part, index) => Number(found[index]) - Number(part));
  return (differences.find((difference) => difference !== 0) ?? 0) >= 0;
}
