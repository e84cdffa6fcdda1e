export const storage = {
  elsewhere: {
    title: 'Open in another tab',
    body: 'One tab records at a time, so that nothing is counted twice. This one carries on when the other closes.',
    takeOver: 'Use it here',
  },
  dismiss: 'Dismiss',
  damaged: {
    title: 'Saved history was damaged',
    body: 'It was set aside as it is. History and data usage start again from now.',
  },
  newer: {
    title: 'Saved history is from a newer version',
    body: 'It was set aside as it is. History and data usage start again from now.',
  },
  saveFailed: {
    title: 'History is not being saved',
    body: 'Storage may be full. Free some space and saving resumes. Live readings carry on.',
  },
  cannotOpen: {
    title: 'History could not be opened',
    body: 'Live readings carry on, but are not saved. Check that storage is not full or blocked, close any other copy of the app, and open it again.',
  },
  settingSetAside: {
    title: 'A setting could not be read',
    body: 'It was damaged or from a newer version. It was set aside, and its default is in use.',
  },
  settingNotSaved: {
    title: 'A setting was not saved',
    body: 'It holds until the app closes. Free some storage, then choose it again.',
  },
} as const;
