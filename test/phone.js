require('react-native-gesture-handler/jestSetup');

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// These are native views, and Android's Host asks the system for its palette.
jest.mock('@expo/ui', () => ({ Host: 'Host', Switch: 'Switch' }));
