import { createPlatformSyncer } from '@/features/sync/platform-syncer';
import type { Syncer } from '@/features/sync/syncer';

import type { Service } from '../service';

let syncer: Syncer | undefined;

export const syncService: Service = {
  launch() {
    syncer = createPlatformSyncer();
  },
  resume: () => syncer?.resume(),
  pause: () => syncer?.pause(),
  flush: () => syncer?.flush(),
};
