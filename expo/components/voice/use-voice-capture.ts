import { MAX_MEAL_TEXT_LENGTH } from '@miska/core/meals/meal';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { usePreference } from '@/hooks/preferences';
import { useRuntime } from '@/providers/contexts';
import type { VoiceFailureReason } from '@/services/voice/voice-input';

import { appendTranscript } from './append-transcript';
import { useAudioTask } from './use-audio-task';

interface VoiceCaptureTarget {
  /** A capture appends its transcript to the text as it was at the start. */
  text: string;
  setText: (text: string) => void;
  setRecordingUri: (temporaryUri: string) => void;
}

export interface VoiceCapture {
  isCapturing: boolean;
  /** Live recognition is unavailable, so the capture records audio. */
  isRecordingAudio: boolean;
  failureReason: VoiceFailureReason | null;
  startCapture: () => void;
  stopCapture: () => void;
}

export function useVoiceCapture(target: VoiceCaptureTarget): VoiceCapture {
  const { voiceInput } = useRuntime().services;
  const language = usePreference('language');
  const { isRunning, runTask, stopTask } = useAudioTask();
  const [isRecordingAudio, setIsRecordingAudio] = useState(false);
  const [failureReason, setFailureReason] = useState<VoiceFailureReason | null>(null);

  function applyTranscript(transcript: string): void {
    const text = appendTranscript(target.text, transcript);
    target.setText(text);
    // The user must not keep speaking words that cannot be kept.
    if (text.length >= MAX_MEAL_TEXT_LENGTH) {
      stopTask();
    }
  }

  async function startCapture(): Promise<void> {
    Keyboard.dismiss();
    void impactAsync(ImpactFeedbackStyle.Medium);
    setFailureReason(null);
    setIsRecordingAudio(false);
    const result = await runTask(() =>
      voiceInput.startCapture({
        language,
        onTranscript: applyTranscript,
        onRecordingFallback: () => setIsRecordingAudio(true),
      }),
    );
    if (result?.status === 'transcribed') {
      applyTranscript(result.transcript);
    } else if (result?.status === 'recorded') {
      target.setRecordingUri(result.uri);
    } else if (result?.status === 'failed') {
      setFailureReason(result.reason);
    }
  }

  return {
    isCapturing: isRunning,
    isRecordingAudio,
    failureReason,
    startCapture,
    stopCapture: stopTask,
  };
}
