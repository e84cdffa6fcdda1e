export const bluetooth = {
  title: 'Bluetooth devices',
  settings: 'Bluetooth graph settings',
  unnamed: 'Unnamed device',
  noLevel: 'This device reports no battery level',
  openSettings: 'Open Settings',
  allow: 'Allow Bluetooth',
  help: {
    waiting: 'Looking for connected devices.',
    noDevices: 'Headphones, keyboards and other accessories appear here while they are connected.',
    bluetoothOff: 'Turn Bluetooth on to see your accessories.',
    permissionNeeded:
      'The app needs Bluetooth access to read the battery of connected accessories. It never scans.',
    permissionDenied:
      'Without Bluetooth access the app cannot read the battery of your accessories. You can allow it in the system’s settings.',
  },
  computerSettings: 'On a computer, allow the user who runs the helper to use Bluetooth.',
} as const;
