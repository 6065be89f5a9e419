import type { Meal } from '@miska/core/meals/meal';
import { scaleMealItem, type Serving } from '@miska/core/meals/serving';

import { type Database, runTransaction } from '@/db/database';
import { createMeal, deleteMeal, saveMeal } from '@/db/meals';

export interface ServingsRequest {
  meal: Meal;
  servings: readonly Serving[];
}

/** Saves an independent meal for each serving. The first keeps `meal.id`, and all share its photo. */
export function saveServings(database: Database, { meal, servings }: ServingsRequest): Meal[] {
  function saveServing({ profileId, portion }: Serving, index: number): Meal {
    const items = meal.items.map((item) => scaleMealItem(item, portion));
    const servedMeal: Meal = { ...meal, profileId, items, status: 'saved' };
    if (index > 0) {
      return createMeal(database, servedMeal);
    }
    saveMeal(database, servedMeal);
    return servedMeal;
  }

  return runTransaction(database, () => servings.map(saveServing));
}

/** Deletes `savedMeals`. A draft with input returns, so that Undo costs no photo or AI action. */
export function undoServings(database: Database, draft: Meal, savedMeals: readonly Meal[]): void {
  runTransaction(database, () => {
    savedMeals.forEach((meal) => deleteMeal(database, meal));
    if (draft.inputText || draft.photoUri) {
      // The original id now belongs to a tombstone, and saving has deleted the recording.
      createMeal(database, { ...draft, recordingUri: null });
    }
  });
}
