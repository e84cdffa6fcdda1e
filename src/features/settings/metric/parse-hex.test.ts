import fc from 'fast-check';

import { parseHex } from './parse-hex';

it.each(['#ABC', 'abc', ' #aabbcc ', 'AA BB CC', '##abc', '0xAABBCC', '＃ＡＢＣ'])('reads "%s"', (typed) => {
  expect(parseHex(typed)).toEqual({ color: '#aabbcc' });
});

it.each([
  ['', 'length'],
  ['#abcd', 'length'],
  ['#aabbcc00', 'length'],
  ['#ggg', 'digits'],
  ['red', 'digits'],
])('refuses "%s"', (typed, error) => expect(parseHex(typed)).toEqual({ error }));

it('gives a six-digit colour or a cause, for any text', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.stringMatching(/^ ?#?[0-9a-fA-F]{3,6}$/)), (typed) => {
      const parsed = parseHex(typed);
      expect(parsed.color ?? parsed.error).toMatch(/^(#[0-9a-f]{6}|digits|length)$/);
    }),
  );
});
