import type { AudioDriver } from '@/services/voice/audio-driver';
import { createVoiceInput } from '@/services/voice/create-voice-input';
import type { VoiceFailureReason, VoiceInput } from '@/services/voice/voice-input';
import { waitForAbort } from '@/services/voice/wait-for-abort';

export interface FakeVoiceInput extends VoiceInput {
  setTranscript(transcript: string): void;
  /** Fails recognition. `languageUnavailable` and `unknown` make a capture record audio instead. */
  setFailureReason(reason: VoiceFailureReason | null): void;
  /** A playback lasts until it is stopped. */
  getPlayingUri(): string | null;
}

/** The app's own `VoiceInput` on a fake driver. */
export function createFakeVoiceInput(): FakeVoiceInput {
  let transcript = 'two boiled eggs and toast';
  let failureReason: VoiceFailureReason | null = null;
  let playingUri: string | null = null;
  let recordingCount = 0;

  const driver: AudioDriver = {
    requestPermissions: async () => failureReason !== 'permissionDenied',
    async recognizeSpeech({ recordingUri, onTranscript }, stopSignal) {
      if (failureReason) {
        return { status: 'failed', reason: failureReason };
      }
      onTranscript?.(transcript);
      if (!recordingUri) {
        await waitForAbort(stopSignal);
      }
      return { status: 'transcribed', transcript };
    },
    async recordAudio(stopSignal) {
      await waitForAbort(stopSignal);
      recordingCount += 1;
      return { status: 'recorded', uri: `file:///cache/recording-${recordingCount}.m4a` };
    },
    async playAudio(uri, stopSignal) {
      playingUri = uri;
      await waitForAbort(stopSignal);
      playingUri = null;
    },
    canTranscribeRecordings: true,
  };

  return {
    ...createVoiceInput(driver),
    setTranscript(value) {
      transcript = value;
    },
    setFailureReason(value) {
      failureReason = value;
    },
    getPlayingUri: () => playingUri,
  };
}
