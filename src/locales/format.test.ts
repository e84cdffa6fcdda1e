import fc from 'fast-check';

import { scaleFor } from '@/metrics/units';

import { formatDuration, formatReading, phrase } from './format';
import { i18n } from './i18n';

const METRIC = { tempUnit: 'celsius', netUnit: 'bytes' };
const OTHER = { tempUnit: 'fahrenheit', netUnit: 'bits' };

it.each([
  [23.4, 'percent', METRIC, '23%'],
  [54, 'celsius', OTHER, '129 °F'],
  [4_900_000, 'networkRate', METRIC, '4.9 MB/s'],
  [4_900_000, 'networkRate', OTHER, '39.2 Mbit/s'],
  [4_900_000, 'diskRate', OTHER, '4.9 MB/s'],
  [999_700, 'networkBytes', OTHER, '1 MB'],
  [42e9, 'diskBytes', METRIC, '42 GB'],
  [431 * 2 ** 20, 'memoryBytes', METRIC, '431 MiB'],
  [1998, 'rpm', METRIC, '1998 rpm'],
  [0, 'rpm', METRIC, '0 rpm'],
  [2, 'thermalState', METRIC, 'Hot'],
  ['noValue', 'percent', METRIC, '—'],
])('shows %s as %s', (reading, unit, choices, text) => {
  expect(formatReading(reading, unit, choices)).toBe(text);
});

it('shows any size in three figures, within 1 %', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 1e15 }),
      fc.constantFrom('diskBytes', 'memoryBytes'),
      (bytes, unit) => {
        const { factor, digits } = scaleFor(bytes, unit, METRIC);
        const shown = Number((bytes * factor).toFixed(digits));
        expect(shown).toBeLessThan(1000);
        expect(Math.abs(shown / factor / bytes - 1)).toBeLessThan(0.01);
      },
    ),
  );
});

it('rounds a duration to one unit', () => {
  expect([200, 45_000, 120_000, 9 * 3_600_000].map(formatDuration)).toEqual(['1 s', '45 s', '2 min', '9 h']);
});

it('words a phrase as i18next does', () => {
  const holds = (used, total) => {
    expect(phrase('dashboard.note.of', { used, total })).toBe(i18n.t('dashboard.note.of', { used, total }));
  };
  fc.assert(fc.property(fc.string(), fc.string(), holds));
  expect(phrase('dashboard.note.free', { amount: '5 GB' })).toBe('5 GB free');
});
