import { HELPER_VERSION, type HelperReply } from '@/metrics/protocol';
import type { Absence } from '@/metrics/reading';
import {
  isSensorPart,
  type Clock,
  type Missing,
  type Part,
  type RawPart,
  type SensorSample,
  type Snapshot,
} from '@/metrics/snapshot';

/** What a reader returns in place of a value. */
export class Absent implements Missing {
  reason: Absence;
  detail: string | undefined;

  constructor(reason: Absence, detail?: string) {
    this.reason = reason;
    this.detail = detail;
  }
}

export type Result<P extends Part> = (P extends RawPart ? NonNullable<Snapshot[P]> : SensorSample[]) | Absent;

/** One platform's readers. Each returns at once; a slow one answers from `inBackground`. */
export type Readers = { [P in Part]?: () => Result<P> } & { clock(parts: readonly Part[]): Clock };

export function failure(error: unknown): Absent {
  return new Absent('unavailable', error instanceof Error ? error.message : String(error));
}

function attempt(read: (() => Result<Part>) | undefined): Result<Part> {
  try {
    return read?.() ?? new Absent('unavailable');
  } catch (error) {
    return failure(error);
  }
}

/** A reader that fails costs only its own part. */
export function readParts(readers: Readers, parts: readonly Part[]): HelperReply {
  const reply: HelperReply = { v: HELPER_VERSION, samples: [], clock: readers.clock(parts) };
  for (const part of parts) {
    const result = attempt(readers[part]);
    if (result instanceof Absent) (reply.missing ??= {})[part] = result;
    else if (isSensorPart(part)) reply.samples.push(...(result as SensorSample[]));
    else Object.assign(reply, { [part]: result });
  }
  return reply;
}
