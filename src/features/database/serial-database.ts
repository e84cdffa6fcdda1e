import { createQueue } from '@/metrics/queue';

import type { Database, Sql } from './database';

/** Runs one connection's calls in turn, so that no statement lands inside another caller's transaction. */
export function serialDatabase(connection: Sql): Database {
  const inTurn = createQueue();
  return {
    run: (statement, values) => inTurn(() => connection.run(statement, values)),
    all: (statement, values) => inTurn(() => connection.all(statement, values)),
    transaction: (work) =>
      inTurn(async () => {
        await connection.run('BEGIN IMMEDIATE');
        try {
          const result = await work(connection);
          await connection.run('COMMIT');
          return result;
        } catch (error) {
          // After some errors, such as a full disk, SQLite has rolled back already.
          await connection.run('ROLLBACK').catch(() => {});
          throw error;
        }
      }),
  };
}
