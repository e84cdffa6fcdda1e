import '@/locales/i18n';

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Linking, Platform } from 'react-native';

import { memoryDatabase } from '@/features/database/testing/memory-database';
import { useEntitlement } from '@/features/entitlement/entitlement';
import { DEFAULTS } from '@/features/preferences/definitions';
import { getPreferences, setPreference, usePreferences } from '@/features/preferences/preferences';
import { sampler } from '@/features/sampling/sampler';
import { DAY } from '@/metrics/time';

import { fakeDevice } from './testing/fake-device';
import { usageCounter } from './usage-counter';
import { UsageSection } from './usage-section';
import { UsageSettings } from './usage-settings';

jest.mock('expo-router', () => ({ router: { push: jest.fn() } }));

let device, stop;
const press = (testID) => act(async () => fireEvent.press(screen.getByTestId(testID)));
const type = (testID, text) => fireEvent.changeText(screen.getByTestId(testID), text);
const move = (...traffic) => {
  device.move(...traffic);
  return act(() => usageCounter.flush());
};

beforeEach(async () => {
  device = fakeDevice('2027-01-30T00:00');
  jest.spyOn(Date, 'now').mockImplementation(() => device.at);
  sampler.setSources([{ parts: ['network'], read: async () => device.snapshot() }]);
  usePreferences.setState(DEFAULTS);
  useEntitlement.setState({ isPro: false });
  stop = usageCounter.listen();
  await usageCounter.attach(await memoryDatabase());
  await usageCounter.flush();
});
afterEach(async () => {
  stop();
  await usageCounter.detach();
});

test('shows the totals and their split, and says "at least" only after a loss', async () => {
  render(<UsageSection />);
  device.move('cell0', 12e6);
  await move('wlan0', 300e6, 100e6);
  expect(screen.getByTestId('usage-today')).toHaveTextContent('412 MB');
  expect(screen.getAllByLabelText('Wi-Fi: 300 MB down, 100 MB up, 400 MB in all')).toHaveLength(2);
  device.reboot();
  await move('wlan0', 1e6);
  expect(screen.getByTestId('usage-month')).toHaveTextContent('at least 413 MB');
});

test('days need Pro, and then give each day’s figures and earlier months', async () => {
  render(<UsageSection />);
  await press('usage-days-locked');
  expect(router.push).toHaveBeenCalledWith('/pro');
  act(() => useEntitlement.setState({ isPro: true }));
  device.wait(4 * DAY);
  await move('wlan0', 4e9);
  fireEvent.press(screen.getByLabelText('Earlier month'));
  expect(screen.getByLabelText('Earlier month')).toBeDisabled();
  const chart = screen.getByLabelText('By day');
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 310 } } });
  fireEvent.press(chart, { nativeEvent: { locationX: 305 } });
  expect(chart).toHaveAccessibilityValue({ text: /31.*1 GB/ });
  fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });
  fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });
  expect(chart).toHaveAccessibilityValue({ text: /29.*Not counted/ });
});

test('a plan takes typed amounts, refuses nonsense, and warns at 80 % and 100 %', async () => {
  render(<UsageSection />);
  await press('plan-open');
  type('plan-allowance', '1,500');
  type('plan-cycleDay', '32');
  await press('plan-save');
  expect(screen.getByText(/thousands or decimals/)).toBeTruthy();
  expect(screen.getByText(/from 1 to 31/)).toBeTruthy();
  expect(getPreferences().plan).toBeNull();

  type('plan-allowance', '1,5 GB');
  type('plan-cycleDay', '15');
  type('plan-figure', '500mb');
  await press('plan-save');
  expect(getPreferences().plan).toEqual({ allowanceBytes: 1.5e9, cycleDay: 15, connection: 'cellular' });
  expect(screen.getByTestId('plan-left')).toHaveTextContent('1 GB');
  expect(screen.queryByText('at most')).toBeNull();
  device.reboot();
  await move('cell0', 0);
  expect(screen.getAllByText('at most')).toHaveLength(2);
  await move('cell0', 700e6 - 1);
  expect(screen.queryByTestId('plan-notice')).toBeNull();
  await move('cell0', 1);
  expect(screen.getByTestId('plan-notice')).toHaveTextContent(/80%/);
  await move('cell0', 300e6);
  expect(screen.getByTestId('plan-notice')).toHaveTextContent(/used up/);
});

test('the plan sheet asks before dropping what was typed, and offers Usage access on Android', async () => {
  const sendIntent = jest.spyOn(Linking, 'sendIntent').mockResolvedValue();
  render(<UsageSettings />);
  await press('plan-row');
  if (Platform.OS === 'android') await press('usage-access');
  else expect(screen.queryByTestId('usage-access')).toBeNull();
  expect(sendIntent).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
  type('plan-allowance', '7');
  fireEvent.press(screen.getByLabelText('Close'));
  await act(async () => fireEvent.press(screen.getByText('Keep editing')));
  expect(screen.getByTestId('plan-allowance')).toHaveDisplayValue('7');
});

test('usage is deleted only after a confirmation, and the plan stays', async () => {
  setPreference('plan', { allowanceBytes: 1e9, cycleDay: 1, connection: 'all' });
  render([<UsageSection key="section" />, <UsageSettings key="settings" />]);
  await move('wlan0', 5e6);
  await press('usage-delete');
  expect(screen.getByTestId('usage-today')).toHaveTextContent('5 MB');
  await press('confirm');
  expect(screen.getByTestId('plan-used')).toHaveTextContent('0 B of 1 GB');
  await press('usage-switch');
  expect(screen.getByText('Data usage is not being counted.')).toBeTruthy();
});
