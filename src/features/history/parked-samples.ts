import * as v from 'valibot';

import { readRecord, removeRecord, writeRecord } from '@/features/preferences/stored-record';
import type { Sample } from '@/features/sampling/publish';
import { METRIC_IDS } from '@/metrics/catalogue';

// A page that is closed or reloaded ends before SQLite's worker can finish a write. The preferences' storage
// takes one at once, so the last batch waits there until the database has it.

const KEY = 'history/parked';

const finite = v.pipe(v.number(), v.finite());
const sampleSchema = v.object({
  metric: v.picklist(METRIC_IDS),
  sourceId: v.string(),
  label: v.optional(v.string()),
  at: finite,
  span: finite,
  value: finite,
});

export function parkSamples(samples: readonly Sample[]): Promise<void> {
  return writeRecord(KEY, { updatedAt: Date.now(), value: samples });
}

export async function parkedSamples(): Promise<Sample[]> {
  return v.parse(v.fallback(v.array(sampleSchema), []), (await readRecord(KEY))?.value);
}

export function unparkSamples(): Promise<void> {
  return removeRecord(KEY);
}
