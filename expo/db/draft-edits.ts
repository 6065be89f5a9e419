import type { FoodItem } from '@miska/core/meals/food-item';
import type { Meal } from '@miska/core/meals/meal';
import { appendEstimate, type MealForm } from '@miska/core/meals/meal-form';
import { eq } from 'drizzle-orm';

import { type Database, runTransaction } from './database';
import { type DraftData, findDraft } from './meals';
import { assertProfileExists } from './record-writes';
import { drafts } from './schema';

export function findDraftForm(database: Database, mealId: string): MealForm | undefined {
  const row = database.orm.select().from(drafts).where(eq(drafts.id, mealId)).get();
  const data: DraftData | undefined = row?.data;
  return data?.form;
}

function updateDraftRow(database: Database, draft: Meal, form: MealForm | undefined): void {
  const { id, profileId, status, photoUri, recordingUri, ...mealData } = draft;
  const data: DraftData = { ...mealData, form };
  assertProfileExists(database, profileId);
  database.orm.update(drafts).set({ profileId, data }).where(eq(drafts.id, id)).run();
}

/**
 * Stores the editor's state, unless the draft was saved, discarded or estimated since it opened.
 * It runs on each keystroke, so it reports no changed resource: `closeDraftEditing` does.
 */
export function saveDraftEdits(database: Database, draft: Meal, form: MealForm): void {
  if (findDraft(database, draft.id)?.aiEstimated === draft.aiEstimated) {
    runTransaction(database, () => updateDraftRow(database, draft, form));
  }
}

/** Appends to any typed items. Does nothing if the draft was saved, discarded or estimated. */
export function saveDraftEstimate(database: Database, mealId: string, estimate: FoodItem[]): void {
  const draft = findDraft(database, mealId);
  if (!draft || draft.aiEstimated) {
    return;
  }
  const estimatedItems = estimate.map((item) => ({ ...item, id: database.createId() }));
  const items = [...draft.items, ...estimatedItems];
  const form = findDraftForm(database, mealId);
  database.write({ resources: ['draft'], origin: 'local' }, () =>
    updateDraftRow(
      database,
      { ...draft, items, aiEstimated: true },
      form && appendEstimate(form, estimatedItems),
    ),
  );
}
