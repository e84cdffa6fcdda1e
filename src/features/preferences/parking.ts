import * as v from 'valibot';

import { readRecord, removeRecord, writeRecord } from './stored-record';

/**
 * A page that is closed or reloaded ends before SQLite's worker can finish a write. This storage takes one at
 * once, so what is unsaved waits here until the database has it.
 */
export function createParking<Schema extends v.GenericSchema>(key: string, schema: Schema) {
  return {
    park: (value: unknown) => writeRecord(key, { updatedAt: Date.now(), value }),
    async read(): Promise<v.InferOutput<Schema> | undefined> {
      const parsed = v.safeParse(schema, (await readRecord(key))?.value);
      return parsed.success ? parsed.output : undefined;
    },
    clear: () => removeRecord(key),
  };
}
