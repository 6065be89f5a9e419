import { getDayRange, type LocalDate } from '@miska/core/calendar/local-date';
import type { Meal } from '@miska/core/meals/meal';
import { getMealTitle } from '@miska/core/meals/meal-title';
import type { UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  deleteMeal,
  discardDraft,
  findMeal,
  listDrafts,
  listSavedMeals,
  type MealUpdate,
  saveMeal,
  updateMeal,
} from '@/db/meals';
import { showToast } from '@/design-system/Toast';
import { logMealCopy, type MealCopyRequest } from '@/use-cases/log-meal-copy';
import { saveServings, type ServingsRequest, undoServings } from '@/use-cases/save-servings';

import { useDatabaseMutation, useDatabaseQuery } from './database';
import { useUndoToast } from './undo';

export function useMeal(mealId: string): Meal | null {
  return useDatabaseQuery(['meal', mealId], ['meal', 'draft'], (database) =>
    findMeal(database, mealId),
  );
}

export function useSavedMeals(profileId: string, date: LocalDate): Meal[] {
  return useDatabaseQuery(['savedMeals', profileId, date], ['meal'], (database) =>
    listSavedMeals(database, profileId, getDayRange(date)),
  );
}

export function useDrafts(profileId: string): Meal[] {
  const drafts = useDatabaseQuery(['drafts'], ['draft'], listDrafts);
  return drafts.filter((draft) => draft.profileId === profileId);
}

export function useLogMealCopy(): UseMutationResult<Meal, Error, MealCopyRequest> {
  const { t } = useTranslation();
  const showUndoToast = useUndoToast();
  return useDatabaseMutation(logMealCopy, (meal) =>
    showUndoToast(t('meal.logged', { name: getMealTitle(meal.items) }), (database) =>
      deleteMeal(database, meal),
    ),
  );
}

export function useSaveServings(): UseMutationResult<Meal[], Error, ServingsRequest> {
  const { t } = useTranslation();
  const showUndoToast = useUndoToast();
  return useDatabaseMutation(saveServings, (savedMeals, { meal }) => {
    if (meal.status === 'saved') {
      showToast({ text: t('mealEditor.changesSaved') });
      return;
    }
    const name = getMealTitle(meal.items);
    const count = savedMeals.length;
    const text =
      count > 1 ? t('mealEditor.loggedForMany', { name, count }) : t('meal.logged', { name });
    showUndoToast(text, (database) => undoServings(database, meal, savedMeals));
  });
}

export function useUpdateMeal(): UseMutationResult<void, Error, MealUpdate> {
  return useDatabaseMutation(updateMeal);
}

export function useDiscardDraft(): UseMutationResult<void, Error, string> {
  return useDatabaseMutation(discardDraft);
}

export function useDeleteMeal(): UseMutationResult<void, Error, Meal> {
  const { t } = useTranslation();
  const showUndoToast = useUndoToast();
  return useDatabaseMutation(deleteMeal, (_result, meal) =>
    showUndoToast(t('meal.deleted', { name: getMealTitle(meal.items) }), (database) =>
      saveMeal(database, meal),
    ),
  );
}
