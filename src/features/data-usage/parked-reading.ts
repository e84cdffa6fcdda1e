import * as v from 'valibot';

import { createParking } from '@/features/preferences/parking';
import { clockSchema, networkSchema } from '@/metrics/snapshot';

import { countReading } from './count-reading';
import type { Ledger } from './ledger';

/** The last reading before the app left. After a reboot, the counters no longer hold its bytes. */
export const parkedReading = createParking(
  'usage/parked',
  v.object({ at: v.number(), clock: clockSchema, network: networkSchema }),
);

/** Counts the parked reading, if the ledger was last saved before it. */
export async function countParked(ledger: Ledger): Promise<void> {
  const reading = await parkedReading.read();
  const saved = ledger.state.baseline?.clock;
  if (!reading || saved?.bootId !== reading.clock.bootId) return;
  if (reading.clock.elapsedMs > saved.elapsedMs) countReading(ledger, reading, true);
}
