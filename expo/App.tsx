/// <reference types="expo/types/metro-require" />
import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import { AppProvider } from '@/providers/AppProvider';
import type { AppServices } from '@/services/app-services';

const routes = require.context('./app');

export function App({ services }: { services: AppServices }): ReactNode {
  return (
    <AppProvider services={services}>
      <ExpoRoot context={routes} />
    </AppProvider>
  );
}
