export const common = {
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  failed: 'That did not work, and nothing was changed. Try again.',
  pro: 'Pro',
  needsPro: '{{name}}, needs Pro',
  unknown: 'Unknown',
  estimate: 'Estimate',
  noValue: '—',
  reorder: { label: 'Reorder {{name}}', position: '{{place}} of {{total}}' },
  tabs: { index: 'Dashboard', 'status-bar': 'Status bar', widgets: 'Widgets', settings: 'Settings' },
  notFound: { title: 'Not found', body: 'There is no such screen.', action: 'Go to the dashboard' },
} as const;
