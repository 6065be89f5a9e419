import type { Meal } from '@miska/core/meals/meal';
import { applyMealForm } from '@miska/core/meals/meal-form';
import type { TFunction } from 'i18next';

import type { EditorState } from './editor-store';

/** An item with no name is named after the meal type. */
export function getEditedMeal(t: TFunction, { meal, form }: EditorState): Meal {
  return applyMealForm(meal, form, t(`meal.types.${form.type}`));
}
