import type { DateRange } from '@miska/core/calendar/local-date';
import type { Meal, MealData, MealItem, MealTime } from '@miska/core/meals/meal';
import type { MealForm } from '@miska/core/meals/meal-form';
import { hasMealInput } from '@miska/core/meals/meal-input';
import { eq, type SQL } from 'drizzle-orm';

import {
  type Attachment,
  expireAttachments,
  listAttachments,
  replaceAttachments,
} from './attachments';
import type { Database } from './database';
import { findRecord, listRecords } from './record-queries';
import { assertProfileExists, saveRecord } from './record-writes';
import { drafts } from './schema';

/** Longer than Undo is offered, so that Undo finds the meal's files. */
const DELETED_FILE_RETENTION_MS = 60_000;

type StoredMeal = MealData & Pick<Meal, 'id' | 'profileId'>;

export interface DraftData extends MealData {
  /** The editor's state, with what `items` cannot hold: empty fields, baselines and servings. */
  form?: MealForm;
}

export type MealUpdate = Pick<Meal, 'id'> &
  Partial<Pick<Meal, 'type' | 'profileId' | 'items'> & MealTime>;

export interface NewMeal extends Omit<Meal, 'id' | 'createdAt' | 'items'> {
  items: Omit<MealItem, 'id'>[];
}

function assembleMeals(
  database: Database,
  storedMeals: StoredMeal[],
  status: Meal['status'],
): Meal[] {
  const files = listAttachments(
    database,
    storedMeals.map((meal) => meal.id),
  );

  function findPath(mealId: string, kind: Attachment['kind']): string | null {
    return files.find((file) => file.mealId === mealId && file.kind === kind)?.path ?? null;
  }

  return storedMeals
    .map((meal) => ({
      ...meal,
      status,
      photoUri: findPath(meal.id, 'photo'),
      recordingUri: findPath(meal.id, 'recording'),
    }))
    .sort((first, second) => Date.parse(first.eatenAt) - Date.parse(second.eatenAt));
}

function selectDrafts(database: Database, condition?: SQL): Meal[] {
  const rows = database.orm.select().from(drafts).where(condition).all();
  const storedMeals = rows.map(({ id, profileId, data }) => {
    const { form, ...mealData }: DraftData = data;
    return { id, profileId, ...mealData };
  });
  return assembleMeals(database, storedMeals, 'pendingReview');
}

/** A manual entry that was opened and holds nothing. */
function isEmptyDraft(draft: Meal): boolean {
  return draft.source === 'manual' && draft.items.length === 0 && !hasMealInput(draft);
}

/** Lists the non-empty drafts of every profile, oldest first. */
export function listDrafts(database: Database): Meal[] {
  return selectDrafts(database).filter((draft) => !isEmptyDraft(draft));
}

/** Lists saved meals, oldest first. */
export function listSavedMeals(database: Database, profileId: string, range: DateRange): Meal[] {
  return assembleMeals(database, listRecords(database, 'meal', profileId, range), 'saved');
}

export function findDraft(database: Database, mealId: string): Meal | undefined {
  return selectDrafts(database, eq(drafts.id, mealId))[0];
}

export function findMeal(database: Database, mealId: string): Meal | null {
  const savedMeal = findRecord(database, 'meal', mealId);
  const meal = savedMeal
    ? assembleMeals(database, [savedMeal], 'saved')[0]
    : findDraft(database, mealId);
  return meal ?? null;
}

/** Inserts or replaces `meal`. A draft that is stored with status `saved` loses its recording. */
export function saveMeal(database: Database, meal: Meal): void {
  const { id, profileId, status, photoUri, recordingUri, ...data } = meal;
  database.write({ resources: ['draft'], origin: 'local' }, () => {
    database.orm.delete(drafts).where(eq(drafts.id, id)).run();
    if (status === 'saved') {
      saveRecord(database, { type: 'meal', id, profileId, data });
      replaceAttachments(database, { ...meal, recordingUri: null });
    } else {
      assertProfileExists(database, profileId);
      database.orm.insert(drafts).values({ id, profileId, data }).run();
      replaceAttachments(database, meal);
    }
  });
}

/** Stores `newMeal` with new ids for it and its items, so passing an existing meal copies it. */
export function createMeal(database: Database, newMeal: NewMeal): Meal {
  const meal = {
    ...newMeal,
    id: database.createId(),
    createdAt: database.getNow().toISOString(),
    items: newMeal.items.map((item) => ({ ...item, id: database.createId() })),
  };
  saveMeal(database, meal);
  return meal;
}

/** Does nothing if the meal has been deleted. */
export function updateMeal(database: Database, update: MealUpdate): void {
  const meal = findMeal(database, update.id);
  if (meal) {
    saveMeal(database, { ...meal, ...update });
  }
}

/** Deletes a saved meal. Passing the same `meal` to `saveMeal` undoes the deletion. */
export function deleteMeal(database: Database, { id, profileId }: Meal): void {
  database.write({ resources: ['meal'], origin: 'local' }, () => {
    expireAttachments(database, [id], DELETED_FILE_RETENTION_MS);
    saveRecord(database, { type: 'meal', id, profileId, data: null });
  });
}

export function discardDraft(database: Database, mealId: string): void {
  database.write({ resources: ['draft'], origin: 'local' }, () => {
    const { changes } = database.orm.delete(drafts).where(eq(drafts.id, mealId)).run();
    if (changes > 0) {
      expireAttachments(database, [mealId]);
    }
  });
}

/** Reports the edits to the lists of drafts, and deletes every empty draft. */
export function closeDraftEditing(database: Database): void {
  database.write({ resources: ['draft'], origin: 'local' }, () => {
    for (const draft of selectDrafts(database).filter(isEmptyDraft)) {
      discardDraft(database, draft.id);
    }
  });
}
