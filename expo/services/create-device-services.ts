import { Linking, Platform } from 'react-native';

import type { AppServices } from './app-services';
import { deviceAppleSignIn } from './apple-sign-in/device-apple-sign-in';
import { unavailableBilling } from './billing/unavailable-billing';
import { DeviceDateTimePicker } from './date-time-picker/DeviceDateTimePicker';
import { deviceFileExporter } from './export/device-file-exporter';
import { loadDeviceHealthReader } from './health/device-health-reader';
import { createDeviceNetworkMonitor } from './network/device-network-monitor';
import { devicePhotoPicker } from './photos/device-photo-picker';
import { createDeviceDatabaseStorage } from './storage/device-database-storage';
import { deviceFileStorage } from './storage/device-file-storage';
import { deviceKeyValueStorage } from './storage/device-key-value-storage';
import { deviceTokenStorage } from './storage/device-token-storage';
import { createVoiceInput } from './voice/create-voice-input';
import { deviceAudioDriver } from './voice/device-audio-driver';
import { createDeviceWatchBridge } from './watch/device-watch-bridge';

export function createDeviceServices(apiUrl: string): AppServices {
  return {
    apiUrl,
    databaseStorage: createDeviceDatabaseStorage(),
    fileStorage: deviceFileStorage,
    keyValueStorage: deviceKeyValueStorage,
    tokenStorage: deviceTokenStorage,
    networkMonitor: createDeviceNetworkMonitor(),
    billing: unavailableBilling,
    appleSignIn: Platform.OS === 'ios' ? deviceAppleSignIn : null,
    photoPicker: devicePhotoPicker,
    voiceInput: createVoiceInput(deviceAudioDriver),
    healthReader: loadDeviceHealthReader(),
    fileExporter: deviceFileExporter,
    watchBridge: createDeviceWatchBridge(),
    DateTimePicker: DeviceDateTimePicker,
    openSystemSettings: () => Linking.openSettings(),
  };
}
