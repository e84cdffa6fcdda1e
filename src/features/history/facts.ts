import * as v from 'valibot';

import type { Sql } from '@/features/database/database';
import { KIND_IDS } from '@/metrics/kinds';

import { marksSchema } from './away';
import { clockWatchSchema } from './clock-watch';

const fact = <Schema extends v.GenericSchema>(schema: Schema) =>
  v.optional(v.pipe(v.string(), v.parseJson(), schema));

/** What history must remember besides readings. */
const factsSchema = v.object({
  deviceId: fact(v.string()),
  erasedBefore: fact(v.record(v.picklist(KIND_IDS), v.number())),
  marks: fact(marksSchema),
  clock: fact(clockWatchSchema),
});
export type Facts = v.InferOutput<typeof factsSchema>;
export type ErasedBefore = NonNullable<Facts['erasedBefore']>;

export async function readFacts(sql: Sql): Promise<Facts> {
  const rows = await sql.all<{ name: string; json: string }>('SELECT * FROM facts');
  return v.parse(factsSchema, Object.fromEntries(rows.map(({ name, json }) => [name, json])));
}

export function writeFacts(sql: Sql, facts: Facts): Promise<void> {
  const rows = Object.entries(facts).flatMap(([name, value]) =>
    value ? [[name, JSON.stringify(value)]] : [],
  );
  return sql.run('INSERT OR REPLACE INTO facts SELECT value ->> 0, value ->> 1 FROM json_each(?)', [
    JSON.stringify(rows),
  ]);
}
