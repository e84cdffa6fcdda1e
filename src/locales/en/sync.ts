export const sync = {
  label: 'iCloud sync',
  off: 'Share settings and hourly history between your devices',
  working: 'Syncing…',
  synced: 'Last synced {{time}}',
  noICloud: 'iCloud is only on iPhone and iPad. Everything stays on this device.',
  deviceName: '{{model}} {{tag}}',
  troubles: {
    unavailable:
      'iCloud is unavailable, so your data stays on this device. Check that you are signed in and iCloud Drive is on. Sync tries again at the next launch.',
    full: 'This app’s room in iCloud is full, so newer data stays on this device. Sync tries again at the next launch.',
  },
} as const;
