import type { Meal } from '@miska/core/meals/meal';

import { saveDraftEstimate } from '@/db/draft-edits';

import type { Session } from './open-session';
import { runAiAction } from './run-ai-action';

export class MissingPhotoError extends Error {
  constructor(path: string) {
    super(`Photo file ${path} is missing and the draft has no inputText`);
  }
}

async function readPhoto({ services }: Session, draft: Meal): Promise<string | undefined> {
  if (draft.photoUri === null) {
    return undefined;
  }
  const photoBase64 = await services.fileStorage.readBase64(draft.photoUri);
  if (photoBase64 === null && draft.inputText === null) {
    throw new MissingPhotoError(draft.photoUri);
  }
  return photoBase64 ?? undefined;
}

/** Costs one AI action, and stores the estimated items on the draft. */
export async function estimateDraft(session: Session, draft: Meal): Promise<void> {
  const { api, database, preferencesStore } = session;
  const request = {
    language: preferencesStore.getState().language,
    text: draft.inputText ?? undefined,
    photoBase64: await readPhoto(session, draft),
  };
  const estimate = await runAiAction(session, () => api.estimateMeal(request));
  saveDraftEstimate(database, draft.id, estimate.items);
}
