import { EMPTY_BUCKET, totalsOf } from '@/features/data-usage/buckets';
import { useUsage } from '@/features/data-usage/usage-store';
import { useLive } from '@/features/sampling/live-store';
import { publish } from '@/features/sampling/publish';
import { createJobs } from '@/features/sampling/jobs';
import { Sampler } from '@/features/sampling/sampler';
import { createPhoneSources } from '@/features/sources/phone-sources';
import { installFakePhone } from '@/features/sources/phone/testing/fake-phone';

import { componentOf, COMPONENTS } from './components';
import { matches } from './library-search';
import { statusView } from './status-view';

jest.mock('react-native-ble-plx', () => ({}));

function setUsage(flags, plan?) {
  const totals = totalsOf([{ ...EMPTY_BUCKET, wifi: { down: 400e6, up: 12e6 }, flags }]);
  useUsage.setState({ summary: { today: totals, month: totals, plan } });
}

beforeEach(() => useLive.setState(useLive.getInitialState()));
afterEach(() => jest.useRealTimers());

test('there are at least 40 components, each with its own name', () => {
  const labels = new Set(COMPONENTS.map(({ key }) => statusView(key).label));
  expect(labels.size).toBe(COMPONENTS.length);
  expect(labels.size).toBeGreaterThanOrEqual(40);
});

test('at least 25 have a value on an iPhone with no plan or accessory, and the rest say why not', async () => {
  jest.useFakeTimers();
  installFakePhone('ios');
  const sampler = new Sampler();
  sampler.setSources(createPhoneSources());
  sampler.start();
  await jest.advanceTimersByTimeAsync(3000);
  sampler.stop();
  setUsage(0);

  const views = COMPONENTS.map(({ key }) => statusView(key));
  expect(views.filter(({ text }) => text !== '—').length).toBeGreaterThanOrEqual(25);
  expect(views.filter(({ text, reason }) => text === '—' && !reason)).toEqual([]);
  expect(statusView('cpu')).toMatchObject({ text: '25%', series: { metric: 'cpu', sourceId: '' } });
  expect(statusView('fan').reason).toBe('Not available on this device');
  expect(statusView('forecast').reason).toBe('Set a data plan under Network');
});

test('figures that may have missed bytes are marked as bounds', () => {
  setUsage(1, { left: 2e9, percent: 80, atLeast: true });
  expect(statusView('usageToday').text).toBe('≥412 MB');
  expect(statusView('cellularToday').text).toBe('0 B');
  expect(statusView('allowanceLeft').text).toBe('≤2 GB');
  expect(statusView('forecast').reason).toBe('Needs a day of usage first');
});

test('the recent average is weighted by time', () => {
  const points = [
    { at: 1000, span: 1000, value: 90 },
    { at: 6000, span: 5000, value: 30 },
  ];
  useLive.setState(({ metrics }) => ({ metrics: { ...metrics, cpu: { reading: 30, points, sources: [] } } }));
  expect(['cpu', 'cpuAverage', 'cpuPeak'].map((key) => statusView(key).text)).toEqual(['30%', '40%', '90%']);
});

test('each accessory has a component, and one stands for the lowest', () => {
  const device = (sourceId, label, value) => ({ kind: 'btBattery', sourceId, label, value, unit: '%' });
  const samples = [device('A:1', '<b>Mouse</b>', 70), device('B:2', 'Buds', 20)];
  publish(createJobs(['btBattery']), { samples }, 1000);
  expect(statusView('btBattery:A:1')).toMatchObject({ label: '<b>Mouse</b>', text: '70%' });
  expect(statusView('btBattery')).toMatchObject({ text: '20%', series: { sourceId: 'B:2' } });
  expect(statusView('btBattery:gone')).toMatchObject({ text: '—', reason: 'Not connected' });
});

test.each([
  [' WIFI  month ', 'wifiMonth'],
  ['temperature', 'cpuTemp'],
  ['memory wired', 'ramWired'],
  ['data', 'forecast'],
])('"%s" finds %s', (query, key) => {
  expect(matches(componentOf(key), query)).toBe(true);
  expect(matches(componentOf('battery'), query)).toBe(false);
});
