// Tests that are about time zones choose their own.
process.env.TZ = 'UTC';

const aliases = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@(assets|dev|test)/(.*)$': '<rootDir>/$1/$2',
};
const shippedAsEsm = ['d3-', 'react-native', '@react-native', 'expo', '@expo', 'standard-navigation'];
const transformIgnorePatterns = [`/node_modules/(?!${shippedAsEsm.join('|')})`, '/node_modules/@react-native/babel-preset/'];
const babelFor = (target) => ({ '\\.m?[jt]sx?$': ['babel-jest', { caller: { name: 'metro', bundler: 'metro', ...target } }] });

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      roots: ['<rootDir>/test'],
      testMatch: ['**/*.test.ts'],
      transform: babelFor({ platform: 'web', isServer: true }),
      moduleNameMapper: aliases,
      transformIgnorePatterns,
    },
    {
      displayName: 'phone',
      preset: 'jest-expo',
      roots: ['<rootDir>/test'],
      testMatch: ['**/*.test.tsx'],
      transform: babelFor({ platform: 'ios' }),
      setupFilesAfterEnv: ['<rootDir>/test/support/nativeModules.ts'],
      moduleNameMapper: aliases,
      transformIgnorePatterns,
    },
  ],
};
