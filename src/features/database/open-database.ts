import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { Platform } from 'react-native';
import { isValiError } from 'valibot';

import { readRecord, writeRecord } from '@/features/preferences/stored-record';

import type { Database, Sql, SqlValue } from './database';
import { createTables, FORMAT, isSound } from './schema';
import { serialDatabase } from './serial-database';
import { useStorageTrouble, type SetAsideReason } from './storage-trouble';

export interface OpenDatabase extends Database {
  close(): Promise<void>;
}

/** Files cannot be renamed in a browser, so one is set aside by moving on to the next number. */
const FILE_NUMBER_KEY = 'database/file-number';

/** The page cache holds a whole month of history, so that a range opens without going back to the file. */
const SETTINGS = `PRAGMA page_size = 4096; PRAGMA cache_size = -12000; PRAGMA temp_store = MEMORY;
  PRAGMA journal_mode = WAL; PRAGMA synchronous = NORMAL;
  PRAGMA wal_autocheckpoint = 256; PRAGMA journal_size_limit = 2000000`;

/** A browser has no shared memory for the write-ahead log, which then needs the file to itself. */
const LOCKING = Platform.OS === 'web' ? 'PRAGMA locking_mode = EXCLUSIVE' : 'PRAGMA busy_timeout = 5000';

/** A row of the wrong shape, or SQLite's words for a corrupt file and for a table that has gone. */
const isDamage = (error: unknown) =>
  isValiError(error) ||
  /image is malformed|malformed database|not a database|unsupported file format|no such table/.test(
    String(error),
  );

async function fileNumber(): Promise<number> {
  const value = (await readRecord(FILE_NUMBER_KEY))?.value;
  return typeof value === 'number' ? value : 1;
}

async function setAside(number: number, reason: SetAsideReason): Promise<void> {
  await writeRecord(FILE_NUMBER_KEY, { updatedAt: Date.now(), value: number + 1 });
  useStorageTrouble.setState({ setAside: reason });
}

/** expo-sqlite's own shorthands replace SQLite's error with that of the clean-up, which names no cause. */
async function query<Row>(file: SQLiteDatabase, statement: string, values: readonly SqlValue[]) {
  const prepared = await file.prepareAsync(statement);
  try {
    return await (await prepared.executeAsync<Row>([...values])).getAllAsync();
  } finally {
    await prepared.finalizeAsync().catch(() => {});
  }
}

function connect(file: SQLiteDatabase, onError: (error: unknown) => void): OpenDatabase {
  const report = (error: unknown): never => {
    onError(error);
    throw error;
  };
  const connection: Sql = {
    async run(statement, values) {
      await (values ? query(file, statement, values) : file.execAsync(statement)).catch(report);
    },
    all: <Row>(statement: string, values: readonly SqlValue[] = []) =>
      query<Row>(file, statement, values).catch(report),
  };
  const database = serialDatabase(connection);
  return {
    ...database,
    transaction: (work) =>
      database
        .transaction(work)
        .catch((error) => (isValiError(error) ? report(error) : Promise.reject(error))),
    async close() {
      // Waits for the calls ahead of it.
      await database.run('SELECT 1').catch(() => {});
      await file.closeAsync().catch(console.warn);
    },
  };
}

/** Readies a file for use, or says why it must be left alone. */
async function prepare(database: Database): Promise<SetAsideReason | undefined> {
  try {
    await database.run(LOCKING);
    const [stored] = await database.all<{ user_version: number }>('PRAGMA user_version');
    if (stored!.user_version > FORMAT) return 'newer';
    await database.run(SETTINGS);
    if (stored!.user_version < FORMAT) await createTables(database);
    else if (!(await isSound(database))) return 'damaged';
  } catch (error) {
    if (isDamage(error)) return 'damaged';
    throw error;
  }
}

/** `onDamage` is called once if the file later proves damaged. Opening again then starts a new one. */
export async function openDatabase(onDamage: () => void): Promise<OpenDatabase> {
  const first = await fileNumber();
  for (let number = first; number <= first + 1; number++) {
    let isInUse = false;
    const database = connect(await openDatabaseAsync(`monitor-${number}.db`), (error) => {
      if (!isInUse) return;
      if (!isDamage(error)) return useStorageTrouble.setState({ saveFailed: true });
      isInUse = false;
      void setAside(number, 'damaged').then(onDamage);
    });
    try {
      const reason = await prepare(database);
      isInUse = reason === undefined;
      if (!reason) return database;
      await setAside(number, reason);
    } finally {
      if (!isInUse) await database.close();
    }
  }
  throw new Error('No database file can be used.');
}
