import { Platform } from 'react-native';

import { getPreferences, setPreference } from '@/features/preferences/preferences';
import { sampler } from '@/features/sampling/sampler';
import { createHelperClient } from '@/features/sources/helper/helper-client';
import { createHelperSource } from '@/features/sources/helper/helper-source';
import { createPhoneSources } from '@/features/sources/phone-sources';
import { DEFAULT_PORT, HELPER_HOST } from '@/metrics/protocol';
import { PARTS, SENSOR_PARTS } from '@/metrics/snapshot';

import type { Service } from '../service';

export const samplingService: Service = {
  launch() {
    const isComputer = Platform.OS === 'web';
    const own = createPhoneSources();
    const helper = createHelperSource({
      client: createHelperClient(isComputer ? location.origin : `http://${HELPER_HOST}:${DEFAULT_PORT}`),
      parts: isComputer
        ? PARTS
        : SENSOR_PARTS.filter((part) => !own.some(({ parts }) => parts.includes(part))),
      isExpected: () => isComputer || getPreferences().helperVersion !== null,
      onVersion(version) {
        if (version !== getPreferences().helperVersion) setPreference('helperVersion', version);
      },
    });
    sampler.setSources([...own, helper]);
  },
  resume: () => sampler.start(),
  pause: () => sampler.stop(),
};
