import { Platform } from 'react-native';

import { createBatterySource } from './battery-source';
import { installFakePhone, removeNativeModule } from './testing/fake-phone';

const read = () => createBatterySource().read(['battery']);

it('gives a whole level, the state, and cycles on Android alone', async () => {
  installFakePhone();
  expect((await read()).battery).toEqual({
    level: 80,
    state: 'charging',
    lowPower: false,
    cycles: Platform.OS === 'android' ? 212 : undefined,
  });
});

it.each([
  [0, undefined],
  [1, 'discharging'],
  [3, 'full'],
  [4, 'notCharging'],
])('names state %d', async (batteryState, state) => {
  installFakePhone().power.batteryState = batteryState;
  expect((await read()).battery.state).toBe(state);
});

it.each([{ cycles: 0 }, { cycles: null }, {}])('takes %j for unknown cycles', async (battery) => {
  installFakePhone().values.battery = battery;
  expect((await read()).battery.cycles).toBeUndefined();
});

it('keeps the level without our native module', async () => {
  installFakePhone();
  removeNativeModule();
  expect((await read()).battery.level).toBe(80);
});

it('is unavailable in a simulator, and not -100 %', async () => {
  installFakePhone().power.batteryLevel = -1;
  const { battery, missing } = await read();
  expect([battery, missing.battery.reason]).toEqual([undefined, 'unavailable']);
});
