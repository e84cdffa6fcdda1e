import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';

import { DEFAULTS } from '@/features/preferences/definitions';
import { usePreferences } from '@/features/preferences/preferences';
import { useLive } from '@/features/sampling/live-store';
import { sampler } from '@/features/sampling/sampler';
import { requestBluetoothAccess } from '@/features/sources/bluetooth/access';
import { absentSnapshot } from '@/metrics/snapshot';

import { BluetoothScreen } from './bluetooth-screen';

jest.mock('expo-router', () => ({ router: { push: jest.fn() } }));
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('@/features/sources/bluetooth/access', () => ({ requestBluetoothAccess: jest.fn() }));

async function open(snapshot) {
  useLive.setState(useLive.getInitialState());
  usePreferences.setState(DEFAULTS);
  sampler.setSources([{ parts: ['btBattery'], read: async () => snapshot }]);
  render(<BluetoothScreen />);
  await act(async () => {});
}

it('acceptance 5: Bluetooth permission', async () => {
  await open(absentSnapshot(['btBattery'], 'permissionDenied'));
  expect(requestBluetoothAccess).toHaveBeenCalled();
  expect(screen.getByText(/Without Bluetooth access/)).toBeVisible();
  fireEvent.press(screen.getByRole('button', { name: 'Open Settings' }));
  expect(openSettings).toHaveBeenCalled();
});

it('acceptance 6: Missing battery service', async () => {
  const device = (sourceId, label, value) => ({ kind: 'btBattery', unit: '%', sourceId, label, value });
  await open({ samples: [device('a', '<b>Speaker</b> {{x}}', null), device('b', 'Keyboard', 63)] });
  const speaker = within(screen.getByTestId('device-a'));
  expect(speaker.getByText('<b>Speaker</b> {{x}}')).toBeVisible();
  expect(speaker.getByText('—')).toBeVisible();
  expect(screen.getByTestId('device-b')).toHaveTextContent('Keyboard63%');
});

it.each([
  ['noDevices', 'No connected devices'],
  ['bluetoothOff', 'Bluetooth is off'],
  ['unavailable', 'Not available on this device'],
])('says so when the source answers %s', async (reason, words) => {
  await open(absentSnapshot(['btBattery'], reason));
  expect(screen.getByText(words)).toBeVisible();
});
