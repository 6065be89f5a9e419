import type { Meal } from '@miska/core/meals/meal';
import { applyMealForm, type MealForm } from '@miska/core/meals/meal-form';
import type { TFunction } from 'i18next';

import type { EditorState } from './editor-store';

export function getDefaultItemName(t: TFunction, form: MealForm): string {
  return t(`meal.types.${form.type}`);
}

export function getEditedMeal(t: TFunction, { meal, form }: EditorState): Meal {
  return applyMealForm(meal, form, getDefaultItemName(t, form));
}
