import { createFakeBilling } from '@dev/billing.fake';
import { createFakeVoiceInput } from '@test/fakes/voice-input.fake';
import { createFakeWatchBridge } from '@test/fakes/watch-bridge.fake';

import type { AppServices } from '@/services/app-services';

import { previewAppleSignIn } from './preview-apple-sign-in';
import { createPreviewDatabaseStorage } from './preview-database-storage';
import { previewFileExporter } from './preview-file-exporter';
import { previewFileStorage } from './preview-file-storage';
import { createPreviewHealthReader } from './preview-health-reader';
import { createPreviewNetworkMonitor } from './preview-network-monitor';
import { previewPhotoPicker } from './preview-photo-picker';
import { previewTokenStorage } from './preview-token-storage';
import { PreviewDateTimePicker } from './PreviewDateTimePicker';

/** Also sets `window.previewServices`, so the console and browser tests reach the fakes' switches. */
export function createPreviewServices(apiUrl: string): AppServices {
  const previewServices: AppServices = {
    apiUrl,
    databaseStorage: createPreviewDatabaseStorage(),
    fileStorage: previewFileStorage,
    keyValueStorage: localStorage,
    tokenStorage: previewTokenStorage,
    networkMonitor: createPreviewNetworkMonitor(),
    billing: createFakeBilling(),
    appleSignIn: previewAppleSignIn,
    photoPicker: previewPhotoPicker,
    voiceInput: createFakeVoiceInput(),
    healthReader: createPreviewHealthReader(),
    fileExporter: previewFileExporter,
    watchBridge: createFakeWatchBridge(),
    DateTimePicker: PreviewDateTimePicker,
    openSystemSettings: async () => window.alert("On a phone, this opens Miska's settings."),
  };
  Object.assign(window, { previewServices });
  return previewServices;
}
