/** Packages published as ES modules or JSX, which Babel must see. */
const UNCOMPILED = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@gluestack',
  '@legendapp',
  '@rnmapbox',
  '@reduxjs',
  'react-redux',
  'immer',
  'standard-navigation',
];

module.exports = {
  projects: ['ios', 'android'].map(platform => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/__tests__/**/*.test.ts?(x)'],
    setupFiles: ['<rootDir>/__tests__/support/nativeModules.ts'],
    transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED.join('|')})`],
  })),
  testTimeout: 60_000,
};
