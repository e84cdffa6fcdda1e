import { guardedSource } from '@/features/sources/guarded-source';
import type { Source } from '@/features/sources/source';
import { absentSnapshot, type SensorSample } from '@/metrics/snapshot';
import { MINUTE, SECOND } from '@/metrics/time';

import { readBatteryLevel } from './battery-level';
import { listConnectedDevices } from './connected-devices';

/** A read costs the accessory some charge, and its level moves slowly. */
const LEVEL_LASTS = 3 * MINUTE;
const RETRY_AFTER = MINUTE;
/** How long a reading waits for levels on their way. A later answer shows at the next tick. */
const GRACE = 1.5 * SECOND;

interface Level {
  value: number | null;
  askedAt: number;
  lasts: number;
}

export function createBluetoothSource(): Source {
  let levels = new Map<string, Level>();

  async function refresh(id: string): Promise<void> {
    const known = levels.get(id);
    const age = known ? Math.abs(Date.now() - known.askedAt) : Infinity;
    if (known && age < known.lasts) return;

    // The last level stands in while the next is fetched, unless the app has been away since.
    const value = known && age < 2 * LEVEL_LASTS ? known.value : null;
    const level: Level = { value, askedAt: Date.now(), lasts: RETRY_AFTER };
    levels.set(id, level);
    try {
      level.value = await readBatteryLevel(id);
      // A device with no battery service is left alone until it reconnects.
      level.lasts = level.value === null ? Infinity : LEVEL_LASTS;
    } catch {
      level.value = null;
    }
  }

  return guardedSource({
    parts: ['btBattery'],
    async read(parts) {
      const devices = await listConnectedDevices();
      const askable = typeof devices === 'string' ? [] : devices.filter((d) => d.lowEnergy).map((d) => d.id);
      levels = new Map([...levels].filter(([id]) => askable.includes(id)));
      if (typeof devices === 'string') return absentSnapshot(parts, devices);
      if (devices.length === 0) return absentSnapshot(parts, 'noDevices');

      await new Promise((resolve) => {
        const timer = setTimeout(resolve, GRACE);
        void Promise.all(askable.map(refresh))
          .then(resolve)
          .finally(() => clearTimeout(timer));
      });
      const samples = devices.map(({ id, name }): SensorSample => ({
        kind: 'btBattery',
        sourceId: id,
        value: levels.get(id)?.value ?? null,
        unit: '%',
        label: name || undefined,
      }));
      return { samples };
    },
  });
}
