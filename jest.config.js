/** Packages, or name prefixes, that publish JSX, Flow or ES modules only. */
const TRANSFORMED_PACKAGES = [
  '.*react-native',
  '@gorhom',
  '@react-navigation',
  '@reduxjs',
  '@shopify',
  'eventsource-parser',
  'immer',
  'marked',
  'react-redux',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  testMatch: ['**/*.test.js'],
  modulePathIgnorePatterns: [
    '<rootDir>/(\\.dev|out|server/target|ios/Pods|vendor)/',
  ],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['./jest.setup.js'],
  moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
  ],
  // The first test of a file also transforms lazily imported modules.
  testTimeout: 90_000,
};
