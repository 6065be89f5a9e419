import { useNavigation } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { saveDraftEdits } from '@/db/draft-edits';
import { closeDraftEditing } from '@/db/meals';
import { showToast } from '@/design-system/Toast';
import { useDatabaseMutation } from '@/hooks/database';
import { useSession } from '@/providers/contexts';

import { getEditedMeal } from './edited-meal';
import type { EditorStore } from './editor-store';

/** Stores each edit of a draft at once, so that neither Back nor a terminated app loses it. */
export function useDraftAutosave(store: EditorStore): void {
  const { t } = useTranslation();
  const { database } = useSession();
  const navigation = useNavigation();
  const { mutate: closeEditing } = useDatabaseMutation<void, void>(closeDraftEditing);
  const isDraft = store.getState().meal.status === 'pendingReview';

  // A mutation hook would re-render the whole editor on each keystroke.
  useEffect(() => {
    return store.subscribe((state, previousState) => {
      if (!isDraft || state.form === previousState.form) {
        return;
      }
      try {
        saveDraftEdits(database, getEditedMeal(t, state), state.form);
      } catch {
        showToast({ text: t('mealEditor.autosaveFailed') });
      }
    });
  }, [store, isDraft, database, t]);

  useEffect(() => {
    return isDraft ? navigation.addListener('beforeRemove', () => closeEditing()) : undefined;
  }, [navigation, isDraft, closeEditing]);
}
