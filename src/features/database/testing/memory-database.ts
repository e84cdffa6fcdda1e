import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

import { createTables } from '../schema';
import { serialDatabase } from '../serial-database';

/** A real SQLite in memory: a copy of the file `bytes`, or else an empty one. */
export async function memorySqlite(bytes?: Uint8Array) {
  const sqlite = new (await initSqlJs()).Database(bytes);
  return {
    run: async (statement, values) => void (values ? sqlite.run(statement, values) : sqlite.exec(statement)),
    async all(statement, values) {
      const [result] = sqlite.exec(statement, values);
      return (result?.values ?? []).map((row) =>
        Object.fromEntries(result.columns.map((name, index) => [name, row[index]])),
      );
    },
    bytes: (): Uint8Array => sqlite.export(),
    close: () => sqlite.close(),
  };
}

/** The same with the app's tables, and its calls run in turn. */
export async function memoryDatabase(bytes?: Uint8Array) {
  const sqlite = await memorySqlite(bytes);
  const database = serialDatabase(sqlite);
  if (!bytes) await createTables(database);
  return { ...database, bytes: sqlite.bytes };
}
