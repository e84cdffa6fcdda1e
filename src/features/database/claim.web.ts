import { SECOND } from '@/metrics/time';

import { useOwner, type Claimant } from './owner';
import { useStorageTrouble } from './storage-trouble';

const OWNER_LOCK = 'database/owner';
/** Held by a tab that has asked, so that tabs which only wait let it go first. */
const ASKING_LOCK = 'database/asking';
const YIELDED_KEY = 'database/yielded';
const ASK_EVERY_MS = 500;
const PATIENCE_MS = 10 * SECOND;
/** Where expo-sqlite keeps its files. */
const FOLDER = 'expo-sqlite';

const channel = new BroadcastChannel('database');
const wait = (ms: number) => new Promise((resolve) => setTimeout(resolve, ms));
let role: 'waiting' | 'asking' | 'owner' = 'waiting';
let hasWaited = false;

export function askForDatabase(): void {
  if (role !== 'waiting') return;
  role = 'asking';
  useOwner.setState({ isElsewhere: false });
  void navigator.locks.request(ASKING_LOCK, { mode: 'shared' }, async () => {
    for (let waited = 0; role === 'asking'; waited += ASK_EVERY_MS) {
      if (waited === PATIENCE_MS) useStorageTrouble.setState({ cannotOpen: true });
      channel.postMessage('ask');
      await wait(ASK_EVERY_MS);
    }
  });
}

interface Movable {
  move(folder: FileSystemDirectoryHandle, name: string): Promise<void>;
}

/** A page's worker lets go of its files a little after the page has gone, and expo-sqlite tries only once. */
async function areFilesBusy(): Promise<boolean> {
  try {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle(FOLDER);
    const files = folder as unknown as AsyncIterable<[string, Movable]>;
    // Moving a file to where it is changes nothing, and is refused while the file is open.
    for await (const [name, file] of files) await file.move(folder, name);
    return false;
  } catch (error) {
    return error instanceof DOMException && error.name === 'NoModificationAllowedError';
  }
}

/** The pause gives an owner that is only reloading the time to ask. */
async function isAnotherAsking(): Promise<boolean> {
  await wait(SECOND);
  const { held = [] } = await navigator.locks.query();
  return role === 'waiting' && held.some(({ name }) => name === ASKING_LOCK);
}

async function own({ onOwn, onYield }: Claimant): Promise<never> {
  role = 'owner';
  for (let waited = 0; waited < PATIENCE_MS && (await areFilesBusy()); waited += 50) await wait(50);
  // A browser with no file storage has none of this. Opening the database then fails, and says so.
  void navigator.storage?.persist?.();
  onOwn(hasWaited);
  await new Promise((resolve) => (channel.onmessage = resolve));
  await onYield();
  // Only the end of the page ends expo-sqlite's worker. The lock is kept until then.
  sessionStorage.setItem(YIELDED_KEY, 'yes');
  location.reload();
  return new Promise(() => {});
}

/** One tab owns the database. A tab asks for it when it opens or comes into view, and else waits its turn. */
export function claimDatabase(claimant: Claimant): void {
  const askIfVisible = () => document.hidden || askForDatabase();
  if (sessionStorage.getItem(YIELDED_KEY)) useOwner.setState({ isElsewhere: true });
  else askIfVisible();
  hasWaited = role === 'waiting';
  sessionStorage.removeItem(YIELDED_KEY);
  document.addEventListener('visibilitychange', askIfVisible);

  const queueUp = () =>
    void navigator.locks.request(OWNER_LOCK, async () => {
      if (role === 'waiting' && (await isAnotherAsking())) queueUp();
      else await own(claimant);
    });
  queueUp();
}
