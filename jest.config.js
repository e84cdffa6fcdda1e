const alias = { '^@/(.*)$': '<rootDir>/src/$1' };
const untranspiled =
  '(jest-)?react-native|@react-native|expo|@expo|standard-navigation|lucide-react-native|d3-|internmap';
const shared = {
  transformIgnorePatterns: [
    `/node_modules/(?!(${untranspiled}))`,
    '/node_modules/@react-native/babel-preset/',
  ],
  modulePathIgnorePatterns: ['<rootDir>/dist', '<rootDir>/bench'],
};

const phone = (platform, testMatch, otherPlatform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  resolver: 'react-native-worklets/jest/resolver.js',
  testMatch,
  testPathIgnorePatterns: ['<rootDir>/src/metrics/', `\\.${otherPlatform}\\.test\\.`],
  setupFilesAfterEnv: ['<rootDir>/test/seed.js', '<rootDir>/test/phone.js'],
  moduleNameMapper: {
    ...alias,
    '^(d3-(?:array|time))$': '<rootDir>/node_modules/$1/dist/$1.js',
    '^lucide-react-native/icons/(.*)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...shared,
      displayName: 'node',
      testMatch: ['<rootDir>/{helper,checks,src/metrics}/**/*.test.ts'],
      transform: { '\\.[jt]sx?$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
      setupFilesAfterEnv: ['<rootDir>/test/seed.js'],
      moduleNameMapper: alias,
    },
    // Logic runs once, as iOS. Screens run as both phones.
    phone('ios', ['<rootDir>/src/**/*.test.{ts,tsx}'], 'android'),
    phone('android', ['<rootDir>/src/**/*.{test.tsx,android.test.ts}'], 'ios'),
  ],
};
