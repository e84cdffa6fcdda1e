import fc from 'fast-check';

import { parseMeminfo } from './meminfo';

const KIB = 1024;
const meminfo = (sizes) =>
  Object.entries(sizes)
    .map(([name, size]) => `${name}:   ${size} kB`)
    .join('\n');

test('cache is not counted as used', () => {
  const { total, available } = parseMeminfo(
    meminfo({ MemTotal: 16_268_680, MemFree: 349_408, MemAvailable: 8_366_284 }),
  );
  expect((100 * (total - available)) / total).toBeCloseTo(48.6, 1);
});

test('without MemAvailable, free memory and the cache that can be dropped are available', () => {
  const sizes = {
    MemTotal: 1000,
    MemFree: 100,
    Buffers: 20,
    Cached: 300,
    SwapCached: 7,
    SReclaimable: 30,
    Shmem: 50,
  };
  expect(parseMeminfo(meminfo(sizes))).toMatchObject({ available: 400 * KIB, cached: 350 * KIB });
});

test('swap is total less free, and zswap is compressed memory', () => {
  const sizes = {
    MemTotal: 9,
    MemAvailable: 1,
    SwapTotal: 4_194_300,
    SwapFree: 3_155_360,
    Zswap: 5,
    Zswapped: 20,
  };
  expect(parseMeminfo(meminfo(sizes))).toMatchObject({ swapUsed: 1_038_940 * KIB, compressed: 5 * KIB });
});

test('a size that is not listed is absent, not 0', () => {
  expect(parseMeminfo(meminfo({ MemTotal: 2, MemAvailable: 1, SwapTotal: 4 }))).toEqual({
    total: 2 * KIB,
    available: KIB,
  });
});

test.each([
  '',
  'MemTotal: 0 kB\nMemAvailable: 0 kB',
  'MemTotal: 9 kB\nMemFree: 1 kB',
  'MemTotal: 99 kB\nMemAvailable: 4',
])('a file that is empty or cut short is no reading: %j', (text) =>
  expect(parseMeminfo(text)).toBeUndefined(),
);

test('any mix of lines gives finite sizes, with no more available than there is', () => {
  const name = fc.constantFrom(
    'MemTotal',
    'MemFree',
    'MemAvailable',
    'Cached',
    'Shmem',
    'SwapTotal',
    'SwapFree',
  );
  const size = fc.oneof({ weight: 5, arbitrary: fc.nat() }, fc.double(), fc.string());
  fc.assert(
    fc.property(fc.dictionary(name, size, { minKeys: 4 }), (sizes) => {
      const memory = parseMeminfo(meminfo(sizes)) ?? { total: 1, available: 0 };
      expect(Object.values(memory).filter((value) => value < 0 || Number.isNaN(value))).toEqual([]);
      expect(memory.available).toBeLessThanOrEqual(memory.total);
    }),
  );
});
