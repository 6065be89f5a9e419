export const EXPO_CLI_PATH = require.resolve('expo/bin/cli');

/** Keeps Expo's CLI from calling any host, prompting, or rewriting tsconfig.json. */
export const OFFLINE_EXPO_ENV = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
};
