import { colord } from 'colord';
import fc from 'fast-check';

import { THEMES, tonesOf } from './theme';

it('keeps any colour legible on the page and on cards, in both schemes', () => {
  const hex = fc.integer({ min: 0, max: 0xffffff }).map((rgb) => `#${rgb.toString(16).padStart(6, '0')}`);
  fc.assert(
    fc.property(hex, fc.constantFrom('light', 'dark'), (color, scheme) => {
      const { fill, shade } = tonesOf(color, scheme);
      for (const ground of [THEMES[scheme].page, THEMES[scheme].card]) {
        expect(colord(fill).contrast(ground)).toBeGreaterThanOrEqual(3);
        expect(colord(shade).contrast(ground)).toBeGreaterThanOrEqual(4.5);
      }
    }),
  );
});
