import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { appendTranscript } from '@/components/voice/append-transcript';
import { RecordingPlayer } from '@/components/voice/RecordingPlayer';
import { IconButton } from '@/design-system/IconButton';

import type { MealInput } from './use-meal-input';

export function AttachedRecording({ input }: { input: MealInput }): ReactNode {
  const { t } = useTranslation();

  function replaceWithTranscript(transcript: string): void {
    input.setText((text) => appendTranscript(text, transcript));
    input.setRecordingUri(null);
  }

  if (!input.recording) {
    return null;
  }
  return (
    <RecordingPlayer
      uri={input.recording.uri}
      onTranscript={replaceWithTranscript}
      trailing={
        <IconButton
          icon={Trash}
          label={t('logMeal.recording.remove')}
          color="textSecondary"
          onPress={() => input.setRecordingUri(null)}
        />
      }
    />
  );
}
