import { truncateText } from '@miska/core/input/text';
import { MAX_MEAL_TEXT_LENGTH } from '@miska/core/meals/meal';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/design-system/Button';
import { Card } from '@/design-system/Card';
import { IconButton } from '@/design-system/IconButton';
import { Column, Row } from '@/design-system/Layout';
import { Text } from '@/design-system/Text';
import { showToast } from '@/design-system/Toast';
import { usePreference } from '@/hooks/preferences';
import { useRuntime } from '@/providers/contexts';
import type { VoiceFailureReason } from '@/services/voice/voice-input';

import { useAudioTask } from './use-audio-task';
import { VoiceFailureCallout } from './VoiceFailureCallout';

interface RecordingPlayerProps {
  /** Absolute: pass a stored path through `FileStorage.resolveUri`. */
  uri: string;
  /** `transcript` has at most `MAX_MEAL_TEXT_LENGTH` characters. */
  onTranscript: (transcript: string) => void;
  trailing?: ReactNode;
}

/** Plays a recording back and offers to transcribe it. */
export function RecordingPlayer({ uri, onTranscript, trailing }: RecordingPlayerProps): ReactNode {
  const { t } = useTranslation();
  const { voiceInput } = useRuntime().services;
  const language = usePreference('language');
  const playback = useAudioTask();
  const transcription = useAudioTask();
  const [failureReason, setFailureReason] = useState<VoiceFailureReason | null>(null);
  const { canTranscribeRecordings } = voiceInput;

  async function playRecording(): Promise<void> {
    try {
      await playback.runTask(() => voiceInput.startPlayback(uri));
    } catch {
      showToast({ text: t('logMeal.recording.playbackFailed') });
    }
  }

  async function transcribeRecording(): Promise<void> {
    setFailureReason(null);
    const result = await transcription.runTask(() => voiceInput.startTranscription(uri, language));
    if (result?.status === 'transcribed') {
      onTranscript(truncateText(result.transcript, MAX_MEAL_TEXT_LENGTH));
    } else if (result?.status === 'failed') {
      setFailureReason(result.reason);
    }
  }

  return (
    <Card>
      <Row gap="md">
        <IconButton
          icon={playback.isRunning ? Square : Play}
          label={t(playback.isRunning ? 'logMeal.recording.stop' : 'logMeal.recording.play')}
          color="onAction"
          background="action"
          // Playback would end the transcription early, with half of the words.
          isDisabled={transcription.isRunning}
          onPress={playback.isRunning ? playback.stopTask : playRecording}
        />
        <Column flex={1}>
          <Text variant="subheading">{t('logMeal.recording.title')}</Text>
        </Column>
        {trailing}
      </Row>
      <Text variant="caption" color="textSecondary">
        {t(`logMeal.recording.${canTranscribeRecordings ? 'transcribeHint' : 'typeHint'}`)}
      </Text>
      {failureReason && <VoiceFailureCallout reason={failureReason} />}
      {canTranscribeRecordings && (
        <Button
          label={t('logMeal.recording.transcribe')}
          variant="secondary"
          isLoading={transcription.isRunning}
          onPress={transcribeRecording}
        />
      )}
    </Card>
  );
}
