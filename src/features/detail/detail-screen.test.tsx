import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { router, useLocalSearchParams } from 'expo-router';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { useEntitlement } from '@/features/entitlement/entitlement';
import { useHistory } from '@/features/history/history';
import { summarizePoints } from '@/features/history/summarize';
import { useLive } from '@/features/sampling/live-store';
import { useSyncState } from '@/features/sync/sync-state';

import { DetailScreen } from './detail-screen';

jest.mock('expo-router', () => ({ router: { push: jest.fn() }, useLocalSearchParams: jest.fn() }));
jest.mock('@/features/bluetooth/bluetooth-screen', () => ({ BluetoothScreen: () => null }));

const trail = (values) =>
  values.map((value, index) => ({ at: Date.now() - (values.length - index) * 1000, span: 1000, value }));
const RAMP = Array.from({ length: 60 }, (_, index) => index);

function setLive(changes) {
  const { metrics } = useLive.getInitialState();
  const entries = Object.entries(changes).map(([id, change]) => [id, { ...metrics[id], ...change }]);
  useLive.setState({ metrics: { ...metrics, ...Object.fromEntries(entries) } });
}

async function open(group, params = {}) {
  useLocalSearchParams.mockReturnValue({ group, ...params });
  render(<DetailScreen />);
  await act(async () => {});
  const graph = screen.queryByTestId('graph');
  if (graph) fireEvent(graph, 'layout', { nativeEvent: { layout: { width: 338 } } });
  // Gesture Handler takes up new callbacks a moment after a render.
  await act(() => new Promise((resolve) => setTimeout(resolve, 20)));
}

function gesture(name, start, end) {
  const events = [
    { ...start, state: State.BEGAN },
    { ...start, state: State.ACTIVE },
    { ...end, state: State.ACTIVE },
    { ...end, state: State.END },
  ];
  return act(async () => fireGestureHandler(getByGestureTestId(name), events));
}
const expectText = (id, text) => waitFor(() => expect(screen.getByTestId(id)).toHaveTextContent(text));

let history;
beforeEach(() => {
  jest.clearAllMocks();
  history = {
    summarize: async (_, period, most, deviceId) =>
      summarizePoints(trail([deviceId ? 77 : 11]), period, most),
    momentAt: async () => ({ precision: 'sample', values: [{ metric: 'ram', sourceId: '', value: 88 }] }),
    awayIn: async () => [],
    seriesOf: async () => [],
  };
  useHistory.setState({ history });
  useEntitlement.setState({ isPro: false });
  useSyncState.setState({ devices: [] });
  setLive({ cpu: { reading: 59, points: trail(RAMP) } });
});

test('a finger scrubs, and a pinch zooms until it is reset', async () => {
  await open('processor');
  await gesture('graph-drag', { x: 0 }, { x: 152 });
  await expectText('reading-cpu', '30%');
  await expectText('moment', /RAM88% · Warn/);

  await gesture('graph-pinch', { scale: 1, focalX: 0 }, { scale: 4, focalX: 0 });
  await expectText('stat-max', /^1[45]%$/);
  fireEvent.press(screen.getByText('Reset zoom'));
  await expectText('stat-max', '59%');
});

test('a screen reader hears a summary and steps through the samples', async () => {
  await open('processor');
  const graph = screen.getByLabelText(/CPU: lowest 0%, average (29|30)%, highest 59%/);
  for (const actionName of ['decrement', 'decrement']) {
    await act(async () => fireEvent(graph, 'accessibilityAction', { nativeEvent: { actionName } }));
  }
  expect(graph).toHaveAccessibilityValue({ text: /CPU 58%/ });
});

test('a locked range leads to Pro, shows once it is bought, and hides on a lapse', async () => {
  await open('processor');
  fireEvent.press(screen.getByTestId('range-30d'));
  expect(router.push).toHaveBeenCalledWith('/pro');
  expect(screen.getByTestId('range-live')).toBeChecked();

  await act(async () => useEntitlement.setState({ isPro: true }));
  await expectText('stat-max', '11%');
  await act(async () => useEntitlement.setState({ isPro: false }));
  await expectText('stat-max', '59%');
  expect(screen.getByText('30d comes with Pro')).toBeOnTheScreen();
});

test("another device's history is offered for the long ranges alone", async () => {
  useEntitlement.setState({ isPro: true });
  useSyncState.setState({ devices: [{ id: 'pad', name: 'iPad' }] });
  await open('processor', { range: '7d' });
  fireEvent.press(screen.getByText('iPad'));
  await expectText('stat-max', '77%');
  fireEvent.press(screen.getByTestId('range-1h'));
  await expectText('stat-max', '11%');
  expect(screen.queryByText('iPad')).toBeNull();
});

test('a phone without load or temperature shows its clock speed and thermal state', async () => {
  const none = { reading: 'unavailable' };
  const cpuClock = { reading: 1.8e9, points: trail([1.8e9]) };
  setLive({ cpu: none, cpuTemp: none, thermal: { reading: 1 }, cpuClock });
  await open('processor');
  await expectText('reading-cpuClock', '1.8 GHz');
  await expectText('reading-caption', 'Clock speed');
  await expectText('cpu-temp', 'Warm');
});

test('an estimate is labelled, and 128 cores are one picture', async () => {
  const sources = Array.from({ length: 128 }, (_, core) => ({
    id: String(core),
    reading: core === 97 ? 80 : 2,
  }));
  setLive({ cpu: { reading: 3, estimated: true }, cpuCore: { sources } });
  await open('processor');
  await expectText('reading-caption', 'CPU · Estimate');
  await expectText('cores', /^Cores · 128Busiest: core 97 at 80%$/);
});

test('of 200 interfaces the counted one comes first, and the rest on request', async () => {
  const interfaces = Array.from({ length: 199 }, (_, id) => ({
    id: `veth${id}`,
    type: 'virtual',
    counted: false,
  }));
  interfaces.push({ id: 'en0', type: 'wifi', counted: true });
  setLive({ linkDown: { sources: [{ id: 'en0', reading: 4.9e6 }] } });
  useLive.setState({ snapshots: { network: { network: { interfaces } } } });
  await open('network');
  expect(screen.getAllByTestId(/^interface-/)[0]).toHaveTextContent('en0Wi-Fi · Counted↓ 4.9 MB/s↑ —');
  expect(screen.getAllByTestId(/^interface-/)).toHaveLength(6);
  fireEvent.press(screen.getByText('Show all 200'));
  expect(screen.getAllByTestId(/^interface-/)).toHaveLength(200);
});

test('a battery that gives no capacities has an unknown health', async () => {
  setLive({ battery: { reading: 81 }, batteryHealth: { reading: 'unavailable' } });
  await open('battery');
  await expectText('battery-health', 'Unknown');
});

test('a fan that has only a history does not show the speed of another', async () => {
  const live = { reading: 1820, points: trail([1820]) };
  setLive({ fan: { ...live, sources: [{ id: 'a', label: 'Case', ...live }] } });
  history.seriesOf = async () => [{ metric: 'fan', sourceId: 'b', label: 'Dock' }];
  await open('fans');
  await expectText('reading-fan', '1820 rpm');
  fireEvent.press(screen.getByText('Dock'));
  await expectText('reading-fan', '—');
  await expectText('stat-max', '—');
});

test('a failed read is not shown as an empty range', async () => {
  history.summarize = () => Promise.reject(new Error('disk I/O error'));
  await open('processor', { range: '1h' });
  expect(await screen.findByText('History could not be read')).toBeOnTheScreen();
});
