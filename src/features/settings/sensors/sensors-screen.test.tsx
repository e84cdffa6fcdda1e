import { act, render, screen, within } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { useLive } from '@/features/sampling/live-store';
import { Sampler } from '@/features/sampling/sampler';
import { createPhoneSources } from '@/features/sources/phone-sources';
import { installFakePhone } from '@/features/sources/phone/testing/fake-phone';

import { SensorsScreen } from './sensors-screen';

jest.mock('react-native-ble-plx', () => require('@/features/sources/bluetooth/testing/fake-ble'));

const sensor = (part) => within(screen.getByTestId(`sensor-${part}`));

beforeEach(() => useLive.setState(useLive.getInitialState()));

it('shows each part’s raw values, or why there are none', async () => {
  installFakePhone().errors.thermal = 'Not permitted';
  const sampler = new Sampler();
  sampler.setSources(createPhoneSources());
  render(<SensorsScreen />);
  sensor('memory').getByText('Waiting for a reading');

  await act(() => sampler.sampleNow());
  sensor('memory').getByText('4,294,967,296');
  sensor('battery').getByText('charging');
  sensor('cpu').getByText('cpu1');
  sensor('network').getByText(Platform.select({ ios: 'pdp_ip0', android: 'rmnet_data1' }));
  sensor('network').getByText(/type cellular · counted true · .*rxBytes 7,000,000/);
  sensor('thermal').getByText('Not available on this device');
  sensor('thermal').getByText('Not permitted');
  sensor('btBattery').getByText(/Not asked for yet/);
});

it('shows a silent sensor as a dash, and shortens a long list', () => {
  const samples = Array.from({ length: 30 }, (_, id) => ({
    kind: 'fan',
    sourceId: `${id}`,
    value: id === 0 ? null : 1800 + id,
    unit: 'rpm',
  }));
  useLive.setState({ snapshots: { fan: { samples } } });
  render(<SensorsScreen />);
  for (const text of ['—', '1,801 rpm', 'and 6 more']) sensor('fan').getByText(text);
});
