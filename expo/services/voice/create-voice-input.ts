import type { AudioDriver } from './audio-driver';
import {
  type AudioTask,
  type CaptureOptions,
  type CaptureResult,
  MAX_CAPTURE_DURATION_MS,
  type VoiceFailureReason,
  type VoiceInput,
} from './voice-input';

const FALLBACK_REASONS: VoiceFailureReason[] = ['languageUnavailable', 'unknown'];

export function createVoiceInput(driver: AudioDriver): VoiceInput {
  let latestTask: AudioTask<unknown> | null = null;
  let shouldSkipRecognition = false;

  function startTask<Result>(run: (stopSignal: AbortSignal) => Promise<Result>): AudioTask<Result> {
    latestTask?.stop();
    const controller = new AbortController();
    const task = {
      result: Promise.allSettled([latestTask?.result]).then(() => run(controller.signal)),
      stop: () => controller.abort(),
    };
    latestTask = task;
    return task;
  }

  async function recognizeOrRecord(
    options: CaptureOptions,
    stopSignal: AbortSignal,
  ): Promise<CaptureResult> {
    if (!shouldSkipRecognition) {
      const result = await driver.recognizeSpeech(options, stopSignal);
      if (result.status === 'transcribed' || !FALLBACK_REASONS.includes(result.reason)) {
        return result;
      }
      if (stopSignal.aborted) {
        // It is too late to record this capture, and a retry would fail just as late.
        shouldSkipRecognition = true;
        return result;
      }
    }
    shouldSkipRecognition = false;
    options.onRecordingFallback();
    return driver.recordAudio(stopSignal);
  }

  async function captureSpeech(
    options: CaptureOptions,
    stopSignal: AbortSignal,
  ): Promise<CaptureResult> {
    try {
      if (!(await driver.requestPermissions())) {
        return { status: 'failed', reason: 'permissionDenied' };
      }
      if (stopSignal.aborted) {
        return { status: 'cancelled' };
      }
      return await recognizeOrRecord(options, stopSignal);
    } catch {
      // For example, a phone call holds the microphone.
      return { status: 'failed', reason: 'unknown' };
    }
  }

  return {
    startCapture(options) {
      const { result, stop } = startTask((stopSignal) => captureSpeech(options, stopSignal));
      const timeoutId = setTimeout(stop, MAX_CAPTURE_DURATION_MS);
      return { result: result.finally(() => clearTimeout(timeoutId)), stop };
    },
    startPlayback: (uri) => startTask((stopSignal) => driver.playAudio(uri, stopSignal)),
    canTranscribeRecordings: driver.canTranscribeRecordings,
    startTranscription: (recordingUri, language) =>
      startTask((stopSignal) => driver.recognizeSpeech({ language, recordingUri }, stopSignal)),
  };
}
