import { chooseScheme } from '@/constants/color-scheme';
import { getPreferences, usePreferences } from '@/features/preferences/preferences';

import type { Service } from '../service';

export const appearanceService: Service = {
  launch() {
    chooseScheme(getPreferences().scheme);
    usePreferences.subscribe(({ scheme }, before) => {
      if (scheme !== before.scheme) chooseScheme(scheme);
    });
  },
};
