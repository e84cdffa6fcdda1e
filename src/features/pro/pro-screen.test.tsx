import '@/locales/i18n';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { openBilling, useBilling } from '@/features/entitlement/billing';
import { NEVER_VERIFIED, useEntitlement } from '@/features/entitlement/entitlement';
import { createPlatformStorefront } from '@/features/entitlement/platform-storefront';
import { completePurchase, resetStore, store } from '@/features/entitlement/testing/fake-store';
import { SECOND } from '@/metrics/time';

import { ProScreen } from './pro-screen';

jest.mock(
  'expo-iap/build/ExpoIapModule',
  () => require('@/features/entitlement/testing/fake-store').expoIapModule,
);
jest.mock('expo-router', () => ({
  router: { canGoBack: () => true, back: jest.fn(), push: jest.fn() },
  useIsFocused: () => true,
}));

const pass = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));

async function press(testID: string) {
  fireEvent.press(screen.getByTestId(testID));
  await pass();
}

async function open() {
  render(<ProScreen />);
  await pass();
}

beforeEach(async () => {
  jest.useFakeTimers();
  jest.mocked(router.back).mockClear();
  resetStore();
  await AsyncStorage.clear();
  useEntitlement.setState(NEVER_VERIFIED);
  useBilling.setState({ billing: await openBilling(createPlatformStorefront()) });
});

it('shows the store’s prices and terms, buys the chosen plan and goes back', async () => {
  await open();
  expect(screen.getByTestId('offer-monthly')).toHaveTextContent(/1,99 €/);
  expect(screen.getByText(/renews at the price shown/)).toBeOnTheScreen();
  expect(screen.queryByText(/no charge/)).toBeNull();
  await press('offer-lifetime');
  await press('purchase');
  expect(useEntitlement.getState()).toMatchObject({ isPro: true, productType: 'lifetime' });
  expect(router.back).toHaveBeenCalledTimes(1);
});

it.each([
  ['cancel', /cancelled/],
  ['refuse', /refused/],
  ['fail', /could not be reached/],
  ['pend', /waiting for approval/],
] as const)('stays with a message when the store answers %s', async (outcome, message) => {
  await open();
  store.outcome = outcome;
  await press('purchase');
  expect(screen.getByRole('alert')).toHaveTextContent(message);
  expect(screen.getByTestId('purchase')).toBeEnabled();
  expect(router.back).not.toHaveBeenCalled();
});

it('disables both buttons for 15 s at most, and still unlocks later', async () => {
  await open();
  await press('offer-lifetime');
  store.delayMs = 20 * SECOND;
  await press('purchase');
  await pass(14 * SECOND);
  expect(screen.getByTestId('purchase')).toBeBusy();
  expect(screen.getByTestId('purchase')).toBeDisabled();
  expect(screen.getByTestId('restore')).toBeDisabled();
  await pass(SECOND);
  expect(screen.getByTestId('restore')).toBeEnabled();
  expect(screen.getByRole('alert')).toHaveTextContent(/slow/);
  await pass(5 * SECOND);
  expect(router.back).toHaveBeenCalledTimes(1);
});

it('fetches prices again after the store was out of reach', async () => {
  store.outcome = 'fail';
  await open();
  expect(screen.getByTestId('purchase')).toBeDisabled();
  store.outcome = 'succeed';
  fireEvent.press(screen.getByText('Fetch prices again'));
  await pass();
  expect(screen.getByTestId('offer-yearly')).toBeChecked();
  expect(screen.queryByRole('alert')).toBeNull();
});

it('says when there is nothing to restore, and goes back when there is', async () => {
  await open();
  await press('restore');
  expect(screen.getByRole('alert')).toHaveTextContent(/no purchase to restore/);
  completePurchase('pro_yearly');
  await press('restore');
  expect(router.back).toHaveBeenCalledTimes(1);
});

it('sells nothing more to an owner who has Pro', async () => {
  await useBilling.getState().billing!.purchase('monthly');
  await open();
  expect(screen.getByText('Manage subscription')).toBeOnTheScreen();
  expect(screen.queryByTestId('purchase')).toBeNull();
  expect(router.back).not.toHaveBeenCalled();
});
