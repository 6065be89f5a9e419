import { AudioModule, RecordingPresets, setAudioModeAsync } from 'expo-audio';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import { deleteIfExists } from '../storage/delete-if-exists';
import { RECORDING_FORMAT } from './recording-format';
import type { RecordingResult } from './voice-input';
import { waitForAbort } from './wait-for-abort';

/** A shorter recording holds no word, and Android can fail to finalise its file. */
const MIN_DURATION_MS = 500;

const AAC_PRESET = RecordingPresets.HIGH_QUALITY;
/** The native recorder reads its platform's options from the top level. */
const RECORDER_OPTIONS = {
  ...(Platform.OS === 'ios' ? AAC_PRESET.ios : AAC_PRESET.android),
  extension: AAC_PRESET.extension,
  sampleRate: RECORDING_FORMAT.sampleRateHz,
  numberOfChannels: RECORDING_FORMAT.channelCount,
  bitRate: 32_000,
  isMeteringEnabled: false,
};

export async function recordAudio(stopSignal: AbortSignal): Promise<RecordingResult> {
  await setAudioModeAsync({
    allowsRecording: true,
    playsInSilentMode: true,
    interruptionMode: 'doNotMix',
  });
  const recorder = new AudioModule.AudioRecorder(RECORDER_OPTIONS);
  try {
    await recorder.prepareToRecordAsync();
    recorder.record();
    await waitForAbort(stopSignal);
    // `stop` resets the duration.
    const { durationMillis } = recorder.getStatus();
    await recorder.stop();

    if (!recorder.uri) {
      return { status: 'failed', reason: 'unknown' };
    }
    if (durationMillis < MIN_DURATION_MS) {
      deleteIfExists(new File(recorder.uri));
      return { status: 'failed', reason: 'noSpeech' };
    }
    return { status: 'recorded', uri: recorder.uri };
  } finally {
    recorder.release();
  }
}
