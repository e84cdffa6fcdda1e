import '@/locales/i18n';

import { AppState } from 'react-native';

import { loadPreferences } from '@/features/preferences/preferences';

import type { Service } from './service';
import { SERVICES } from './services';

async function each(step: (service: Service) => unknown): Promise<void> {
  for (const service of SERVICES) {
    try {
      await step(service);
    } catch (error) {
      console.warn(error);
    }
  }
}

/** Saves what every service has pending. */
export function flushServices(): Promise<void> {
  return each((service) => service.flush?.());
}

async function follow(): Promise<void> {
  if (AppState.currentState !== 'background') return each((service) => service.resume?.());
  await each((service) => service.pause?.());
  await flushServices();
}

let launching: Promise<void> | undefined;

/** Resolves when the first screen can be drawn. Calling it again does nothing more. */
export function launch(): Promise<void> {
  return (launching ??= (async () => {
    await loadPreferences();
    await each((service) => service.launch?.());
    AppState.addEventListener('change', follow);
    void follow();
  })());
}

/** Launches if need be, and resolves once the database is attached or known to be out of reach. */
export function whenAttached(): Promise<void> {
  return launch();
}
