import { HELPER_VERSION } from '@/metrics/protocol';
import type { Part, Snapshot } from '@/metrics/snapshot';

import { parseReply, type HelperClient } from '../helper-client';

interface Behaviour {
  version: string;
  delayMs: number;
  isRunning: boolean;
  /** What the machine has. A reply holds the parts of it that were asked for. */
  snapshot: Snapshot;
  /** Sent as it is, in place of a proper reply. */
  rawReply?: string;
}

const CANNED: Snapshot = {
  samples: [
    { kind: 'cpuTemp', sourceId: '0', value: 55, unit: '°C' },
    { kind: 'fan', sourceId: '0', value: 1820, unit: 'rpm' },
    { kind: 'gpu', sourceId: '0', value: 12, unit: '%' },
    { kind: 'btBattery', sourceId: 'AA:BB:CC:00:00:01', value: 80, unit: '%', label: 'Headphones' },
  ],
};

/** A helper that answers with canned JSON. Change its fields at any time; `requests` lists what it was asked. */
export function createStandInHelper(behaviour: Partial<Behaviour> = {}) {
  const helper: HelperClient & Behaviour & { requests: (readonly Part[])[] } = {
    version: HELPER_VERSION,
    delayMs: 0,
    isRunning: true,
    snapshot: CANNED,
    ...behaviour,
    requests: [],
    async read(kinds) {
      helper.requests.push(kinds);
      if (!helper.isRunning) throw new Error('Connection refused.');
      if (helper.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, helper.delayMs));
      const { clock, samples, missing, ...raw } = helper.snapshot;
      const asked = (parts = {}) =>
        Object.fromEntries(Object.entries(parts).filter(([part]) => kinds.includes(part as Part)));
      const reply = {
        v: helper.version,
        clock,
        samples: samples.filter(({ kind }) => kinds.includes(kind)),
        missing: missing && asked(missing),
        ...asked(raw),
      };
      return parseReply(helper.rawReply ?? JSON.stringify(reply));
    },
  };
  return helper;
}
