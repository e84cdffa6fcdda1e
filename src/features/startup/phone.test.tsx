import { act, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DashboardScreen } from '@/features/dashboard/dashboard-screen';
import { DetailScreen } from '@/features/detail/detail-screen';
import { DEFAULTS } from '@/features/preferences/definitions';
import { usePreferences } from '@/features/preferences/preferences';
import { useLive } from '@/features/sampling/live-store';
import { createStandInHelper } from '@/features/sources/helper/testing/stand-in-helper';
import { installFakePhone, removeNativeModule } from '@/features/sources/phone/testing/fake-phone';
import { SECOND } from '@/metrics/time';

import { samplingService } from './services/sampling';

jest.mock('react-native-ble-plx', () => require('@/features/sources/bluetooth/testing/fake-ble'));
jest.mock('@/features/sources/helper/helper-client', () => ({
  ...jest.requireActual('@/features/sources/helper/helper-client'),
  createHelperClient: () => mockHelper,
}));
jest.mock('expo-router', () => ({
  router: { push: jest.fn() },
  useLocalSearchParams: () => ({ group: mockGroup }),
  useIsFocused: () => true,
}));

let mockHelper, mockGroup;

const UNAVAILABLE = /Not available on this device/;
const pass = (seconds) => act(() => jest.advanceTimersByTimeAsync(seconds * SECOND));
const card = (group) => screen.getByTestId(`card-${group}`);
const value = (group) => screen.getByTestId(`value-${group}`);

let phone;

/** Opens a screen on the real sources and sampler, and lets two ticks pass. */
async function open(element) {
  samplingService.launch();
  samplingService.resume();
  render(element);
  await pass(2);
}

beforeEach(() => {
  jest.useFakeTimers();
  mockHelper = createStandInHelper({ isRunning: false });
  usePreferences.setState(DEFAULTS);
  useLive.setState(useLive.getInitialState());
  phone = installFakePhone();
});
afterEach(() => samplingService.pause());

it('shows the phone’s own readings on the dashboard within two ticks', async () => {
  await open(<DashboardScreen />);
  expect(value('processor')).toHaveTextContent('25%');
  expect(value('memory')).toHaveTextContent('50%');
  expect(value('disk')).toHaveTextContent('80 GB');
  expect(value('network')).toHaveTextContent('2 MB/s');
  expect(value('battery')).toHaveTextContent('80%');
  expect(card('bluetooth')).toHaveTextContent(/Tap to allow/);
  expect(card('graphics')).toHaveTextContent(Platform.OS === 'ios' ? UNAVAILABLE : /12%/);
  expect(card('fans')).toHaveTextContent(UNAVAILABLE);
});

it('says what is not available in a build without the native module', async () => {
  removeNativeModule();
  await open(<DashboardScreen />);
  for (const group of ['processor', 'memory', 'disk', 'network'])
    expect(card(group)).toHaveTextContent(UNAVAILABLE);
  expect(value('battery')).toHaveTextContent('80%');
});

it('makes one native call a tick, and none once it has left the foreground', async () => {
  await open(<DashboardScreen />);
  // Android's battery source asks for the cycle count by itself.
  const calls = () => phone.native.read.mock.calls.filter(([[part]]) => part !== 'battery');
  phone.native.read.mockClear();
  await pass(5);
  expect(calls()).toHaveLength(5);
  samplingService.pause();
  await pass(60);
  expect(calls()).toHaveLength(5);
});

it('graphs the phone’s own readings on a detail screen', async () => {
  mockGroup = 'processor';
  await open(<DetailScreen />);
  expect(screen.getByTestId('stat-avg')).toHaveTextContent('25%');
});

it('acceptance 7: Helper unreachable, on a phone where one has answered', async () => {
  mockGroup = 'fans';
  mockHelper.isRunning = true;
  await open(<DashboardScreen />);
  expect(value('fans')).toHaveTextContent('1820 rpm');
  await pass(1);
  mockHelper.isRunning = false;
  screen.unmount();
  render(<DetailScreen />);
  await pass(0.5);
  expect(screen.getAllByText('Helper required')).not.toHaveLength(0);
});
