import type { Meal } from '@miska/core/meals/meal';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard } from 'react-native';

import { hasErrorCode } from '@/api/api-error';
import type { ConsentSheetProps } from '@/components/ai/ConsentSheet';
import { useAiAction } from '@/components/ai/use-ai-action';
import { useDoubleTapGuard } from '@/components/form/use-double-tap-guard';
import { navigateBack } from '@/components/layout/navigate-back';
import { showToast } from '@/design-system/Toast';
import { useIsConnected } from '@/hooks/network';
import { useSession } from '@/providers/contexts';
import { getErrorText } from '@/providers/error-text';
import { estimateDraft } from '@/use-cases/estimate-draft';

import type { MealInput } from './use-meal-input';

export interface MealSubmission {
  estimateMeal: () => void;
  enterManually: () => void;
  isBusy: boolean;
  isEstimating: boolean;
  errorText: string | null;
  consentSheetProps: ConsentSheetProps;
}

/** Shown until the user changes the input that it concerns. */
interface SubmissionError extends Pick<MealInput, 'contentKey'> {
  text: string;
}

function openEditor(draft: Meal): void {
  router.replace(`/meals/${draft.id}/edit`);
}

function openManualEntry(draft: Meal): void {
  router.replace(`/meals/${draft.id}/edit?entry=manual`);
}

/** Estimate and manual entry. Both store the draft first. */
export function useMealSubmission(
  input: MealInput,
  storeDraft: () => Promise<Meal>,
): MealSubmission {
  const { t } = useTranslation();
  const session = useSession();
  const isConnected = useIsConnected();
  const [lastError, setLastError] = useState<SubmissionError | null>(null);
  const storage = useMutation({ mutationFn: storeDraft, meta: { hasOwnErrorHandling: true } });
  const estimate = useAiAction({
    perform: (draft: Meal) => estimateDraft(session, draft),
    onSuccess: openEditor,
    onRefusal: openManualEntry,
    onError: handleError,
  });

  function showError(text: string): void {
    setLastError({ text, contentKey: input.contentKey });
    AccessibilityInfo.announceForAccessibility(text);
  }

  function leaveWithDraft(): void {
    showToast({ text: t('ai.savedAsDraft') });
    navigateBack();
  }

  function handleError(error: Error): void {
    if (hasErrorCode(error, 'no_connection')) {
      leaveWithDraft();
    } else {
      showError(getErrorText(t, error));
    }
  }

  function requestEstimate(draft: Meal): void {
    // The AI takes no audio, so its estimate would omit the foods in the recording.
    if (!input.hasUntranscribedRecording) {
      Keyboard.dismiss();
      estimate.runAction(draft);
    } else if (isConnected) {
      showError(t('logMeal.recording.textRequired'));
    } else {
      leaveWithDraft();
    }
  }

  const submitDraft = useDoubleTapGuard((onStored: (draft: Meal) => void) => {
    setLastError(null);
    storage.mutate(undefined, { onSuccess: onStored, onError: handleError });
  });

  return {
    estimateMeal: () => submitDraft(requestEstimate),
    enterManually: () => submitDraft(openManualEntry),
    isBusy: storage.isPending || estimate.isPending,
    isEstimating: estimate.isPending,
    errorText: lastError?.contentKey === input.contentKey ? lastError.text : null,
    consentSheetProps: estimate.consentSheetProps,
  };
}
