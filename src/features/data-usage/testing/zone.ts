import { runInThisContext } from 'node:vm';

// Jest hands tests a copy of `process`, and only the real one can change the zone.
const { env } = runInThisContext('process');
const original = env.TZ;

export function setZone(zone: string) {
  env.TZ = zone;
}

export function restoreZone() {
  if (original === undefined) delete env.TZ;
  else env.TZ = original;
}
