import type { SyncStore } from './sync-store';
import { fakeICloud } from './testing/fake-icloud';
import { memoryCloud } from './testing/memory-store';

function realCloud() {
  const cloud = fakeICloud();
  const connect = (): SyncStore => (cloud.bootDevice(), require('./icloud-store').createICloudStore());
  return Object.assign(cloud, { connect });
}

const record = (key: string, updatedAt: number, body = '"é 1"') => ({ key, updatedAt, body });

describe.each([
  ['the stand-in', memoryCloud],
  ['iCloud', realCloud],
])('SyncStore on %s', (_name, createCloud) => {
  it('gives another device what was pushed, and tells it so', async () => {
    const cloud = createCloud();
    const [a, b] = [cloud.connect(), cloud.connect()];
    const [onA, onB] = [jest.fn(), jest.fn()];
    a.watch(onA);
    b.watch(onB);
    await a.push([record('one', 10), record('two', 20)]);
    expect(await b.pull(0)).toEqual([record('one', 10), record('two', 20)]);
    expect(await b.pull(10)).toEqual([record('two', 20)]);
    expect(onB).toHaveBeenCalled();
    expect(onA).not.toHaveBeenCalled();
  });

  it('keeps the last write of each record', async () => {
    const cloud = createCloud();
    const [a, b] = [cloud.connect(), cloud.connect()];
    await a.push([record('one', 20, '1'), record('two', 20, '1')]);
    await b.push([record('one', 19, '2'), record('two', 21, '2')]);
    expect(await a.pull(0)).toEqual([record('one', 20, '1'), record('two', 21, '2')]);
  });

  it('removes records', async () => {
    const cloud = createCloud();
    const [a, b] = [cloud.connect(), cloud.connect()];
    await a.push([record('one', 1), record('two', 1)]);
    await b.remove(['one', 'never there']);
    expect(await a.pull(0)).toEqual([record('two', 1)]);
  });

  it('is full past 1 MB, and keeps what came before', async () => {
    const store = createCloud().connect();
    const pushing = store.push([record('small', 1), record('large', 1, '0'.repeat(2 ** 20))]);
    await expect(pushing).rejects.toMatchObject({ trouble: 'full' });
    expect(await store.pull(0)).toEqual([record('small', 1)]);
  });

  it('is full past 1,024 records', async () => {
    const store = createCloud().connect();
    await store.push(Array.from({ length: 1024 }, (_, index) => record(`key${index}`, 1)));
    await expect(store.push([record('one more', 1)])).rejects.toMatchObject({ trouble: 'full' });
  });

  it('is unavailable without an account', async () => {
    const cloud = Object.assign(createCloud(), { isSignedIn: false });
    const [a, b] = [cloud.connect(), cloud.connect()];
    await expect(a.push([record('one', 1)])).rejects.toMatchObject({ trouble: 'unavailable' });
    expect(await b.pull(0)).toEqual([]);
  });
});

describe('on iCloud', () => {
  it('stops writing once the server reports its quota', async () => {
    const cloud = fakeICloud();
    const device = cloud.bootDevice();
    const store = require('./icloud-store').createICloudStore();
    device.emit('quota_violation');
    await expect(store.push([record('one', 1)])).rejects.toMatchObject({ trouble: 'full' });
    expect(cloud.server.size).toBe(0);
  });

  it('passes over damaged values and those of another format', async () => {
    const cloud = realCloud();
    cloud.server.set('2/one', '5 {}').set('1/two', '{}').set('1/three', '').set('1/four', '-1 {}');
    expect(await cloud.connect().pull(0)).toEqual([]);
  });
});
