export const helper = {
  install: 'Install',
  update: 'Update',
  title: 'Helper',
  status: {
    running: 'Running, version {{version}}',
    outdated: 'Version {{version}} is too old',
    stopped: 'Not answering',
    unneeded: 'Not needed on this device',
  },
  about:
    'A browser cannot read a computer’s sensors, so a small program reads them for it. It listens on this computer only and sends nothing anywhere.',
  onPhone: 'This phone reads its own counters. The steps below are for watching a computer in its browser.',
  steps: 'Install or update',
  step: {
    node: '1. Install Node.js 20.19 or later.',
    fetch:
      '2. Get the latest copy of the project. To update, stop the old helper and run this in its folder:',
    start: '3. Start the helper from that folder, or with activity-monitor if you installed the package:',
    done: '4. Leave it running. Readings resume here by themselves.',
  },
  commands: { fetch: 'git pull', start: 'npm start' },
  why: {
    helperRequired: 'This reading comes from the helper, which is not answering.',
    helperOutdated: 'The helper is older than this app needs.',
    unavailable: 'The system gives no such reading here.',
    off: 'Nothing is read while it is off. Its history is kept.',
  },
} as const;
