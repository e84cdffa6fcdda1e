import type { Source } from './source';

/** In a browser, every reading comes from the helper. */
export function createPhoneSources(): Source[] {
  return [];
}
