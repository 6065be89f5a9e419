/* eslint-disable @typescript-eslint/no-require-imports --
   Each library looks up its native module on import, and only one platform has that module. */
import { Platform } from 'react-native';

import type * as HealthConnect from './health-connect-reader';
import type * as HealthKit from './health-kit-reader';
import type { HealthReader } from './health-reader';

export function loadDeviceHealthReader(): HealthReader {
  if (Platform.OS === 'ios') {
    const { healthKitReader }: typeof HealthKit = require('./health-kit-reader');
    return healthKitReader;
  }
  const { healthConnectReader }: typeof HealthConnect = require('./health-connect-reader');
  return healthConnectReader;
}
