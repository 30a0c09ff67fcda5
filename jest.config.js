const ESM_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@lodev09',
  '@notifee',
  'adhan',
  'lucide-react-native',
  'magvar',
  'standard-navigation',
  'uuid',
];

const shared = {
  roots: ['<rootDir>/test', '<rootDir>/src'],
  transformIgnorePatterns: [`/node_modules/(?!${ESM_PACKAGES.join('|')})`],
};

const screensOn = platform => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/screens/**/*.test.ts?(x)'],
  transform: { '\\.mjs$': 'babel-jest' },
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/unmountAtOnce.ts'],
});

module.exports = {
  maxWorkers: '100%',
  testTimeout: 120_000,
  projects: [
    {
      ...shared,
      displayName: 'unit',
      testMatch: ['<rootDir>/test/unit/**/*.test.ts'],
      setupFiles: ['<rootDir>/test/support/seedProperties.ts'],
    },
    screensOn('ios'),
    screensOn('android'),
  ],
};
