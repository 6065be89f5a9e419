import { MAX_MEAL_TEXT_LENGTH, type Meal } from '@miska/core/meals/meal';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AiActionsLeft } from '@/components/ai/AiActionsLeft';
import { ConsentSheet } from '@/components/ai/ConsentSheet';
import { getEstimateErrorText } from '@/components/ai/estimate-error-text';
import { useAiAction } from '@/components/ai/use-ai-action';
import { MealPhotoBanner } from '@/components/meals/MealPhotoBanner';
import { Column } from '@/design-system/Layout';
import { TextField } from '@/design-system/TextField';
import { showToast } from '@/design-system/Toast';
import { useSession } from '@/providers/contexts';
import { estimateDraft } from '@/use-cases/estimate-draft';

import { DraftRecording } from './DraftRecording';
import { getEditedMeal } from './edited-meal';
import { useEditor, useEditorStore } from './editor-context';
import { EstimateButton } from './EstimateButton';
import { useManualEntryFocus } from './use-manual-entry-focus';

/** The photo, text and recording of a draft that has no estimate yet. */
export function DraftInput(): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const store = useEditorStore();
  const photoUri = useEditor((state) => state.meal.photoUri);
  const inputText = useEditor((state) => state.form.inputText);
  const updateForm = useEditor((state) => state.updateForm);
  useManualEntryFocus();

  const { runAction, isPending, consentSheetProps } = useAiAction({
    perform: (draft: Meal) => estimateDraft(session, draft),
    onSuccess: (draft) => {
      if (draft.items.length > 0) {
        showToast({ text: t('mealEditor.input.itemsKept') });
      }
    },
    onError: (error) => showToast({ text: getEstimateErrorText(t, error) }),
  });

  function declineConsent(): void {
    consentSheetProps.onDecline();
    store.getState().focusFirstKcalField();
  }

  return (
    <Column gap="md">
      <MealPhotoBanner photoUri={photoUri} aspectRatio={2} />
      <DraftRecording />
      <TextField
        label={t('mealEditor.input.description')}
        value={inputText}
        onChangeText={(text) => updateForm(() => ({ inputText: text }))}
        maxLength={MAX_MEAL_TEXT_LENGTH}
        editable={!isPending}
        multiline
      />
      <EstimateButton
        isPending={isPending}
        onEstimate={() => runAction(getEditedMeal(t, store.getState()))}
      />
      <AiActionsLeft />
      <ConsentSheet {...consentSheetProps} onDecline={declineConsent} />
    </Column>
  );
}
