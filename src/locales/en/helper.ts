export const helper = {
  install: 'Install',
  update: 'Update',
  why: {
    helperRequired: 'This reading comes from the helper, which is not answering.',
    helperOutdated: 'The helper is older than this app needs.',
    unavailable: 'The system gives no such reading here.',
    off: 'Nothing is read while it is off. Its history is kept.',
  },
} as const;
