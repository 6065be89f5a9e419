import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { VoiceCapture } from '@/components/voice/use-voice-capture';
import { VoiceFailureCallout } from '@/components/voice/VoiceFailureCallout';
import { VoiceRecorder } from '@/components/voice/VoiceRecorder';

import { AttachedPhoto } from './AttachedPhoto';
import { MealTextField } from './MealTextField';
import type { MealInput } from './use-meal-input';

interface VoiceTabProps {
  input: MealInput;
  capture: VoiceCapture;
}

export function VoiceTab({ input, capture }: VoiceTabProps): ReactNode {
  const { t } = useTranslation();
  // A draft has one recording, which a second capture could overwrite.
  const canCapture = input.recording === null;
  return (
    <>
      <MealTextField
        input={input}
        label={t('logMeal.voice.label')}
        placeholder={t('logMeal.voice.placeholder')}
        readOnly={capture.isCapturing}
      />
      {capture.failureReason && <VoiceFailureCallout reason={capture.failureReason} />}
      {canCapture && <VoiceRecorder capture={capture} />}
      <AttachedPhoto input={input} />
    </>
  );
}
