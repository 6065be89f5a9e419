import type { AppleSignIn } from './apple-sign-in/apple-sign-in';
import type { Billing } from './billing/billing';
import type { DateTimePickerComponent } from './date-time-picker/date-time-picker';
import type { FileExporter } from './export/file-exporter';
import type { HealthReader } from './health/health-reader';
import type { NetworkMonitor } from './network/network-monitor';
import type { PhotoPicker } from './photos/photo-picker';
import type { DatabaseStorage } from './storage/database-storage';
import type { FileStorage } from './storage/file-storage';
import type { KeyValueStorage } from './storage/key-value-storage';
import type { TokenStorage } from './storage/token-storage';
import type { VoiceInput } from './voice/voice-input';
import type { WatchBridge } from './watch/watch-bridge';

/** Everything that an entry point hands to the app. */
export interface AppServices {
  apiUrl: string;
  databaseStorage: DatabaseStorage;
  fileStorage: FileStorage;
  keyValueStorage: KeyValueStorage;
  tokenStorage: TokenStorage;
  networkMonitor: NetworkMonitor;
  billing: Billing;
  /** `null` on Android. */
  appleSignIn: AppleSignIn | null;
  photoPicker: PhotoPicker;
  voiceInput: VoiceInput;
  healthReader: HealthReader;
  fileExporter: FileExporter;
  watchBridge: WatchBridge;
  DateTimePicker: DateTimePickerComponent;
  openSystemSettings(): Promise<void>;
}
