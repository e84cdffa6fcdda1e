import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';

import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';

import { ROOT, runTool, SLOW, temporaryFolder } from './support/expo';

const APP_GROUP = 'group.com.example.activitymonitor';
const WIDGETS = { SmallWidget: 'systemSmall', MediumWidget: 'systemMedium', LargeWidget: 'systemLarge' };

const project = temporaryFolder();
const text = (path) => readFileSync(join(project, path), 'utf8');
const propertyList = (path) => plist.parse(text(`ios/${path}`));
const { readAndroidManifestAsync } = AndroidConfig.Manifest;

/** Every native package of a platform, by name: Expo's modules and React Native's. */
async function autolink(platform, reactNativeName) {
  const ask = async (...args) =>
    JSON.parse(await runTool('expo-modules-autolinking', [...args, '--json'], project));
  const [{ modules }, { dependencies }] = await Promise.all([
    ask('resolve', '-p', platform),
    ask('react-native-config', '-p', reactNativeName),
  ]);
  return { ...dependencies, ...Object.fromEntries(modules.map((module) => [module.packageName, module])) };
}

const linked = {};

beforeAll(async () => {
  for (const name of ['app.json', 'package.json', 'assets', 'plugins', 'modules']) {
    cpSync(join(ROOT, name), join(project, name), { recursive: true });
  }
  symlinkSync(join(ROOT, 'node_modules'), join(project, 'node_modules'), 'junction');
  [linked.ios, linked.android] = await Promise.all([
    autolink('apple', 'ios'),
    autolink('android', 'android'),
  ]);
  await runTool('expo', ['prebuild', '--no-install'], project);
}, SLOW);

const SHARED_PACKAGES = [
  'expo-background-task',
  'expo-battery',
  'expo-dev-client',
  'expo-iap',
  'expo-notifications',
  'expo-sqlite',
  'expo-task-manager',
  'react-native-ble-plx',
];

describe('iOS', () => {
  const info = () => propertyList('ActivityMonitor/Info.plist');
  const xcodeProject = () => text('ios/ActivityMonitor.xcodeproj/project.pbxproj');

  it('links our module, billing, iCloud and widgets', () => {
    expect(Object.keys(linked.ios)).toEqual(
      expect.arrayContaining([...SHARED_PACKAGES, 'expo-widgets', 'react-native-cloud-storage']),
    );
    expect(linked.ios['device-counters']).toMatchObject({
      pods: [{ podName: 'DeviceCounters' }],
      modules: [{ class: 'DeviceCountersModule' }],
    });
  });

  // In-app purchase takes no entitlement on iOS.
  it('is entitled to the app group and iCloud key-value storage, and not to push or iCloud documents', () => {
    expect(propertyList('ActivityMonitor/ActivityMonitor.entitlements')).toEqual({
      'com.apple.security.application-groups': [APP_GROUP],
      'com.apple.developer.ubiquity-kvstore-identifier': '$(TeamIdentifierPrefix)$(CFBundleIdentifier)',
    });
    expect(Object.keys(info()).filter((key) => /Ubiquitous|FileSharing|DocumentsInPlace/.test(key))).toEqual(
      [],
    );
  });

  it('asks only for Bluetooth, and in debug builds for the local network', () => {
    expect(Object.keys(info()).filter((key) => key.endsWith('UsageDescription'))).toEqual([
      'NSBluetoothAlwaysUsageDescription',
      'NSLocalNetworkUsageDescription',
    ]);
    expect(xcodeProject()).toContain('Strip Local Network Keys for Release');
  });

  it('runs in the background only to refresh', () => {
    expect(info().UIBackgroundModes.sort()).toEqual(['fetch', 'processing']);
    expect(info().BGTaskSchedulerPermittedIdentifiers).toEqual([
      'com.expo.modules.backgroundtask.processing',
    ]);
  });

  it('allows cleartext to loopback only in a release', () => {
    const { NSAllowsArbitraryLoads, NSExceptionDomains } = info().NSAppTransportSecurity;
    expect([NSAllowsArbitraryLoads, Object.keys(NSExceptionDomains)]).toEqual([
      false,
      ['127.0.0.1', 'localhost'],
    ]);
    expect(xcodeProject()).toContain('NSAllowsLocalNetworking false');
  });

  it('declares no tracking, no collected data and a reason for each listed API', () => {
    const manifest = propertyList('ActivityMonitor/PrivacyInfo.xcprivacy');
    expect(manifest).toMatchObject({ NSPrivacyTracking: false, NSPrivacyCollectedDataTypes: [] });
    expect(
      manifest.NSPrivacyAccessedAPITypes.flatMap((api) => api.NSPrivacyAccessedAPITypeReasons).sort(),
    ).toEqual(['1C8F.1', '35F9.1', '85F4.1', 'C617.1', 'CA92.1']);
  });

  it('builds a widget target in the app group, with each size and the Live Activity', () => {
    expect(xcodeProject()).toMatch(/PRODUCT_BUNDLE_IDENTIFIER = "?com\.example\.activitymonitor\.widgets/);
    expect(propertyList('ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements')).toEqual({
      'com.apple.security.application-groups': [APP_GROUP],
    });
    expect(info()).toMatchObject({
      NSSupportsLiveActivities: true,
      ExpoWidgetsAppGroupIdentifier: APP_GROUP,
    });
    expect(text('ios/ExpoWidgetsTarget/index.swift')).toContain('WidgetLiveActivity()');
    for (const [name, family] of Object.entries(WIDGETS)) {
      expect(text(`ios/ExpoWidgetsTarget/${name}.swift`)).toContain(`.supportedFamilies([.${family}])`);
    }
  });

  it('runs on iPad', () => {
    expect(xcodeProject()).toContain('TARGETED_DEVICE_FAMILY = "1,2"');
  });
});

describe('Android', () => {
  const manifestAt = async (folder) => {
    const path = join(folder, 'src/main/AndroidManifest.xml');
    return existsSync(path) ? (await readAndroidManifestAsync(path)).manifest : {};
  };
  const appManifest = () => manifestAt(join(project, 'android/app'));
  const nameOf = (element) => element.$['android:name'];

  it('links our module, billing and widgets', () => {
    expect(Object.keys(linked.android)).toEqual(
      expect.arrayContaining([...SHARED_PACKAGES, 'react-native-android-widget']),
    );
    expect(linked.android['device-counters'].projects[0].modules).toMatchObject([
      { classifier: 'expo.modules.devicecounters.DeviceCountersModule' },
    ]);
  });

  it('holds only the permissions in use, once every linked package’s manifest is merged in', async () => {
    const folders = Object.values(linked.android).flatMap(
      ({ projects, platforms }) => projects?.map(({ sourceDir }) => sourceDir) ?? platforms.android.sourceDir,
    );
    const manifests = await Promise.all([appManifest(), ...folders.map(manifestAt)]);
    const asked = manifests.flatMap((manifest) => manifest?.['uses-permission'] ?? []);
    const removed = asked.filter(({ $ }) => $['tools:node'] === 'remove').map(nameOf);
    const held = new Set(asked.map(nameOf).filter((name) => !removed.includes(name)));

    expect([...held].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'BLUETOOTH',
      'BLUETOOTH_CONNECT',
      'INTERNET',
      'PACKAGE_USAGE_STATS',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
      'com.android.vending.BILLING',
    ]);
    expect(manifests[0]['uses-permission-sdk-23'].map(({ $ }) => $['tools:node'])).toEqual([
      'remove',
      'remove',
    ]);
  });

  it('is never backed up, and allows cleartext to loopback only in a release', async () => {
    expect((await appManifest()).application[0].$).toMatchObject({
      'android:allowBackup': 'false',
      'android:networkSecurityConfig': '@xml/network_security',
    });
    const policy = text('android/app/src/main/res/xml/network_security.xml');
    expect(policy).toContain('<base-config cleartextTrafficPermitted="false" />');
    expect(policy.match(/[^>]+(?=<\/domain>)/g)).toEqual(['127.0.0.1', 'localhost']);
  });

  it('has a receiver for each widget', async () => {
    const receivers = (await appManifest()).application[0].receiver;
    expect(receivers.map(nameOf)).toEqual(Object.keys(WIDGETS).map((name) => `.widget.${name}`));
  });

  it('needs Android 8', () => {
    expect(text('android/gradle.properties')).toContain('android.minSdkVersion=26');
  });
});
