import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';
import { create } from 'zustand';

const FORMAT = 1;

const recordSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ format: v.literal(FORMAT), updatedAt: v.number(), value: v.unknown() }),
);

export interface StoredRecord {
  updatedAt: number;
  value: unknown;
}

/** What the owner must be told about stored settings. */
export const useRecordTrouble = create(() => ({ setAside: false, saveFailed: false }));

/** A record that is damaged or from a newer version is moved to another key untouched, and reads as absent. */
export async function readRecord(key: string): Promise<StoredRecord | undefined> {
  try {
    const text = await AsyncStorage.getItem(key);
    if (text === null) return undefined;
    const parsed = v.safeParse(recordSchema, text);
    if (parsed.success) return parsed.output;
    await AsyncStorage.setItem(`set-aside/${Date.now()}/${key}`, text);
    await AsyncStorage.removeItem(key);
    useRecordTrouble.setState({ setAside: true });
  } catch {
    useRecordTrouble.setState({ saveFailed: true });
  }
}

export async function writeRecord(key: string, { updatedAt, value }: StoredRecord): Promise<void> {
  try {
    await AsyncStorage.setItem(key, JSON.stringify({ format: FORMAT, updatedAt, value }));
  } catch {
    useRecordTrouble.setState({ saveFailed: true });
  }
}

export function removeRecord(key: string): Promise<void> {
  return AsyncStorage.removeItem(key);
}
