import Constants from 'expo-constants';

import type { AppServices } from '@/services/app-services';
import { createDeviceServices } from '@/services/create-device-services';

import { createFakeBilling } from './billing.fake';

/** A development build has the phone's real services, and finds the server on Metro's host. */
export function createPhoneServices(apiPort: string): AppServices {
  const metroUrl = new URL(`http://${Constants.expoConfig?.hostUri}`);
  return {
    ...createDeviceServices(`http://${metroUrl.hostname}:${apiPort}`),
    billing: createFakeBilling(),
  };
}
