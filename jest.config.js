// Jest renders the screens as a phone would. Tests that run on plain Node use Vitest.
const SHIPPED_AS_SOURCE = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@reduxjs',
  '@sentry',
  '@shopify',
  '@?firebase',
  'immer',
  'react-redux',
  'standard-navigation',
];

const onPhone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/screens/**/*.test.{js,jsx}'],
  modulePathIgnorePatterns: ['<rootDir>/.local'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFilesAfterEnv: ['<rootDir>/test/screens/support/phone.js'],
  transform: { '\\.mjs$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
  transformIgnorePatterns: [`/node_modules/(?!(${SHIPPED_AS_SOURCE.join('|')}))`],
});

export default { testTimeout: 120_000, projects: [onPhone('ios'), onPhone('android')] };
