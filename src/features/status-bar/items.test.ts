import fc from 'fast-check';

import { COMPONENTS } from './components';
import {
  chosenItems,
  visibleItems,
  withDefaults,
  withDisplay,
  withItem,
  withOrder,
  withoutItem,
} from './items';

const keysOf = (items) => items.map(({ key }) => key);
const stored = (...keys) => keys.map((key) => ({ key, display: 'value' }));

test('a lapse hides all but three known items, each shown once', () => {
  const items = stored('future', 'swap', 'swap', 'constructor', 'fan:a:1', 'btBattery:AA:BB', 'gpu');
  expect(keysOf(visibleItems(items, false))).toEqual(['swap', 'fan:a:1', 'btBattery:AA:BB']);
  expect(keysOf(visibleItems(items, true))).toEqual(['swap', 'fan:a:1', 'btBattery:AA:BB', 'gpu']);
});

test('a reset replaces what shows, and keeps what is hidden or unknown', () => {
  const items = stored('swap', 'future', 'ram', 'fan', 'gpu', 'cpu');
  expect(keysOf(withDefaults(items, false))).toEqual(['cpu', 'ram', 'netDown', 'future', 'gpu']);
  expect(keysOf(withDefaults(items, true))).toEqual(['cpu', 'ram', 'netDown', 'future']);
});

test('no edit loses an item that it does not name', () => {
  const all = [...keysOf(COMPONENTS), 'future', 'later:1'];
  fc.assert(
    fc.property(fc.shuffledSubarray(all), fc.constantFrom(...keysOf(COMPONENTS)), (keys, key) => {
      const items = stored(...keys);
      const others = (list) => list.filter((item) => item.key !== key);
      for (const edited of [
        withItem(items, key),
        withoutItem(items, key),
        withDisplay(items, key, 'graph'),
      ]) {
        expect(others(edited)).toEqual(others(items));
      }
      const reversed = keysOf(chosenItems(items)).reverse();
      const reordered = withOrder(items, reversed);
      expect(keysOf(chosenItems(reordered))).toEqual(reversed);
      expect(keysOf(reordered).sort()).toEqual([...keys].sort());
    }),
  );
});
