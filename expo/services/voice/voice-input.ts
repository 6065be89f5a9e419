import type { Language } from '@miska/core/language';

export const MAX_CAPTURE_DURATION_MS = 60_000;

/** `languageUnavailable`: the phone has no recogniser for the language, or needs a connection. */
export type VoiceFailureReason =
  'permissionDenied' | 'languageUnavailable' | 'noSpeech' | 'unknown';

type VoiceFailure = { status: 'failed'; reason: VoiceFailureReason };
export type TranscriptionResult = { status: 'transcribed'; transcript: string } | VoiceFailure;
/** `uri` is a temporary file. `FileStorage` imports or deletes it. */
export type RecordingResult = { status: 'recorded'; uri: string } | VoiceFailure;
/** `cancelled`: stopped before the microphone opened, as when a permission dialog ends the press. */
export type CaptureResult = TranscriptionResult | RecordingResult | { status: 'cancelled' };

export interface CaptureOptions {
  language: Language;
  /** Receives the whole transcript so far. */
  onTranscript: (transcript: string) => void;
  /** Called if live recognition is unavailable and audio is recorded instead. */
  onRecordingFallback: () => void;
}

export interface AudioTask<Result> {
  result: Promise<Result>;
  /** Ends the task and keeps what it has captured. Does nothing once `result` has settled. */
  stop(): void;
}

/** Tasks share one audio session, so starting one stops the previous one first. */
export interface VoiceInput {
  /** Requests the permissions and listens for at most `MAX_CAPTURE_DURATION_MS`. Never rejects. */
  startCapture(options: CaptureOptions): AudioTask<CaptureResult>;
  /** `result` resolves when playback ends, and rejects if the file cannot be played. */
  startPlayback(uri: string): AudioTask<void>;
  /** `false` below Android 13. */
  canTranscribeRecordings: boolean;
  startTranscription(uri: string, language: Language): AudioTask<TranscriptionResult>;
}
