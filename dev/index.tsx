import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { type ReactNode, use } from 'react';
import { Platform } from 'react-native';

import { App } from '@/App';
import type { AppServices } from '@/services/app-services';

/** The imports are dynamic because neither set of services loads on the other's platform. */
async function loadServices(apiPort: string): Promise<AppServices> {
  if (Platform.OS === 'web') {
    const { createPreviewServices } = await import('./preview/create-preview-services');
    return createPreviewServices(`http://${location.hostname}:${apiPort}`);
  }
  const { createPhoneServices } = await import('./create-phone-services');
  return createPhoneServices(apiPort);
}

const servicesPromise = loadServices(process.env.EXPO_PUBLIC_API_PORT ?? '3000');

function DevApp(): ReactNode {
  return <App services={use(servicesPromise)} />;
}

registerRootComponent(DevApp);
