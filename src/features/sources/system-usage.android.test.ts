import { Linking } from 'react-native';

import { DAY } from '@/metrics/time';

import { installFakePhone, removeNativeModule } from './phone/testing/fake-phone';
import { systemUsage } from './system-usage';

const WIFI = { rx: 900, tx: 40 };
const daysAgo = (days) => ({ from: Date.now() - days * DAY, to: Date.now() - (days - 1) * DAY });

let native;
beforeEach(() => {
  native = installFakePhone().native;
  native.hasUsageAccess.mockResolvedValue(true);
  native.readUsage.mockResolvedValue({ wifi: WIFI, cellular: { rx: 0, tx: 0 } });
});

it('gives each period’s totals, keeping a true 0 and leaving out what the system would not say', async () => {
  const period = daysAgo(1);
  expect(await systemUsage.readTotals([period])).toStrictEqual([{ wifi: WIFI, cellular: { rx: 0, tx: 0 } }]);
  expect(native.readUsage).toHaveBeenCalledWith(period.from, period.to);
  native.readUsage.mockResolvedValue({ wifi: WIFI, cellular: null });
  expect(await systemUsage.readTotals([period])).toStrictEqual([{ wifi: WIFI }]);
});

it('says nothing of a period that failed or that the system has forgotten', async () => {
  native.readUsage.mockRejectedValueOnce(new Error('Remote exception'));
  const totals = await systemUsage.readTotals([daysAgo(120), daysAgo(2), daysAgo(1)]);
  expect(totals.map(({ wifi }) => wifi)).toEqual([undefined, undefined, WIFI]);
});

it('says nothing without access, or without the native module', async () => {
  native.hasUsageAccess.mockResolvedValue(false);
  expect(await systemUsage.readTotals([daysAgo(1)])).toEqual([{}]);
  removeNativeModule();
  expect(await systemUsage.hasAccess()).toBe(false);
});

it('opens the Usage access page, or the app’s own where there is none', async () => {
  const sendIntent = jest
    .spyOn(Linking, 'sendIntent')
    .mockResolvedValueOnce()
    .mockRejectedValueOnce(new Error());
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await systemUsage.openAccessSettings();
  expect(sendIntent).toHaveBeenCalledWith('android.settings.USAGE_ACCESS_SETTINGS');
  expect(openSettings).not.toHaveBeenCalled();
  await systemUsage.openAccessSettings();
  expect(openSettings).toHaveBeenCalled();
});
