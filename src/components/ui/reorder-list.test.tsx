import '@/locales/i18n';

import { act, render } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { ReorderList } from './reorder-list';

async function drag(key, translationY, state) {
  const onReorder = jest.fn();
  const props = { items: ['a', 'b', 'c'], keyOf: String, labelOf: String, renderItem: () => null, onReorder };
  render(<ReorderList {...props} />);
  await act(async () => {
    fireGestureHandler(getByGestureTestId(`reorder-${key}`), [
      { state: State.BEGAN },
      { state: State.ACTIVE, translationY: 0 },
      { translationY },
      { state, translationY },
    ]);
    await new Promise((resolve) => setTimeout(resolve, 50));
  });
  return onReorder.mock.calls.map(([items]) => items.join(''));
}

test.each([
  ['one place up', 'b', -70, State.END, ['bac']],
  ['past the end', 'a', 900, State.END, ['bca']],
  ['less than half a row', 'a', 20, State.END, []],
  ['and cancelled by the system', 'a', 130, State.CANCELLED, []],
])('a row dragged %s', async (_, key, travel, state, orders) => {
  expect(await drag(key, travel, state)).toEqual(orders);
});
