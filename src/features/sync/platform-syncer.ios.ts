import { Platform } from 'react-native';

import { createICloudStore } from './icloud-store';
import { createSyncer, type Syncer } from './syncer';

export function createPlatformSyncer(): Syncer | undefined {
  return createSyncer(createICloudStore, Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone');
}
