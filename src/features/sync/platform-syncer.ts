import type { Syncer } from './syncer';

/** Only iOS has iCloud. */
export function createPlatformSyncer(): Syncer | undefined {
  return undefined;
}
