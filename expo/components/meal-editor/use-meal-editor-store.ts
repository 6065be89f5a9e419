import type { Meal } from '@miska/core/meals/meal';
import { createMealForm } from '@miska/core/meals/meal-form';
import { restrictServings } from '@miska/core/meals/serving';
import { useEffect, useState } from 'react';

import type { Database } from '@/db/database';
import { findDraftForm } from '@/db/draft-edits';
import { useProfiles } from '@/hooks/profiles';
import { useSession } from '@/providers/contexts';

import { createEditorStore, type EditorStore } from './editor-store';

function loadEditorStore(database: Database, meal: Meal): EditorStore {
  const form = findDraftForm(database, meal.id) ?? createMealForm(meal);
  const store = createEditorStore(meal, form, database.createId);
  if (form.items.length === 0) {
    store.getState().appendBlankItem();
    if (meal.source === 'manual') {
      store.getState().focusFirstKcalField();
    }
  }
  return store;
}

/** Creates the store once: a later version of `meal` does not replace what the user has typed. */
export function useMealEditorStore(meal: Meal): EditorStore {
  const { database } = useSession();
  const profiles = useProfiles();
  const [store] = useState(() => loadEditorStore(database, meal));

  // A selected profile can be deleted by a sync, or while the draft is closed.
  useEffect(() => {
    const { form, updateForm } = store.getState();
    const profileIds = profiles.map((profile) => profile.id);
    const servings = restrictServings(form.servings, profileIds, meal.profileId);
    if (servings !== form.servings) {
      updateForm(() => ({ servings }));
    }
  }, [store, profiles, meal.profileId]);

  return store;
}
