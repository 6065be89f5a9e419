import type { LocalDate } from '@miska/core/calendar/local-date';
import { createTimestampOnDate } from '@miska/core/calendar/local-timestamp';
import { type Meal, toMealTime } from '@miska/core/meals/meal';

import type { Database } from '@/db/database';
import { createMeal, saveMeal } from '@/db/meals';

export type DraftContent = Pick<
  Meal,
  'type' | 'source' | 'inputText' | 'photoUri' | 'recordingUri'
>;

interface DraftRequest extends DraftContent {
  profileId: string;
  date: LocalDate;
}

/** Stores what the user entered, so that neither a failed AI call nor a terminated app loses it. */
export function createDraft(database: Database, { date, ...content }: DraftRequest): Meal {
  return createMeal(database, {
    ...content,
    ...toMealTime(createTimestampOnDate(date, database.getNow())),
    status: 'pendingReview',
    aiEstimated: false,
    items: [],
  });
}

/** Replaces the input of `draft`, which keeps its capture time and its profile. */
export function updateDraft(database: Database, draft: Meal, content: DraftContent): Meal {
  const updatedDraft = { ...draft, ...content };
  saveMeal(database, updatedDraft);
  return updatedDraft;
}
