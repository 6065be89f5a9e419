import type { Meal } from '@miska/core/meals/meal';
import { buildFoodItem, buildMeal } from '@test/fixtures/builders';
import { TOAST } from '@test/fixtures/meal-form';
import { TextInput, type TextInputProps } from 'react-native';

import { createMeal, listSavedMeals, type NewMeal } from '@/db/meals';

import { backend } from './mock-backend';
import type { Phone } from './phone';
import { advanceTime, renderApp, setAppState } from './render-app';

/** A draft with 155 kcal of eggs and 80 kcal of toast. */
export const ESTIMATED_DRAFT: Partial<NewMeal> = {
  status: 'pendingReview',
  source: 'text',
  inputText: 'two boiled eggs and toast',
  aiEstimated: true,
  items: [buildFoodItem(), TOAST],
};

/** Stores a meal and starts the app on its editor, above Today. */
export async function renderEditor(phone: Phone, overrides?: Partial<NewMeal>): Promise<Meal> {
  const meal = createMeal(phone.database, buildMeal(phone.profile.id, overrides));
  await renderApp(phone.services, `/meals/${meal.id}/edit`);
  return meal;
}

/** Returns the stored path. */
export function storeFile({ services }: Phone, fileName: string): Promise<string> {
  return services.fileStorage.importFile(backend.account.id, `file:///cache/${fileName}`);
}

/** Passes the minute for which a deleted meal's files are retained, and triggers the cleanup. */
export async function expireDeletedFiles(): Promise<void> {
  await advanceTime(60_000);
  await setAppState('active');
}

export function listStoredMeals(phone: Phone, profileId = phone.profile.id): Meal[] {
  return listSavedMeals(phone.database, profileId, {
    startDate: '2026-01-01',
    endDate: '2027-12-31',
  });
}

/** Syncs a newer version of `meal` from another phone. `null` is its deletion. */
export async function pullMealChange(meal: Meal, changes: Partial<Meal> | null): Promise<void> {
  const { id, profileId, status, photoUri, recordingUri, ...data } = { ...meal, ...changes };
  const updatedAt = new Date().toISOString();
  backend.records.push({ type: 'meal', id, profileId, updatedAt, data: changes && data });
  await setAppState('active');
}

/** Returns the props of the field on which `focus()` was last called. */
export function getFocusedFieldProps(): TextInputProps | undefined {
  return jest.mocked(TextInput.prototype.focus).mock.contexts.at(-1)?.props;
}
