import { createTimestampOnDate } from '@miska/core/calendar/local-timestamp';
import type { LocalDate } from '@miska/core/calendar/local-date';
import { cleanText } from '@miska/core/input/text';
import { type Meal, toMealTime } from '@miska/core/meals/meal';

import { createMeal } from '@/db/meals';

import type { Session } from './open-session';

export interface MealInput extends Pick<Meal, 'profileId' | 'type' | 'source'> {
  date: LocalDate;
  text: string;
}

/** Stores what the user entered, so that neither a failed AI call nor a terminated app loses it. */
export function createDraft({ database }: Session, { date, text, ...input }: MealInput): Meal {
  return createMeal(database, {
    ...input,
    ...toMealTime(createTimestampOnDate(date, database.getNow())),
    status: 'pendingReview',
    inputText: cleanText(text) || null,
    photoUri: null,
    recordingUri: null,
    aiEstimated: false,
    items: [],
  });
}
