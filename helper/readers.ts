import { HELPER_VERSION, type HelperReply } from '@/metrics/protocol';
import {
  isSensorPart,
  type Clock,
  type Missing,
  type Part,
  type RawPart,
  type SensorSample,
  type Snapshot,
} from '@/metrics/snapshot';

export type Result<P extends Part> =
  (P extends RawPart ? NonNullable<Snapshot[P]> : SensorSample[]) | Missing;

/** One platform's readers. Each returns at once; a slow one answers from `inBackground`. */
export type Readers = { [P in Part]?: () => Result<P> } & { clock(parts: readonly Part[]): Clock };

export type Read = (parts: readonly Part[]) => HelperReply;

export const UNAVAILABLE: Missing = { reason: 'unavailable' };

export function isMissing(result: unknown): result is Missing {
  return typeof result === 'object' && result !== null && 'reason' in result;
}

export function failure(error: unknown): Missing {
  return { reason: 'unavailable', detail: error instanceof Error ? error.message : String(error) };
}

function attempt(read: (() => Result<Part>) | undefined): Result<Part> {
  try {
    return read?.() ?? UNAVAILABLE;
  } catch (error) {
    return failure(error);
  }
}

/** A reader that fails costs only its own part. */
export function readParts(readers: Readers, parts: readonly Part[]): HelperReply {
  const reply: HelperReply = { v: HELPER_VERSION, samples: [], clock: readers.clock(parts) };
  for (const part of parts) {
    const result = attempt(readers[part]);
    if (isMissing(result)) (reply.missing ??= {})[part] = result;
    else if (isSensorPart(part)) reply.samples.push(...(result as SensorSample[]));
    else Object.assign(reply, { [part]: result });
  }
  return reply;
}
