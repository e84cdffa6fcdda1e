import * as v from 'valibot';

import { METRICS } from '@/metrics/catalogue';
import { parseMeminfo } from '@/metrics/meminfo';
import type {
  CpuCounters,
  Link,
  LinkType,
  MemorySizes,
  NetworkCounters,
  SensorSample,
} from '@/metrics/snapshot';

import { createBootTracker } from './boot-tracker';
import { toDiskSpace, type Decoders } from './device-source';
import { ANDROID, type AndroidReply } from './replies';

/** NetworkCapabilities' constants. */
const TRANSPORT = { cellular: 0, wifi: 1, wired: 3, vpn: 4 };
/** In the order in which Android prefers them. */
const PHYSICAL = ['wired', 'wifi', 'cellular'] as const;
/** PowerManager's statuses: none, light, moderate, severe. The ones above those are all critical. */
const THERMAL = ['nominal', 'fair', 'fair', 'serious'] as const;

const numberIn = (text: string | null | undefined) => Number.parseFloat(text ?? '');

function toCpu(raw: AndroidReply<'cpu'>, asleepMs: number): CpuCounters {
  const cores = raw.cores.flatMap(({ online, kilohertz, idleMicros }, index) => {
    // An offline core's idle time stands still, which would read as fully busy.
    if (numberIn(online) === 0) return [];
    const idle = idleMicros.reduce((sum, text) => sum + numberIn(text), 0);
    const hertz = numberIn(kilohertz) * 1000;
    if (!(idle > 0 || hertz > 0)) return [];
    // The idle counters also stand still while the whole phone sleeps, and the clock does not.
    return {
      id: `${index}`,
      ...(idle > 0 && { idleMs: idle / 1000 + asleepMs }),
      ...(hertz > 0 && { hertz }),
    };
  });
  if (cores.length === 0) throw new Error('cpuidle, cpufreq: not readable');
  return { method: 'residency', cores };
}

function toCpuTemp({ zones }: AndroidReply<'cpuTemp'>): SensorSample {
  const [lowest, highest] = METRICS.cpuTemp.bounds;
  const readable = zones
    // Qualcomm's "trip" zones report a limit, not a temperature.
    .filter(({ type, temp }) => !type.includes('trip') && Number.isFinite(numberIn(temp)))
    // The kernel's unit is a thousandth of a degree.
    .map(({ temp }) => numberIn(temp) / 1000);
  if (readable.length === 0) throw new Error('thermal_zone: not readable');
  const plausible = readable.filter((celsius) => celsius >= lowest && celsius <= highest);
  return {
    kind: 'cpuTemp',
    sourceId: '0',
    value: plausible.length ? Math.max(...plausible) : null,
    unit: '°C',
  };
}

function toGpu({ percent, busyAndTotal }: AndroidReply<'gpu'>): SensorSample {
  const [busy = NaN, total = NaN] = busyAndTotal?.trim().split(/\s+/).map(numberIn) ?? [];
  // A GPU that is powered down reports "0 0".
  const share = total === 0 ? 0 : (100 * busy) / total;
  const value = [numberIn(percent), share].find(Number.isFinite);
  if (value === undefined) throw new Error('GPU load: not readable');
  return { kind: 'gpu', sourceId: '0', value, unit: '%' };
}

function toMemory(raw: AndroidReply<'memory'>): MemorySizes {
  if (!('meminfo' in raw)) return { total: raw.totalBytes, available: raw.availableBytes };
  const memory = parseMeminfo(raw.meminfo);
  if (!memory) throw new Error('meminfo: nothing usable');
  return memory;
}

const physicalType = (transports: number[]) => PHYSICAL.find((type) => transports.includes(TRANSPORT[type]));

function toInterfaces(raw: Extract<AndroidReply<'network'>, { interfaces: unknown }>, boot: number): Link[] {
  return raw.interfaces.flatMap(({ name, transport, firstSeen, ...now }) => {
    const type = physicalType([transport]);
    if (!type || now.rxBytes < 0 || now.txBytes < 0 || now.rxBytes + now.txBytes === 0) return [];
    // A name that is new to the app counts from zero, so what it carried before then is taken off.
    const sinceSeen = (counter: keyof typeof now) => {
      const before = firstSeen.bootCount === boot ? Math.max(0, firstSeen[counter]) : 0;
      return now[counter] >= before ? now[counter] - before : now[counter];
    };
    return { id: name, type, counted: true, rxBytes: sinceSeen('rxBytes'), txBytes: sinceSeen('txBytes') };
  });
}

export function createAndroidDecoders(): Decoders {
  const nameBoot = createBootTracker();
  let boot = -1;
  let asleepMs = 0;
  let lastType: LinkType = 'wifi';

  function toNetwork(raw: AndroidReply<'network'>): NetworkCounters {
    if ('interfaces' in raw) return { bits: 64, interfaces: toInterfaces(raw, boot) };
    const { transports, rxBytes, txBytes } = raw;
    if (rxBytes < 0 || txBytes < 0) throw new Error('TrafficStats: unsupported');
    // Total minus mobile is not Wi-Fi on phones that zero the mobile counters, so the total goes undivided.
    lastType = physicalType(transports) ?? lastType;
    return {
      bits: 64,
      estimated: transports.includes(TRANSPORT.vpn),
      interfaces: [{ id: 'total', type: lastType, counted: true, rxBytes, txBytes }],
    };
  }

  return {
    async clock(raw) {
      const { bootCount, elapsedMs, awakeMs } = v.parse(ANDROID.clock, raw);
      boot = bootCount;
      // The two clocks are read one after the other: a step of a few milliseconds is not sleep.
      if (Math.abs(elapsedMs - awakeMs - asleepMs) > 50) asleepMs = elapsedMs - awakeMs;
      return {
        elapsedMs,
        bootId: bootCount >= 0 ? `${bootCount}` : await nameBoot({ elapsedMs, wallMs: Date.now() }),
      };
    },
    parts: {
      cpu: (raw) => ({ cpu: toCpu(v.parse(ANDROID.cpu, raw), asleepMs) }),
      network: (raw) => ({ network: toNetwork(v.parse(ANDROID.network, raw)) }),
      memory: (raw) => ({ memory: toMemory(v.parse(ANDROID.memory, raw)) }),
      thermal: (raw) => ({ thermal: THERMAL[v.parse(ANDROID.thermal, raw).level] ?? 'critical' }),
      cpuTemp: (raw) => ({ samples: [toCpuTemp(v.parse(ANDROID.cpuTemp, raw))] }),
      gpu: (raw) => ({ samples: [toGpu(v.parse(ANDROID.gpu, raw))] }),
      diskSpace: (raw) => ({ diskSpace: toDiskSpace(v.parse(ANDROID.diskSpace, raw)) }),
    },
  };
}
