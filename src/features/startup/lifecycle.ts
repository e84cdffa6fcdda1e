import '@/locales/i18n';

import { AppState } from 'react-native';

import { claimDatabase } from '@/features/database/claim';
import { openDatabase, type OpenDatabase } from '@/features/database/open-database';
import { useOwner } from '@/features/database/owner';
import { useStorageTrouble } from '@/features/database/storage-trouble';
import { loadPreferences } from '@/features/preferences/preferences';
import { createQueue } from '@/metrics/queue';

import type { Service } from './service';
import { SERVICES } from './services';

const stepInTurn = createQueue();
/** Opening has a queue of its own, so that sampling never waits for it. */
const fileInTurn = createQueue();

let database: OpenDatabase | undefined;
let isResumed = false;
let launching: Promise<void> | undefined;
let markAttached: () => void;
const attached = new Promise<void>((resolve) => (markAttached = resolve));

async function each(step: (service: Service) => unknown): Promise<void> {
  for (const service of SERVICES) {
    try {
      await step(service);
    } catch (error) {
      console.warn(error);
    }
  }
}

const flush = () => each((service) => service.flush?.());

/** Brings the services into line with whether the app is in use. */
function follow(): Promise<void> {
  return stepInTurn(async () => {
    const isInUse = AppState.currentState !== 'background' && !useOwner.getState().isElsewhere;
    if (isInUse === isResumed) return;
    isResumed = isInUse;
    if (isInUse) return each((service) => service.resume?.());
    await each((service) => service.pause?.());
    await flush();
  });
}

async function attach(): Promise<void> {
  try {
    const opened = (database = await openDatabase(() => void fileInTurn(replaceDamaged)));
    useStorageTrouble.setState({ cannotOpen: false });
    await stepInTurn(() => each((service) => service.attach?.(opened)));
  } catch (error) {
    console.warn(error);
    useStorageTrouble.setState({ cannotOpen: true });
  }
  markAttached();
}

async function detach(): Promise<void> {
  if (!database) return;
  await stepInTurn(async () => {
    if (isResumed) await each((service) => service.pause?.());
    isResumed = false;
    await flush();
    await each((service) => service.detach?.());
  });
  await database.close();
  database = undefined;
}

async function replaceDamaged(): Promise<void> {
  if (!database) return;
  await detach();
  void follow();
  await attach();
}

async function takeOver(hasWaited: boolean): Promise<void> {
  // Another tab may have changed them meanwhile.
  if (hasWaited) await loadPreferences();
  useOwner.setState({ isElsewhere: false });
  await attach();
}

function handOver(): Promise<void> {
  useOwner.setState({ isElsewhere: true });
  return detach();
}

/** Resolves when the first screen can be drawn. Calling it again does nothing more. */
export function launch(): Promise<void> {
  return (launching ??= stepInTurn(async () => {
    await loadPreferences();
    await each((service) => service.launch?.());
    AppState.addEventListener('change', follow);
    claimDatabase({
      onOwn: (hasWaited) => void fileInTurn(() => takeOver(hasWaited)),
      onYield: () => fileInTurn(handOver),
    });
    useOwner.subscribe(follow);
    void follow();
  }));
}

/** Launches if need be, and resolves once the database is attached or known to be out of reach. */
export async function whenAttached(): Promise<void> {
  await launch();
  if (!useOwner.getState().isElsewhere) await attached;
}

/** Saves what every service has pending. A service's own step must not wait for it. */
export function flushServices(): Promise<void> {
  return stepInTurn(flush);
}
