import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column } from '@/design-system/Layout';
import { ProgressRing } from '@/design-system/ProgressRing';
import { Text } from '@/design-system/Text';
import { MAX_CAPTURE_DURATION_MS } from '@/services/voice/voice-input';

import { MicrophoneButton } from './MicrophoneButton';
import { useElapsedSeconds } from './use-elapsed-seconds';
import type { VoiceCapture } from './use-voice-capture';

const MAX_SECONDS = MAX_CAPTURE_DURATION_MS / 1000;

/** The microphone button, inside a ring that fills up to the time limit. */
export function VoiceRecorder({ capture }: { capture: VoiceCapture }): ReactNode {
  const { t } = useTranslation();
  const elapsedSeconds = Math.min(useElapsedSeconds(capture.isCapturing), MAX_SECONDS);
  const activity = capture.isRecordingAudio ? 'recording' : 'listening';
  const status = capture.isCapturing ? activity : 'idle';

  return (
    <Column gap="md" align="center" justify="center" style={styles.recorder}>
      <ProgressRing size={132} strokeWidth={6} ratio={elapsedSeconds / MAX_SECONDS} color="danger">
        <MicrophoneButton capture={capture} />
      </ProgressRing>
      <Column gap="xs">
        <Text variant="subheading" align="center">
          {t(`logMeal.voice.status.${status}.title`)}
        </Text>
        <Text variant="caption" color="textSecondary" align="center">
          {t(`logMeal.voice.status.${status}.hint`, { seconds: MAX_SECONDS - elapsedSeconds })}
        </Text>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  recorder: { flexGrow: 1 },
});
