const { AndroidConfig, withAndroidManifest, withEntitlementsPlist } = require('expo/config-plugins');

const system = (...names) => names.map((name) => `android.permission.${name}`);

const LOCATION = system('ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION');

/** What the template and our libraries ask for on behalf of features that this app never uses. */
const UNUSED = [
  ...system('SYSTEM_ALERT_WINDOW', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'),
  // Bluetooth scanning.
  ...system('BLUETOOTH_SCAN', 'BLUETOOTH_ADMIN'),
  ...LOCATION,
  // Push messages and launcher badges.
  ...system('READ_APP_BADGE'),
  'com.google.android.c2dm.permission.RECEIVE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
  // Install attribution.
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];

/** Takes back what other plugins add. Changes apply in reverse order, so it comes first in app.json. */
module.exports = function withLeastPermissions(config) {
  config = AndroidConfig.Permissions.withBlockedPermissions(config, UNUSED);

  config = withAndroidManifest(config, (mod) => {
    // The Bluetooth library's own dependency asks for location under this other tag.
    mod.modResults.manifest['uses-permission-sdk-23'] = LOCATION.map((name) => ({
      $: { 'android:name': name, 'tools:node': 'remove' },
    }));
    return mod;
  });

  return withEntitlementsPlist(config, (mod) => {
    // expo-notifications and expo-widgets both add push, whatever their options say.
    delete mod.modResults['aps-environment'];
    return mod;
  });
};
