import { createLiveActivityNotifier } from './live-activity-notifier';
import { askToNotify, createOngoingNotifier } from './ongoing-notifier';
import { android } from './testing/fake-expo-notifications';
import { ios } from './testing/fake-expo-widgets';
import { createMemoryNotifier } from './testing/memory-notifier';

jest.mock('expo-widgets', () => require('./testing/fake-expo-widgets'));
jest.mock('expo-notifications', () => require('./testing/fake-expo-notifications'));
jest.mock('expo-linking', () => ({ createURL: (path) => `activitymonitor://${path}` }));

const strip = (cpu) => [
  { label: 'CPU', text: cpu },
  { label: 'RAM', text: '50%' },
];
const inWords = (items) => items.map(({ label, text }) => `${label} ${text}`).join(' · ');

/** Each rig says what is on the screen, and acts as the OS and the owner would. */
const RIGS = {
  'the stand-in': () => {
    const notifier = createMemoryNotifier();
    return {
      create: () => notifier,
      onScreen: () => (notifier.showing ? [inWords(notifier.showing)] : []),
      refuse: () => (notifier.refuses = true),
      swipeAway: () => (notifier.showing = null),
    };
  },
  'the Live Activity': () => ({
    create: createLiveActivityNotifier,
    onScreen: () => ios.activities.map(({ props }) => inWords(props.items)),
    refuse: () => (ios.allowsActivities = false),
    swipeAway: () => (ios.activities = []),
  }),
  'the ongoing notification': () => ({
    create: createOngoingNotifier,
    onScreen: () => [...android.presented.values()].map(({ content }) => content.body),
    refuse: () => (android.granted = false),
    swipeAway: () => android.presented.clear(),
  }),
};

beforeEach(() => {
  Object.assign(ios, { allowsActivities: true, activities: [] });
  Object.assign(android, { granted: true, prompts: 0, channels: new Map(), presented: new Map() });
  jest.useFakeTimers({ now: new Date(2026, 2, 4, 9, 41) });
});

describe.each(Object.keys(RIGS))('%s', (name) => {
  let rig, notifier;
  beforeEach(() => {
    rig = RIGS[name]();
    notifier = rig.create();
  });

  it('shows the items in order, and updates them in place', async () => {
    await notifier.show(strip('10%'));
    expect(rig.onScreen()).toEqual(['CPU 10% · RAM 50%']);
    await notifier.update(strip('20%'));
    expect(rig.onScreen()).toEqual(['CPU 20% · RAM 50%']);
    await notifier.show(strip('30%'));
    expect(rig.onScreen()).toEqual(['CPU 30% · RAM 50%']);
  });

  it('clears, twice without harm, and no update brings it back', async () => {
    await notifier.show(strip('10%'));
    await notifier.clear();
    await notifier.clear();
    await notifier.update(strip('20%'));
    expect(rig.onScreen()).toEqual([]);
  });

  it('stays away once swiped away, until it is shown again', async () => {
    await notifier.show(strip('10%'));
    rig.swipeAway();
    await notifier.update(strip('20%'));
    expect(rig.onScreen()).toEqual([]);
    await notifier.show(strip('30%'));
    expect(rig.onScreen()).toEqual(['CPU 30% · RAM 50%']);
  });

  it('takes over what an earlier launch left', async () => {
    await notifier.show(strip('10%'));
    await rig.create().update(strip('20%'));
    expect(rig.onScreen()).toEqual(['CPU 20% · RAM 50%']);
    await rig.create().clear();
    expect(rig.onScreen()).toEqual([]);
  });

  it('shows nothing when the OS refuses', async () => {
    rig.refuse();
    await notifier.show(strip('10%')).catch(() => {});
    await notifier.update(strip('20%'));
    expect(rig.onScreen()).toEqual([]);
  });
});

it('stamps the Live Activity, lets it go stale, and keeps it under 4 kB', async () => {
  await createLiveActivityNotifier().show(Array(40).fill({ label: '🎧'.repeat(200), text: '100%' }));
  const [{ props, staleDate }] = ios.activities;
  expect(props.asOf).toMatch(/^As of .*4.*9:41/);
  expect(staleDate).toEqual(new Date(2026, 2, 4, 9, 56));
  expect(Buffer.byteLength(JSON.stringify(props))).toBeLessThan(4096);
});

it('dates the notification by its last update, since nothing removes it once the app is killed', async () => {
  const title = () => android.presented.get('status-mirror').content.title;
  const notifier = createOngoingNotifier();
  await notifier.show(strip('10%'));
  expect(title()).toMatch(/^As of .*4.*9:41/);
  jest.setSystemTime(new Date(2026, 2, 7, 8, 15));
  await notifier.update(strip('20%'));
  expect(title()).toMatch(/^As of .*7.*8:15/);
});

it('keeps the notification ongoing and quiet, and prompts only when asked to', async () => {
  await createOngoingNotifier().show(strip('10%'));
  const [{ content }] = android.presented.values();
  expect(content).toMatchObject({ sticky: true, sound: false });
  expect(android.prompts).toBe(0);
  android.channels.clear();
  await askToNotify();
  expect(android.prompts).toBe(1);
});
