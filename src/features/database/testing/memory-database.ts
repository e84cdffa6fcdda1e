import initSqlJs from 'sql.js/dist/sql-asm.js';

import { serialDatabase } from '../serial-database';
import { USAGE_TABLES } from '../usage-tables';

/** A real SQLite in memory, with the app's tables. */
export async function memoryDatabase() {
  const sqlite = new (await initSqlJs()).Database();
  for (const table of USAGE_TABLES) sqlite.run(table);
  return serialDatabase({
    run: async (statement, values) => void sqlite.run(statement, values),
    async all(statement, values) {
      const [result] = sqlite.exec(statement, values);
      return (result?.values ?? []).map((row) =>
        Object.fromEntries(result.columns.map((name, index) => [name, row[index]])),
      );
    },
  });
}
