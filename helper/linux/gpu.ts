import { basename } from 'node:path';

import type { SensorSample } from '@/metrics/snapshot';

import type { Files } from './files';
import { inBackground } from '../background';
import { isMissing, type Result } from '../readers';
import { remember } from '../remember';
import { runTool } from '../run-tool';
import { sample, someOr } from '../samples';

const DRM = '/sys/class/drm';
const NVIDIA_DRIVER = '/sys/bus/pci/drivers/nvidia';
/** nvidia-smi pads the PCI domain to eight digits, where /sys has four. */
const NVIDIA_LINE = /^[0-9a-f]{0,4}([0-9a-f]{4}:[0-9a-f:.]+), ([^,\n]*), (.*)$/gim;

export function queryNvidia(): Promise<string> {
  return runTool('nvidia-smi', [
    '--query-gpu=pci.bus_id,utilization.gpu,name',
    '--format=csv,noheader,nounits',
  ]);
}

function parseNvidia(csv: string): SensorSample[] {
  return [...csv.matchAll(NVIDIA_LINE)].map(([, address, load, name]) =>
    sample('gpu', address!.toLowerCase(), Number.parseFloat(load!), name),
  );
}

export function createGpuReader(files: Files, askNvidia?: () => Promise<string>): () => Result<'gpu'> {
  const cards = remember(() => ({
    amd: files
      .list(DRM)
      .filter((card) => /^card\d+$/.test(card) && files.exists(`${DRM}/${card}/device/gpu_busy_percent`))
      .map((card) => ({ folder: `${DRM}/${card}/device`, card }))
      .map(({ folder, card }) => ({ folder, id: basename(files.target(folder)) || card })),
    nvidia: files.list(NVIDIA_DRIVER).filter((entry) => entry.includes(':')),
  }));
  const readNvidia = askNvidia && inBackground(async () => someOr(parseNvidia(await askNvidia())));
  // A laptop powers its second GPU down, and asking for its load would wake it.
  const isAsleep = (folder: string) => files.text(`${folder}/power/runtime_status`) === 'suspended';

  return () => {
    const { amd, nvidia } = cards();
    const samples = amd.map(({ folder, id }) =>
      sample('gpu', id, isAsleep(folder) ? 0 : files.number(`${folder}/gpu_busy_percent`)),
    );
    if (!readNvidia || nvidia.length === 0) return someOr(samples);
    if (nvidia.every((address) => isAsleep(`${NVIDIA_DRIVER}/${address}`))) {
      return [...samples, ...nvidia.map((address) => sample('gpu', address, 0))];
    }
    const result = readNvidia();
    return isMissing(result) ? someOr(samples, result) : [...samples, ...result];
  };
}
