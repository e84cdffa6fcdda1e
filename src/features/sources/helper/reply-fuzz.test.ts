import fc from 'fast-check';

import { METRICS } from '@/metrics/catalogue';
import { measure } from '@/metrics/measure';
import { PARTS } from '@/metrics/snapshot';

import { parseReply } from './helper-client';

/** Every part, `seconds` after the boot. */
function replyAt(seconds) {
  const ticks = { busy: [30 * seconds], idle: [70 * seconds] };
  const [bytes, packets] = [1000 * seconds, seconds];
  const counters = { rxBytes: bytes, txBytes: bytes, rxPackets: packets, txPackets: packets, mtu: 1500 };
  return JSON.stringify({
    v: '1.5.0',
    clock: { bootId: 'boot', elapsedMs: 1000 * seconds },
    samples: ['cpuTemp', 'fan', 'gpu', 'btBattery'].map((kind) => ({
      kind,
      sourceId: 'a',
      value: 50,
      unit: '',
    })),
    cpu: { method: 'ticks', bits: 32, total: ticks, cores: [{ id: 'a', ...ticks }] },
    memory: { total: 100, available: 40, swapTotal: 10, swapUsed: 1 },
    diskSpace: { total: 100, used: 60, free: 30 },
    diskIO: { disks: [{ id: 'a', readBytes: bytes, writtenBytes: bytes }] },
    network: { bits: 32, interfaces: [{ id: 'a', type: 'wired', counted: true, ...counters }] },
    battery: { level: 80, state: 'full', fullCapacity: 9, designCapacity: 10, cycles: 5 },
  });
}

const NUMBER = /(?<=[:[])\d+/g;
const junk = fc.oneof(
  { weight: 6, arbitrary: fc.constantFrom('0', '1', '0.5', '5e-324', `${2 ** 32}`, `${2 ** 64}`) },
  { weight: 1, arbitrary: fc.constantFrom('-1', '1e308', '1e999', 'NaN', 'null', '"1"', '[]', '') },
);
const changes = fc.dictionary(fc.nat(replyAt(1).match(NUMBER).length).map(String), junk, { maxKeys: 8 });

function damagedReply(seconds, replacements) {
  let index = 0;
  try {
    return parseReply(replyAt(seconds).replace(NUMBER, (number) => replacements[index++] ?? number));
  } catch {
    // A refused reply is measured by nobody.
    return fc.pre(false);
  }
}

test('any two replies that are accepted give readings within their bounds, or a reason', () => {
  fc.assert(
    fc.property(changes, changes, (first, second) => {
      const [before, after] = [damagedReply(10, first), damagedReply(11, second)];
      for (const part of PARTS) {
        const { values = {} } = measure(part, after, measure(part, before).baseline);
        for (const [metric, value] of Object.entries(values)) {
          const [low, high] = METRICS[metric].bounds;
          const readings = Array.isArray(value) ? value.map(({ reading }) => reading) : [value];
          const wrong = readings.filter((one) => typeof one === 'number' && !(one >= low && one <= high));
          expect([metric, wrong]).toEqual([metric, []]);
        }
      }
    }),
    { numRuns: 500 },
  );
});
