import fc from 'fast-check';

import { amountToText, parseAmount, parseCycleDay } from './plan-input';

test.each([
  ['10', 10e9],
  ['1,5 GB', 1.5e9],
  ['1.5gb', 1.5e9],
  ['500mb', 500e6],
  [' 2 GiB ', 2 * 1024 ** 3],
  ['1 000 MB', 1e9],
  ['1\u202f000,5\u00a0Mo', 1000.5e6],
  ["1'500 M", 1.5e9],
  ['1,234.5 MB', 1234.5e6],
  ['1.234,5 MB', 1234.5e6],
  ['1,500,000 kB', 1.5e9],
  ['0,500 TB', 500e9],
  ['.5', 0.5e9],
  ['１０ＧＢ', 10e9],
  ['3 gigs', 3e9],
  ['2 Terabytes', 2e12],
  ['0', 0],
  ['  ', 'empty'],
  ['1,500', 'ambiguous'],
  ['1.500 MB', 'ambiguous'],
  ['lots', 'notAnAmount'],
  ['-5 GB', 'notAnAmount'],
  ['1e3', 'notAnAmount'],
  ['1.2.3', 'notAnAmount'],
  ['1 5 GB', 'notAnAmount'],
  ['9'.repeat(40), 'notAnAmount'],
  ['10 Mbps', 'unknownUnit'],
  ['1001 TB', 'tooLarge'],
])('reads %j as %j', (typed, expected) => {
  expect(parseAmount(typed)).toBe(expected);
});

test('any text gives whole bytes within the limit, or a reason', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.stringMatching(/^[\d., ]{1,12}[kmgt]?i?b?$/)), (typed) => {
      const result = parseAmount(typed);
      return typeof result === 'string' || (Number.isInteger(result) && result >= 0 && result <= 1e15);
    }),
  );
});

test('a saved allowance is offered for editing in words that mean the same', () => {
  expect([10e9, 1.5e9, 500e6, 2 * 1024 ** 3, 1234e6].map(amountToText)).toEqual([
    '10 GB',
    '1.5 GB',
    '500 MB',
    '2 GiB',
    '1234 MB',
  ]);
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 1e15 }), (bytes) => parseAmount(amountToText(bytes)) === bytes),
  );
});

test('reads a cycle day', () => {
  expect(['', ' 15 ', '31st', '07'].map(parseCycleDay)).toEqual([1, 15, 31, 7]);
  expect(['0', '32', '1.5', '-1', 'May'].map(parseCycleDay)).toEqual(Array(5).fill(undefined));
});
