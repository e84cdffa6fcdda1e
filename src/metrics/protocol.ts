import * as v from 'valibot';

import { snapshotSchema } from './snapshot';

export const HELPER_VERSION = '1.5.0';
export const MIN_HELPER_VERSION = '1.5.0';

/** Browser storage belongs to an origin, so the host and the default port never change. */
export const HELPER_HOST = '127.0.0.1';
export const DEFAULT_PORT = 47150;
export const HELPER_PATH = '/helper';

export const HELPER_TIMEOUT_MS = 2000;

export const replySchema = v.object({ v: v.string(), ...snapshotSchema.entries });
export type HelperReply = v.InferOutput<typeof replySchema>;
