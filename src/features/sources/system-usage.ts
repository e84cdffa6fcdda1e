import { Linking, Platform } from 'react-native';
import * as v from 'valibot';

import { DAY } from '@/metrics/time';

import { deviceCounters } from './phone/native';
import { ANDROID } from './phone/replies';

/** A connection is absent where the system would not say, as `wired` always is. */
type SystemTotals = Partial<Record<'wifi' | 'cellular' | 'wired', { rx: number; tx: number }>>;

/** Android's own record of traffic, which the owner opens to the app under Usage access. */
export interface SystemUsage {
  hasAccess(): Promise<boolean>;
  openAccessSettings(): Promise<void>;
  /** One entry for each period of wall-clock milliseconds, in order. */
  readTotals(periods: { from: number; to: number }[]): Promise<SystemTotals[]>;
}

/** Android forgets traffic after 90 days, and then answers 0 instead of refusing. */
const SYSTEM_MEMORY = 89 * DAY;

async function readPeriod(from: number, to: number): Promise<SystemTotals> {
  if (from < Date.now() - SYSTEM_MEMORY) return {};
  try {
    const { wifi, cellular } = v.parse(ANDROID.usage, await deviceCounters().readUsage(from, to));
    return { ...(wifi && { wifi }), ...(cellular && { cellular }) };
  } catch {
    return {};
  }
}

const androidUsage: SystemUsage = {
  async hasAccess() {
    try {
      return await deviceCounters().hasUsageAccess();
    } catch {
      return false;
    }
  },
  // Some vendors remove the Usage access page; the app's own page is the nearest thing.
  openAccessSettings: () =>
    Linking.sendIntent('android.settings.USAGE_ACCESS_SETTINGS').catch(() => Linking.openSettings()),
  async readTotals(periods) {
    // The owner can withdraw access at any time.
    const allowed = await androidUsage.hasAccess();
    const totals: SystemTotals[] = [];
    for (const { from, to } of periods) totals.push(allowed ? await readPeriod(from, to) : {});
    return totals;
  },
};

export const systemUsage: SystemUsage | null = Platform.OS === 'android' ? androidUsage : null;
