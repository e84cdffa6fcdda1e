import { Platform } from 'react-native';

import { usageCounter } from '@/features/data-usage/usage-counter';

import type { Service } from '../service';

export const usageService: Service = {
  launch: () => void usageCounter.listen(),
  attach: (database) => usageCounter.attach(database),
  resume: () => usageCounter.resume(),
  pause: () => usageCounter.pause(Platform.OS === 'web'),
  flush: () => usageCounter.flush(),
  detach: () => usageCounter.detach(),
};
