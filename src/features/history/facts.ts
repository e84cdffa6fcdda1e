import type { Sql } from '@/features/database/database';
import type { Kind } from '@/metrics/kinds';

import type { CounterMarks } from './away';
import type { ClockWatch } from './clock-watch';

export type ErasedBefore = Partial<Record<Kind, number>>;

/** What history must remember besides readings. */
export interface Facts {
  deviceId?: string;
  erasedBefore?: ErasedBefore;
  marks?: CounterMarks;
  clock?: ClockWatch;
}

export async function readFacts(sql: Sql): Promise<Facts> {
  const rows = await sql.all<{ name: string; json: string }>('SELECT * FROM facts WHERE json_valid(json)');
  return Object.fromEntries(rows.map(({ name, json }) => [name, JSON.parse(json)]));
}

export function writeFacts(sql: Sql, facts: Facts): Promise<void> {
  const rows = Object.entries(facts).flatMap(([name, value]) =>
    value ? [[name, JSON.stringify(value)]] : [],
  );
  return sql.run('INSERT OR REPLACE INTO facts SELECT value ->> 0, value ->> 1 FROM json_each(?)', [
    JSON.stringify(rows),
  ]);
}
