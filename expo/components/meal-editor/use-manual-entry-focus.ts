import { listFilledItems } from '@miska/core/meals/meal-form';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useAccount, useRemainingAiActionCount } from '@/hooks/account';

import { useEditorStore } from './editor-context';

/**
 * Focuses Calories if the account has no AI consent or no AI action left. It waits for the screen's
 * focus, so that the keyboard does not open over the Paywall.
 */
export function useManualEntryFocus(): void {
  const store = useEditorStore();
  const isScreenFocused = useIsFocused();
  const { aiConsentAt } = useAccount();
  const remainingActionCount = useRemainingAiActionCount();

  const handleScreenFocus = useEffectEvent(() => {
    const { form, focusFirstKcalField } = store.getState();
    const isAiAvailable = aiConsentAt !== null && remainingActionCount > 0;
    if (!isAiAvailable && listFilledItems(form).length === 0) {
      focusFirstKcalField();
    }
  });

  useEffect(() => {
    if (isScreenFocused) {
      handleScreenFocus();
    }
  }, [isScreenFocused]);
}
