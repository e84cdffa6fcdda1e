import AsyncStorage from '@react-native-async-storage/async-storage';
import { PermissionsAndroid, Platform } from 'react-native';

import { installFakePhone, removeNativeModule } from '@/features/sources/phone/testing/fake-phone';
import { MINUTE, SECOND } from '@/metrics/time';

import { requestBluetoothAccess } from './access';
import { createBluetoothSource } from './bluetooth-source';
import { radio, resetRadio } from './testing/fake-ble';

jest.mock('react-native-ble-plx', () => require('./testing/fake-ble'));

const ios = Platform.OS === 'ios';
const onAndroid = ios ? it.skip : it;
const KEYBOARD = { id: 'K', name: 'Keyboard' };

let phone, source, prompt, answer, granted;

async function read() {
  const snapshot = source.read(['btBattery']);
  await jest.advanceTimersByTimeAsync(2 * SECOND);
  const { samples, missing } = await snapshot;
  return missing?.btBattery.reason ?? samples.map(({ label, value }) => [label, value]);
}

function connect(devices, levels) {
  granted = true;
  phone.bluetooth = ios
    ? { authorization: 3, state: 5, devices }
    : { enabled: true, devices, audioDevices: [] };
  radio.levels = levels;
}

beforeEach(async () => {
  jest.useFakeTimers();
  jest.restoreAllMocks();
  await AsyncStorage.removeItem('bluetooth-asked');
  resetRadio();
  phone = installFakePhone();
  source = createBluetoothSource();
  granted = false;
  if (ios) {
    prompt = phone.native.requestBluetooth.mockImplementation(async () => {
      phone.bluetooth = answer ? { authorization: 3, state: 5, devices: [] } : { authorization: 2 };
    });
  } else {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
    jest.spyOn(PermissionsAndroid, 'check').mockImplementation(async () => granted);
    prompt = jest.spyOn(PermissionsAndroid, 'request').mockImplementation(async () => (granted = answer));
  }
});

describe('permission', () => {
  it('raises no prompt until the screen asks', async () => {
    expect(await read()).toBe('permissionNeeded');
    expect(prompt).not.toHaveBeenCalled();
    expect(radio.managers).toBe(0);
  });

  it.each([
    [false, 'permissionDenied'],
    [true, 'noDevices'],
  ])('keeps the answer %s for later launches', async (allowed, expected) => {
    answer = allowed;
    await requestBluetoothAccess();
    expect(await read()).toBe(expected);
    source = createBluetoothSource();
    expect(await read()).toBe(expected);
    expect(prompt).toHaveBeenCalledTimes(1);
  });

  onAndroid('needs no prompt before Android 12, but still waits to be asked', async () => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(29);
    expect(await read()).toBe('permissionNeeded');
    await requestBluetoothAccess();
    expect(await read()).toBe('noDevices');
    expect(prompt).not.toHaveBeenCalled();
  });

  it('survives a build without the native module', async () => {
    answer = true;
    removeNativeModule();
    await requestBluetoothAccess();
    expect(await read()).toBe('unavailable');
  });
});

it('tells Bluetooth that is off from Bluetooth that is not there', async () => {
  granted = true;
  phone.bluetooth = ios ? { authorization: 3, state: 4 } : { enabled: false };
  expect(await read()).toBe('bluetoothOff');
  phone.bluetooth = ios ? { authorization: 3, state: 2 } : {};
  expect(await read()).toBe('unavailable');
  expect(radio.managers).toBe(0);
});

it('lists each device with its level, null without the battery service, and lets go of them', async () => {
  connect([KEYBOARD, { id: 'P', name: 'Pen' }, { id: 'T', name: null }], { K: 63, P: null, T: 0 });
  expect(await read()).toEqual([
    ['Keyboard', 63],
    ['Pen', null],
    [undefined, 0],
  ]);
  expect(radio.open.size).toBe(0);
});

it('asks an accessory every few minutes, and one with no battery service once', async () => {
  connect([KEYBOARD, { id: 'P', name: 'Pen' }], { K: 63, P: null });
  for (let tick = 0; tick < 60; tick++) await read();
  expect(radio.connections).toEqual(['K', 'P']);

  radio.levels.K = 62;
  await jest.advanceTimersByTimeAsync(MINUTE);
  expect(await read()).toContainEqual(['Keyboard', 62]);
  expect(radio.connections).toEqual(['K', 'P', 'K']);
});

it('notices a device that goes, and reads it afresh when it is back', async () => {
  connect([KEYBOARD], { K: 20 });
  await read();
  connect([], {});
  expect(await read()).toBe('noDevices');
  connect([KEYBOARD], { K: 100 });
  expect(await read()).toEqual([['Keyboard', 100]]);
});

it('does not wait for a silent device, lets go of it and tries again', async () => {
  connect([KEYBOARD, { id: 'M', name: 'Mouse' }], { K: 'silent', M: 40 });
  expect(await read()).toEqual([
    ['Keyboard', null],
    ['Mouse', 40],
  ]);
  await jest.advanceTimersByTimeAsync(MINUTE);
  expect(radio.open.size).toBe(0);
  radio.levels.K = 63;
  expect(await read()).toContainEqual(['Keyboard', 63]);
});

it('does not pass off a level from before a long absence as new', async () => {
  connect([KEYBOARD], { K: 63 });
  await read();
  await jest.advanceTimersByTimeAsync(60 * MINUTE);
  radio.levels.K = 'silent';
  expect(await read()).toEqual([['Keyboard', null]]);
});

onAndroid('lists audio devices once, and connects only to those on Low Energy', async () => {
  const [buds, speaker] = [
    { id: 'B', name: 'Buds' },
    { id: 'S', name: 'Speaker' },
  ];
  connect([buds], { B: 80 });
  phone.bluetooth.audioDevices = [buds, speaker, buds];
  expect(await read()).toEqual([
    ['Buds', 80],
    ['Speaker', null],
  ]);
  expect(radio.connections).toEqual(['B']);
});
