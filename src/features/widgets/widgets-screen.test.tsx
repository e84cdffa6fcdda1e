import '@/locales/i18n';

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { useEntitlement } from '@/features/entitlement/entitlement';
import { DEFAULTS } from '@/features/preferences/definitions';
import { getPreferences, usePreferences } from '@/features/preferences/preferences';
import { useLive } from '@/features/sampling/live-store';
import { IsShowing } from '@/hooks/use-focused-store';

import { WidgetsScreen } from './widgets-screen';

jest.mock('expo-router', () => ({ router: { push: jest.fn() } }));
jest.mock('expo-linking', () => ({ createURL: (path) => path }));

const press = (element) => act(async () => fireEvent.press(element));
const readCpu = (reading) =>
  act(async () =>
    useLive.setState(({ metrics }) => ({ metrics: { ...metrics, cpu: { ...metrics.cpu, reading } } })),
  );

const gallery = (isShowing) => (
  <IsShowing value={isShowing}>
    <WidgetsScreen />
  </IsShowing>
);

async function open(isPro) {
  useEntitlement.setState({ isPro });
  usePreferences.setState(DEFAULTS);
  router.push.mockClear();
  render(gallery(true));
  await readCpu(23);
}

it('previews live values, and sleeps while it is not showing', async () => {
  await open(false);
  expect(screen.getByTestId('widget-small')).toHaveTextContent(/23%.*As of/);
  screen.rerender(gallery(false));
  await readCpu(64);
  expect(screen.getByTestId('widget-small')).toHaveTextContent(/23%/);
  screen.rerender(gallery(true));
  expect(await screen.findAllByText('64%')).toHaveLength(3);
});

it('leads a free user from each lock to Become Pro', async () => {
  await open(false);
  expect(screen.getAllByTestId('pro-badge')).toHaveLength(2);
  await press(screen.getByLabelText('Unlock with Pro: Large widget'));
  await press(screen.getByTestId('widget-range-small-24h'));
  expect(router.push.mock.calls).toEqual([['/pro'], ['/pro']]);
  expect(getPreferences()['widget.small'].range).toBe('1h');
});

it('takes four metrics in the order chosen, and can follow the status bar again', async () => {
  await open(true);
  await press(screen.getByTestId('widget-metrics-medium'));
  for (const name of ['Net up', 'Swap used', 'Battery %', 'GPU %', 'Disk read']) {
    await press(screen.getByRole('switch', { name }));
  }
  expect(getPreferences()['widget.medium'].keys).toEqual(['netUp', 'swap', 'battery', 'gpu']);
  await press(screen.getByText('Follow the status bar'));
  expect(screen.getByTestId('widget-medium')).toHaveTextContent(/CPU %.*RAM %.*Net down.*Disk free/);
});
