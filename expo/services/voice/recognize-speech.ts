import type { Language } from '@miska/core/language';
import {
  type ExpoSpeechRecognitionErrorCode,
  ExpoSpeechRecognitionModule as recognizer,
  type ExpoSpeechRecognitionOptions,
} from 'expo-speech-recognition';

import type { RecognitionOptions } from './audio-driver';
import { RECORDING_FORMAT } from './recording-format';
import { assembleTranscript, type TranscriptSegment } from './transcript';
import type { TranscriptionResult, VoiceFailureReason } from './voice-input';
import { waitForAbort } from './wait-for-abort';

const FINAL_RESULT_TIMEOUT_MS = 4000;
const LOCALES: Record<Language, string> = { en: 'en-US', uk: 'uk-UA' };

const FAILURE_REASONS: Partial<Record<ExpoSpeechRecognitionErrorCode, VoiceFailureReason>> = {
  'not-allowed': 'permissionDenied',
  'language-not-supported': 'languageUnavailable',
  'service-not-allowed': 'languageUnavailable',
  network: 'languageUnavailable',
  'no-speech': 'noSpeech',
  'speech-timeout': 'noSpeech',
};

function toNativeOptions({
  language,
  recordingUri,
}: RecognitionOptions): ExpoSpeechRecognitionOptions {
  const options = { lang: LOCALES[language], continuous: true, interimResults: true };
  if (!recordingUri) {
    return options;
  }
  const { sampleRateHz, channelCount } = RECORDING_FORMAT;
  return {
    ...options,
    audioSource: { uri: recordingUri, sampleRate: sampleRateHz, audioChannels: channelCount },
  };
}

export async function recognizeSpeech(
  options: RecognitionOptions,
  stopSignal: AbortSignal,
): Promise<TranscriptionResult> {
  const segments: TranscriptSegment[] = [];
  let failureReason: VoiceFailureReason | undefined;

  const subscriptions = [
    recognizer.addListener('result', ({ results, isFinal }) => {
      segments.push({ text: results[0]?.transcript ?? '', isFinal });
      options.onTranscript?.(assembleTranscript(segments));
    }),
    recognizer.addListener('error', ({ error }) => {
      // A recogniser that is stopped before it hears a word reports a generic error.
      failureReason ??= FAILURE_REASONS[error] ?? (stopSignal.aborted ? 'noSpeech' : 'unknown');
    }),
  ];

  function waitForEvent(name: 'start' | 'error' | 'end'): Promise<typeof name> {
    return new Promise((resolve) => {
      subscriptions.push(recognizer.addListener(name, () => resolve(name)));
    });
  }
  const startEvent = waitForEvent('start');
  const errorEvent = waitForEvent('error');
  const endEvent = waitForEvent('end');

  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  try {
    recognizer.start(toNativeOptions(options));
    await Promise.race([endEvent, errorEvent, waitForAbort(stopSignal)]);
    // `end` does not follow every error or `stop` call, but it always follows `abort`.
    timeoutId = setTimeout(() => recognizer.abort(), FINAL_RESULT_TIMEOUT_MS);
    // On iOS, a `stop` call before the `start` event leaves the microphone open.
    if ((await Promise.race([endEvent, errorEvent, startEvent])) === 'start') {
      recognizer.stop();
    }
    await endEvent;
  } finally {
    clearTimeout(timeoutId);
    subscriptions.forEach((subscription) => subscription.remove());
  }

  const transcript = assembleTranscript(segments);
  if (transcript === '') {
    return { status: 'failed', reason: failureReason ?? 'noSpeech' };
  }
  return { status: 'transcribed', transcript };
}
