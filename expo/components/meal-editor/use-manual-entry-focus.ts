import { listFilledItems } from '@miska/core/meals/meal-form';
import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useAccount, useRemainingAiActionCount } from '@/hooks/account';

import { useEditorStore } from './editor-context';

/**
 * Focuses Calories if the user chose manual entry, or has no AI consent or no AI action left. It
 * waits for the screen's focus, so that the keyboard does not open over the Paywall.
 */
export function useManualEntryFocus(): void {
  const store = useEditorStore();
  const isScreenFocused = useIsFocused();
  const { entry } = useLocalSearchParams<{ entry?: 'manual' }>();
  const { aiConsentAt } = useAccount();
  const remainingActionCount = useRemainingAiActionCount();

  const handleScreenFocus = useEffectEvent(() => {
    const { form, focusFirstKcalField } = store.getState();
    const isAiAvailable = aiConsentAt !== null && remainingActionCount > 0;
    const isManualEntry = entry === 'manual' || !isAiAvailable;
    if (isManualEntry && listFilledItems(form).length === 0) {
      focusFirstKcalField();
    }
  });

  useEffect(() => {
    if (isScreenFocused) {
      handleScreenFocus();
    }
  }, [isScreenFocused]);
}
