import { cleanText, truncateText } from '@miska/core/input/text';
import { MAX_MEAL_TEXT_LENGTH, type Meal } from '@miska/core/meals/meal';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AiActionsLeft } from '@/components/ai/AiActionsLeft';
import { ConsentSheet } from '@/components/ai/ConsentSheet';
import { getEstimateErrorText } from '@/components/ai/estimate-error-text';
import { useAiAction } from '@/components/ai/use-ai-action';
import { MealPhotoBanner } from '@/components/meals/MealPhotoBanner';
import { RecordingPlayer } from '@/components/voice/RecordingPlayer';
import { Button } from '@/design-system/Button';
import { Column } from '@/design-system/Layout';
import { TextField } from '@/design-system/TextField';
import { showToast } from '@/design-system/Toast';
import { useSession } from '@/providers/contexts';
import { estimateDraft } from '@/use-cases/estimate-draft';

import { getEditedMeal } from './edited-meal';
import { useEditor, useEditorStore } from './editor-context';

/** The photo, text and recording of a draft that has no estimate yet. */
export function DraftInput(): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const store = useEditorStore();
  const { photoUri, recordingUri } = useEditor((state) => state.meal);
  const inputText = useEditor((state) => state.form.inputText);
  const updateForm = useEditor((state) => state.updateForm);

  const { runAction, isPending, consentSheetProps } = useAiAction({
    perform: (draft: Meal) => estimateDraft(session, draft),
    onSuccess: (draft) => {
      if (draft.items.length > 0) {
        showToast({ text: t('mealEditor.input.itemsKept') });
      }
    },
    onError: (error) => showToast({ text: getEstimateErrorText(t, error) }),
  });

  function appendTranscript(transcript: string): void {
    updateForm((form) => ({
      inputText: truncateText(cleanText(`${form.inputText} ${transcript}`), MAX_MEAL_TEXT_LENGTH),
    }));
  }

  return (
    <Column gap="md">
      <MealPhotoBanner photoUri={photoUri} aspectRatio={2} />
      {recordingUri !== null && (
        <RecordingPlayer
          uri={session.services.fileStorage.resolveUri(recordingUri)}
          onTranscript={appendTranscript}
        />
      )}
      <TextField
        label={t('mealEditor.input.description')}
        value={inputText}
        onChangeText={(text) => updateForm(() => ({ inputText: text }))}
        maxLength={MAX_MEAL_TEXT_LENGTH}
        editable={!isPending}
        multiline
      />
      <Button
        label={t('ai.estimate')}
        icon={Sparkles}
        variant="secondary"
        isDisabled={photoUri === null && cleanText(inputText) === ''}
        isLoading={isPending}
        onPress={() => runAction(getEditedMeal(t, store.getState()))}
      />
      <AiActionsLeft />
      <ConsentSheet {...consentSheetProps} />
    </Column>
  );
}
