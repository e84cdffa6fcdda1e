import type { Files } from './files';
import type { Result } from '../readers';
import { remember } from '../remember';
import { combinePacks, type Pack } from '../supply';

const SUPPLIES = '/sys/class/power_supply';
const STATES = new Map<string | undefined, Pack['state']>([
  ['Discharging', 'discharging'],
  ['Charging', 'charging'],
  ['Full', 'full'],
  ['Not charging', 'notCharging'],
]);

function readPack(files: Files, folder: string): Pack {
  const milli = (name: string) => (files.number(`${folder}/${name}`) ?? NaN) / 1000;
  const units = ['energy', 'charge'];
  const capacities = units.map((unit) => ({
    full: milli(`${unit}_full`),
    design: milli(`${unit}_full_design`),
  }));
  const levelFromCapacity = () =>
    units.map((unit, index) => (100 * milli(`${unit}_now`)) / capacities[index]!.full).find(Number.isFinite);
  return {
    level: files.number(`${folder}/capacity`) ?? levelFromCapacity(),
    state: STATES.get(files.text(`${folder}/status`)),
    cycles: files.number(`${folder}/cycle_count`),
    capacities,
  };
}

export function createBatteryReader(files: Files): () => Result<'battery'> {
  const batteries = remember(() =>
    files
      .list(SUPPLIES)
      .map((name) => `${SUPPLIES}/${name}`)
      .filter((folder) => (files.text(`${folder}/type`) ?? folder).match(/^Battery$|\/BAT\w*$/))
      // A mouse or a game pad is listed here too.
      .filter((folder) => files.text(`${folder}/scope`) !== 'Device'),
  );
  return () =>
    combinePacks(
      batteries()
        .filter((folder) => files.exists(folder) && files.number(`${folder}/present`) !== 0)
        .map((folder) => readPack(files, folder)),
    );
}
