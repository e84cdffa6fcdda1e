import '@/locales/i18n';

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Profiler } from 'react';

import { useEntitlement } from '@/features/entitlement/entitlement';
import { DEFAULTS } from '@/features/preferences/definitions';
import { getPreferences, usePreferences } from '@/features/preferences/preferences';
import { useLive } from '@/features/sampling/live-store';

import { StatusBarScreen } from './status-bar-screen';
import { Strip } from './strip';

let mockFocus;
jest.mock('expo-router', () => ({
  router: { push: jest.fn() },
  useFocusEffect: (effect) => (mockFocus = effect),
}));

const strip = () => screen.queryAllByTestId(/^strip-/).map(({ props }) => props.testID.slice(6));
const press = (testID) => fireEvent.press(screen.getByTestId(testID));
const setPro = (isPro) => act(() => useEntitlement.setState({ isPro }));

beforeEach(() => {
  usePreferences.setState(DEFAULTS);
  useEntitlement.setState({ isPro: false });
});

test('acceptance 3: Status bar limit', () => {
  render(<StatusBarScreen />);
  press('library-swap');
  expect(router.push).toHaveBeenCalledWith('/pro');
  expect(screen.getByTestId('pro-badge')).toBeTruthy();
  expect(strip()).toEqual(['cpu', 'ram', 'netDown']);

  setPro(true);
  act(mockFocus);
  expect(strip()).toEqual(['cpu', 'ram', 'netDown', 'swap']);

  setPro(false);
  expect(strip()).toEqual(['cpu', 'ram', 'netDown']);
  press('display-cpu-graph');
  setPro(true);
  expect(strip()).toEqual(['cpu', 'ram', 'netDown', 'swap']);
});

test('a screen reader reorders, the change can be undone, and the mirror has a switch', () => {
  render(<StatusBarScreen />);
  fireEvent(screen.getByTestId('grip-ram'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  expect(strip()).toEqual(['ram', 'cpu', 'netDown']);
  fireEvent.press(screen.getByLabelText('Undo the last change'));
  expect(strip()).toEqual(['cpu', 'ram', 'netDown']);
  press('mirror-switch');
  expect(getPreferences().mirrorEnabled).toBe(true);
});

test('the strip redraws only when a text changes, and a tap opens the metric', () => {
  const setCpu = (reading) =>
    act(() =>
      useLive.setState(({ metrics }) => ({ metrics: { ...metrics, cpu: { ...metrics.cpu, reading } } })),
    );
  const onRender = jest.fn();
  render(
    <Profiler id="strip" onRender={onRender}>
      <Strip />
    </Profiler>,
  );
  setCpu(23.1);
  expect(screen.getByText('23%')).toBeTruthy();
  onRender.mockClear();
  setCpu(23.3);
  expect(onRender).not.toHaveBeenCalled();
  press('strip-ram');
  expect(router.push).toHaveBeenCalledWith('/metric/memory');
});
