import { Platform } from 'react-native';

import { Sampler } from '@/features/sampling/sampler';
import { createPhoneSources } from '@/features/sources/phone-sources';
import { SECOND } from '@/metrics/time';

import { installFakePhone } from './testing/fake-phone';
import { androidValues } from './testing/raw-replies';

/** A steady 2 MB/s. With `cacheMs`, a call repeats the last fresh answer until that is older. */
function installPhone(version, cacheMs = -1) {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  const phone = installFakePhone();
  const { read } = phone.native;
  let freshAt = -Infinity;
  phone.native.read = (parts) => {
    if (parts.includes('network') && Date.now() > freshAt + cacheMs) {
      freshAt = Date.now();
      phone.values.network = androidValues((freshAt - phone.bootedAt) / SECOND).network;
    }
    return read(parts);
  };
}

/** Samples for 10 s, while data usage fetches the counters once out of turn. */
async function watch() {
  const sampler = new Sampler();
  const samples = [];
  sampler.setSources(createPhoneSources());
  sampler.onTick((tick) => samples.push(...tick.samples));
  sampler.start();
  await jest.advanceTimersByTimeAsync(5.3 * SECOND);
  await sampler.fetch('network');
  await jest.advanceTimersByTimeAsync(4.8 * SECOND);
  sampler.stop();
  return (id) => samples.filter(({ metric }) => metric === id).map(({ value }) => Math.round(value));
}

beforeEach(() => jest.useFakeTimers());

it('shows a steady download as steady where the system caches its counters, and slows nothing else', async () => {
  installPhone(35, SECOND);
  const valuesOf = await watch();
  expect(valuesOf('netDown')).toEqual(Array(5).fill(2e6));
  expect(valuesOf('cpu')).toEqual(Array(10).fill(25));
});

it('gives a rate every second where there is no cache', async () => {
  installPhone(32);
  expect((await watch())('netDown')).toEqual(Array(10).fill(2e6));
});
