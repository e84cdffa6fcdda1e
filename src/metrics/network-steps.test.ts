import fc from 'fast-check';

import { stepNetwork } from './network-steps';
import { networkRateValues } from './rates';

const link = (rxBytes, more = {}) => ({
  id: 'eth0',
  type: 'wired',
  counted: true,
  rxBytes,
  txBytes: 1,
  ...more,
});

/** Steps through readings that are `seconds` apart, and returns the last step. */
function run(readings, { bits = 64, seconds = 1, boots = [] } = {}) {
  let step;
  readings.forEach((interfaces, index) => {
    const clock = { bootId: boots[index] ?? 'a', elapsedMs: (index + 1) * seconds * 1000 };
    step = stepNetwork(step?.baseline, clock, { bits, interfaces });
  });
  return step;
}

test('the first reading is only a baseline', () => {
  expect(run([[link(5e9)]]).links[0].rx).toMatchObject({ outcome: 'first', bytes: 0 });
});

test('100 MB in a 10 s interval is 10 MB/s', () => {
  expect(networkRateValues(run([[link(1)], [link(1 + 100e6)]], { seconds: 10 })).netDown).toBe(10e6);
});

test('4.9 MB/s through a VPN is 4.9 MB/s', () => {
  const both = (bytes) => [link(bytes), link(bytes, { id: 'tun0', type: 'vpn', counted: false })];
  expect(networkRateValues(run([both(1), both(1 + 4.9e6)])).netDown).toBe(4.9e6);
});

test.each([32, 64])('a %i-bit counter that falls with its packets is reset, and gives no rate', (bits) => {
  const step = run([[link(500e6, { rxPackets: 400_000 })], [link(1000, { rxPackets: 3 })]], { bits });
  expect(step.links[0].rx).toMatchObject({ outcome: 'reset', bytes: 0 });
  expect(networkRateValues(step).netDown).toBe('noValue');
});

describe('a 32-bit counter that falls', () => {
  const fall = (before, after, bits = 32) =>
    run([[link(4_288_453_273, { rxPackets: before })], [link(2_345_855, { rxPackets: after })]], { bits })
      .links[0].rx;

  test('wrapped if enough packets passed', () => {
    expect(fall(100, 6300)).toMatchObject({ outcome: 'moved', bytes: 8_859_878, mayBeShort: false });
  });

  test('may be short if the packets could hide another wrap', () => {
    expect(fall(100, 3e6)).toMatchObject({ bytes: 8_859_878, mayBeShort: true });
  });

  test('was reset if too few packets passed, they are unknown, or the counter is wider', () => {
    const outcomes = [fall(100, 5000), fall(undefined, undefined), fall(100, 6300, 64)].map(
      (rx) => rx.outcome,
    );
    expect(outcomes).toEqual(['reset', 'reset', 'reset']);
  });
});

test.each([
  ['reads 0', [link(0)]],
  ['is absent', []],
])('a counter that %s for a while keeps its baseline', (_, quiet) => {
  expect(run([[link(7e9)], quiet, quiet, [link(7e9 + 5)]]).links[0].rx).toMatchObject({
    bytes: 5,
    sinceMs: 1000,
  });
});

test('a new or recreated interface counts from zero, and disturbs no other', () => {
  const step = run([
    [link(100, { instance: '2' }), link(100, { id: 'wlan0' })],
    [link(30, { instance: '9' }), link(150, { id: 'wlan0' }), link(70, { id: 'dock' })],
  ]);
  expect(step.links.map(({ rx }) => [rx.outcome, rx.bytes])).toEqual([
    ['new', 30],
    ['moved', 50],
    ['new', 70],
  ]);
  expect(step.lostLinks).toEqual(['wired']);
});

test('a vanished interface is reported once, and only if it was counted', () => {
  const start = [link(5), link(5, { id: 'veth1', type: 'virtual', counted: false })];
  expect(run([start, []]).lostLinks).toEqual(['wired']);
  expect(run([start, [], []]).lostLinks).toEqual([]);
});

test('after a reboot everything since the boot is new', () => {
  const step = run([[link(100)], [link(900)]], { boots: ['a', 'b'] });
  expect(step).toMatchObject({ rebooted: true, links: [{ rx: { outcome: 'new', bytes: 900, sinceMs: 0 } }] });
});

test('32-bit traffic is exact unless it says that it may be short, and never too much', () => {
  const size = fc.integer({ min: 60, max: 1514 });
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 2 ** 32 - 1 }), fc.nat(8e6), size, (start, packets, packetSize) => {
      const moved = packets * packetSize;
      const end = (start + moved) % 2 ** 32;
      fc.pre(end > 0);
      const readings = [[link(start, { rxPackets: 9 })], [link(end, { rxPackets: 9 + packets })]];
      const { bytes, mayBeShort } = run(readings, { bits: 32 }).links[0].rx;
      return mayBeShort ? bytes <= moved : bytes === moved;
    }),
  );
});
