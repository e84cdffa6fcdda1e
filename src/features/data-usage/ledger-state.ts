import * as v from 'valibot';

import { PLAN_CONNECTIONS } from '@/features/preferences/definitions';
import { baselineSchema } from '@/metrics/network-steps';

/** What the carrier said that a cycle's usage was at one moment. */
const figure = v.strictObject({
  bytes: v.number(),
  at: v.number(),
  day: v.number(),
  cycleStart: v.number(),
  coverage: v.picklist(PLAN_CONNECTIONS),
  /** What had been counted of `day` by then. */
  countedBytes: v.number(),
  /** Bytes may have been missed since. */
  short: v.boolean(),
});
export type CarrierFigure = v.InferOutput<typeof figure>;

/** Stored as JSON. Times are on the wall clock, except those that end in `Ms`. */
export const ledgerStateSchema = v.strictObject({
  since: v.optional(v.number()),
  deletedAt: v.optional(v.number()),
  lastAt: v.optional(v.number()),
  baseline: v.optional(baselineSchema),
  /** The last stretch that the app did not watch, on the clock that runs from boot. */
  gap: v.optional(v.strictObject({ fromMs: v.number(), toMs: v.number() })),
  /** How long the wall clock has kept step with the one that no one can set. */
  steadyMs: v.number(),
  figure: v.optional(figure),
});
export type LedgerState = v.InferOutput<typeof ledgerStateSchema>;
