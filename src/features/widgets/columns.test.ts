import fc from 'fast-check';

import { HOUR, MINUTE } from '@/metrics/time';

import { averageBySlot, toColumns } from './columns';

const bucket = (minute, seconds, value) => ({
  at: minute * MINUTE,
  span: seconds * 1000,
  covered: seconds * 1000,
  value,
});

it('weights a slot by time, leaves gaps empty and drops what is too old', () => {
  const buckets = [bucket(30, 1, 99), bucket(65, 3, 10), bucket(70, 1, 50), bucket(110, 1, 0)];
  expect(averageBySlot(buckets, 115 * MINUTE, HOUR, 4)).toEqual([20, undefined, undefined, 0]);
});

it('scales to the ceiling, or to the highest value', () => {
  expect(toColumns([25, undefined, 50], 100)).toEqual([0.25, 0, 0.5]);
  expect(toColumns([25, 50])).toEqual([0.5, 1]);
});

it('gives a height up to 1 to every reading, and 0 to nothing else', () => {
  const values = fc.array(fc.option(fc.double({ min: 0, max: 1e12, noNaN: true }), { nil: undefined }));
  fc.assert(
    fc.property(values, fc.constantFrom(undefined, 100), (list, ceiling) =>
      toColumns(list, ceiling).every((share, index) =>
        list[index] === undefined ? share === 0 : share > 0 && share <= 1,
      ),
    ),
  );
});
