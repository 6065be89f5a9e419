import { createFakeBilling, type FakeBilling } from '@dev/billing.fake';

import type { AppServices } from '@/services/app-services';

import { createFakeAppleSignIn, type FakeAppleSignIn } from './apple-sign-in.fake';
import { createFakeDatabaseStorage, type FakeDatabaseStorage } from './database-storage.fake';
import { FakeDateTimePicker } from './date-time-picker.fake';
import { createFakeFileExporter, type FakeFileExporter } from './file-exporter.fake';
import { createFakeFileStorage, type FakeFileStorage } from './file-storage.fake';
import { createFakeHealthReader, type FakeHealthReader } from './health-reader.fake';
import { createFakeKeyValueStorage } from './key-value-storage.fake';
import { createFakeNetworkMonitor, type FakeNetworkMonitor } from './network-monitor.fake';
import { createFakePhotoPicker, type FakePhotoPicker } from './photo-picker.fake';
import { createFakeTokenStorage, type FakeTokenStorage } from './token-storage.fake';
import { createFakeVoiceInput, type FakeVoiceInput } from './voice-input.fake';
import { createFakeWatchBridge, type FakeWatchBridge } from './watch-bridge.fake';

export interface FakeServices extends AppServices {
  databaseStorage: FakeDatabaseStorage;
  fileStorage: FakeFileStorage;
  tokenStorage: FakeTokenStorage;
  networkMonitor: FakeNetworkMonitor;
  billing: FakeBilling;
  appleSignIn: FakeAppleSignIn;
  photoPicker: FakePhotoPicker;
  voiceInput: FakeVoiceInput;
  healthReader: FakeHealthReader;
  fileExporter: FakeFileExporter;
  watchBridge: FakeWatchBridge;
  hasOpenedSystemSettings(): boolean;
}

/** Represents one phone: rendering the app again with the same services is a restart. */
export function createFakeServices(apiUrl: string): FakeServices {
  let hasOpenedSystemSettings = false;

  return {
    apiUrl,
    databaseStorage: createFakeDatabaseStorage(),
    fileStorage: createFakeFileStorage(),
    keyValueStorage: createFakeKeyValueStorage(),
    tokenStorage: createFakeTokenStorage(),
    networkMonitor: createFakeNetworkMonitor(),
    billing: createFakeBilling(),
    appleSignIn: createFakeAppleSignIn(),
    photoPicker: createFakePhotoPicker(),
    voiceInput: createFakeVoiceInput(),
    healthReader: createFakeHealthReader(),
    fileExporter: createFakeFileExporter(),
    watchBridge: createFakeWatchBridge(),
    DateTimePicker: FakeDateTimePicker,
    async openSystemSettings() {
      hasOpenedSystemSettings = true;
    },
    hasOpenedSystemSettings: () => hasOpenedSystemSettings,
  };
}
