import { memorySqlite } from './memory-database';

/** The device's database files by name, as they were last closed. */
export const files = new Map<string, Uint8Array>();

/** The little of expo-sqlite that the app uses, on a real SQLite. */
export const openDatabaseAsync = jest.fn(async (name: string) => {
  const sqlite = await memorySqlite(files.get(name)?.slice());
  return {
    execAsync: (statement) => sqlite.run(statement),
    prepareAsync: async (statement) => ({
      async executeAsync(values) {
        const rows = await sqlite.all(statement, values);
        return { getAllAsync: async () => rows };
      },
      finalizeAsync: async () => {},
    }),
    async closeAsync() {
      files.set(name, sqlite.bytes());
      sqlite.close();
    },
  };
});
