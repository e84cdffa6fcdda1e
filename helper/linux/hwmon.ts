import { basename } from 'node:path';

import { METRICS } from '@/metrics/catalogue';

import type { Files } from './files';
import { UNAVAILABLE, type Result } from '../readers';
import { remember } from '../remember';
import { sample, someOr } from '../samples';

const HWMON = '/sys/class/hwmon';
const THERMAL = '/sys/class/thermal';

interface Sensor {
  chip: string;
  /** Stays the same across boots, which the hwmon number does not. */
  id: string;
  label: string;
  input: string;
}

function findSensors(files: Files, type: 'temp' | 'fan'): Sensor[] {
  const sensors = new Map<string, Sensor>();
  for (const entry of files.list(HWMON)) {
    const base = `${HWMON}/${entry}`;
    // Older drivers keep their files under device/.
    const folder = [base, `${base}/device`].find((path) => files.exists(`${path}/name`)) ?? base;
    const chip = files.text(`${folder}/name`) ?? entry;
    for (const file of files.list(folder)) {
      const [, name, kind] = /^(([a-z]+)\d+)_input$/.exec(file) ?? [];
      if (kind !== type) continue;
      const isSecondChip = sensors.has(`${chip}/${name}`);
      const id = isSecondChip
        ? `${chip}/${basename(files.target(`${base}/device`)) || entry}/${name}`
        : `${chip}/${name}`;
      sensors.set(id, {
        chip,
        id,
        label: files.text(`${folder}/${name}_label`) ?? '',
        input: `${folder}/${file}`,
      });
    }
  }
  return [...sensors.values()];
}

function findThermalZones(files: Files): Sensor[] {
  return files
    .list(THERMAL)
    .filter((id) => id.startsWith('thermal_zone'))
    .map((id) => ({
      id,
      chip: files.text(`${THERMAL}/${id}/type`) ?? '',
      label: '',
      input: `${THERMAL}/${id}/temp`,
    }));
}

/** Best first, as chip and label. AMD's Tctl can carry an offset that Tdie does not. */
const CPU_SENSORS: [RegExp, RegExp][] = [
  [/^coretemp$/, /^(Package|Physical) id/],
  [/^(k10temp|zenpower)$/, /^Tdie$/],
  [/^(k10temp|zenpower)$/, /^Tctl$/],
  [/^(coretemp|k10temp|k8temp|zenpower|via_cputemp|x86_pkg_temp)$/, /^/],
  [/cpu|^soc/i, /^/],
  [/^/, /^CPU\b/i],
];

function findCpuSensors(files: Files): Sensor[] {
  const sensors = [...findSensors(files, 'temp'), ...findThermalZones(files)];
  const matches = CPU_SENSORS.map(([chip, label]) =>
    sensors.filter((sensor) => chip.test(sensor.chip) && label.test(sensor.label)),
  );
  return matches.find((found) => found.length > 0) ?? [];
}

/** The hottest processor package. A broken sensor does not hide a working one. */
export function createTemperatureReader(files: Files): () => Result<'cpuTemp'> {
  const sensors = remember(() => findCpuSensors(files));
  const [lowest, highest] = METRICS.cpuTemp.bounds;
  return () => {
    const found = sensors();
    if (found.length === 0) return UNAVAILABLE;
    const degrees = found
      .map(({ input }) => (files.number(input) ?? NaN) / 1000)
      .filter((value) => value >= lowest && value <= highest);
    return [sample('cpuTemp', '0', Math.max(...degrees))];
  };
}

export function createFanReader(files: Files): () => Result<'fan'> {
  const fans = remember(() => findSensors(files, 'fan'));
  return () => someOr(fans().map(({ id, input, label }) => sample('fan', id, files.number(input), label)));
}
