import { getDayRange } from '@miska/core/calendar/local-date';
import type { Meal } from '@miska/core/meals/meal';
import { deriveGoalId } from '@miska/core/profiles/goal';
import type { Profile } from '@miska/core/profiles/profile';
import {
  buildGoal,
  buildMeal,
  buildProfile,
  buildWaterEntry,
  TODAY,
} from '@test/fixtures/builders';

import type { Database } from '@/db/database';
import { saveGoal } from '@/db/goals';
import { createMeal, deleteMeal, listSavedMeals, saveMeal } from '@/db/meals';
import { createProfile, deleteProfile, listProfiles, updateProfile } from '@/db/profiles';
import { createWaterEntry } from '@/db/water-entries';

import type { Version } from './conflict-model';

export const EDIT_ACTIONS = [
  'createProfile',
  'renameProfile',
  'deleteProfile',
  'saveGoal',
  'createWaterEntry',
  'createMeal',
  'editMeal',
  'moveMeal',
  'deleteMeal',
  'undoDeleteMeal',
] as const;

export interface Edit {
  action: (typeof EDIT_ACTIONS)[number];
  /** Both indexes wrap around the records that the phone holds, in the order of their labels. */
  profileIndex: number;
  mealIndex: number;
}

interface EditContext {
  database: Database;
  /** The meals for which this phone can still run Undo. */
  deletedMeals: Meal[];
}

type Write = Omit<Version, 'updatedAtMs'>;

function selectMeal(database: Database, mealIndex: number): Meal | undefined {
  const meals = listProfiles(database)
    .flatMap(({ id }) => listSavedMeals(database, id, getDayRange(TODAY)))
    .sort((first, second) => Number(first.inputText) - Number(second.inputText));
  return meals[mealIndex % meals.length];
}

function selectProfile(database: Database, profileIndex: number): Profile | undefined {
  const profiles = listProfiles(database);
  profiles.sort((first, second) => Number(first.name) - Number(second.name));
  return profiles[profileIndex % profiles.length];
}

function saveLabelledMeal(database: Database, meal: Meal, label: number): Write | undefined {
  if (!listProfiles(database).some(({ id }) => id === meal.profileId)) {
    return undefined;
  }
  saveMeal(database, { ...meal, inputText: String(label) });
  return { id: meal.id, profileId: meal.profileId, label };
}

function deleteMealWithUndo({ database, deletedMeals }: EditContext, meal: Meal): Write {
  deleteMeal(database, meal);
  deletedMeals.push(meal);
  return { id: meal.id, profileId: meal.profileId, label: null };
}

/** Runs `edit` through the repositories. Returns `undefined` if the phone has no record for it. */
export function applyEdit(context: EditContext, edit: Edit, label: number): Write | undefined {
  const { database, deletedMeals } = context;
  const profile = selectProfile(database, edit.profileIndex);
  const meal = selectMeal(database, edit.mealIndex);
  if (edit.action === 'createProfile' || !profile) {
    const { id } = createProfile(database, buildProfile({ name: String(label) }));
    return { id, profileId: id, label };
  }
  const profileId = profile.id;

  switch (edit.action) {
    case 'renameProfile':
      updateProfile(database, { ...profile, name: String(label) });
      return { id: profileId, profileId, label };
    case 'deleteProfile':
      deleteProfile(database, profileId);
      return { id: profileId, profileId, label: null };
    case 'saveGoal':
      saveGoal(database, profileId, buildGoal({ effectiveDate: TODAY, steps: label }));
      return { id: deriveGoalId(profileId, TODAY), profileId, label };
    case 'createWaterEntry': {
      const { id } = createWaterEntry(database, buildWaterEntry(profileId, { ml: label }));
      return { id, profileId, label };
    }
    case 'createMeal': {
      const { id } = createMeal(database, buildMeal(profileId, { inputText: String(label) }));
      return { id, profileId, label };
    }
    case 'editMeal':
      return meal && saveLabelledMeal(database, meal, label);
    case 'moveMeal':
      return meal && saveLabelledMeal(database, { ...meal, profileId }, label);
    case 'deleteMeal':
      return meal && deleteMealWithUndo(context, meal);
    case 'undoDeleteMeal': {
      const deletedMeal = deletedMeals.pop();
      return deletedMeal && saveLabelledMeal(database, deletedMeal, label);
    }
  }
}
