const path = require('node:path');

process.env.TZ = 'Europe/Kyiv';
// Keeps Node's fetch, which msw intercepts, in place of Expo's native one.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'lucide-react-native',
  '@shopify/flash-list',
  '@kingstinct',
  'rettime',
  'until-async',
  '@open-draft',
  'uuid',
];

const mswDirectory = path.dirname(require.resolve('msw/package.json'));

module.exports = {
  preset: 'jest-expo',
  testMatch: ['<rootDir>/{expo,test/acceptance,test/screens}/**/*.test.{ts,tsx}'],
  setupFilesAfterEnv: ['<rootDir>/test/app/mock-native-libraries.ts'],
  // With an empty transform cache, the first screen test compiles the whole app.
  testTimeout: 300_000,
  // Each screen test file loads the whole app, so a worker's heap grows until it is restarted.
  workerIdleMemoryLimit: '1GB',
  transform: {
    '\\.m?[jt]sx?$': [
      'babel-jest',
      {
        configFile: require.resolve('./expo/babel.config.js'),
        caller: { name: 'metro', bundler: 'metro', platform: 'ios' },
      },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/expo/$1',
    '^@dev/(.*)$': '<rootDir>/dev/$1',
    '^@test/(.*)$': '<rootDir>/test/$1',
    // msw hides this entry from the react-native export condition.
    '^msw/node$': path.join(mswDirectory, 'lib/node/index.js'),
  },
};
