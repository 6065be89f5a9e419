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
import { navigateBack } from '@/components/layout/ScreenHeader';
import { showToast } from '@/design-system/Toast';
import { useIsConnected } from '@/hooks/network';
import { useSession } from '@/providers/contexts';
import { getErrorText } from '@/providers/error-text';
import { estimateDraft } from '@/use-cases/estimate-draft';

export interface MealSubmission {
  estimateMeal: () => void;
  enterManually: () => void;
  isBusy: boolean;
  isEstimating: boolean;
  errorText: string | null;
  consentSheetProps: ConsentSheetProps;
}

function openEditor(draft: Meal): void {
  router.replace(`/meals/${draft.id}/edit`);
}

/** The two ways on from Log Meal. Both store the draft first. */
export function useMealSubmission(storeDraft: () => Promise<Meal>): MealSubmission {
  const { t } = useTranslation();
  const session = useSession();
  const isConnected = useIsConnected();
  const [errorText, setErrorText] = useState<string | null>(null);
  const storage = useMutation({ mutationFn: storeDraft, meta: { hasOwnErrorHandling: true } });
  const estimate = useAiAction({
    perform: (draft: Meal) => estimateDraft(session, draft),
    onSuccess: openEditor,
    onRefusal: openEditor,
    onError: handleError,
  });

  function showError(text: string): void {
    setErrorText(text);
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
    // The AI takes no audio.
    const hasOnlyRecording = draft.inputText === null && draft.photoUri === null;
    if (!hasOnlyRecording) {
      Keyboard.dismiss();
      estimate.runAction(draft);
    } else if (isConnected) {
      showError(t('logMeal.recording.textRequired'));
    } else {
      leaveWithDraft();
    }
  }

  const submitDraft = useDoubleTapGuard((onStored: (draft: Meal) => void) => {
    setErrorText(null);
    storage.mutate(undefined, { onSuccess: onStored, onError: handleError });
  });

  return {
    estimateMeal: () => submitDraft(requestEstimate),
    enterManually: () => submitDraft(openEditor),
    isBusy: storage.isPending || estimate.isPending,
    isEstimating: estimate.isPending,
    errorText,
    consentSheetProps: estimate.consentSheetProps,
  };
}
