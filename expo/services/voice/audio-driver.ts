import type { Language } from '@miska/core/language';

import type { RecordingResult, TranscriptionResult } from './voice-input';

export interface RecognitionOptions {
  language: Language;
  /** A file from `recordAudio` to recognise in place of the microphone. */
  recordingUri?: string;
  onTranscript?: (transcript: string) => void;
}

/** The native calls behind `VoiceInput`. Each runs until it completes or `stopSignal` aborts. */
export interface AudioDriver {
  /** Resolves to `true` if both the microphone and speech recognition are allowed. */
  requestPermissions(): Promise<boolean>;
  recognizeSpeech(
    options: RecognitionOptions,
    stopSignal: AbortSignal,
  ): Promise<TranscriptionResult>;
  recordAudio(stopSignal: AbortSignal): Promise<RecordingResult>;
  playAudio(uri: string, stopSignal: AbortSignal): Promise<void>;
  canTranscribeRecordings: boolean;
}
