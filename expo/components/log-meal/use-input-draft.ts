import type { Meal } from '@miska/core/meals/meal';
import { useState } from 'react';

import { useCalendar } from '@/hooks/calendar';
import { useDiscardDraft } from '@/hooks/meals';
import { useActiveProfile, useSession } from '@/providers/contexts';
import { createDraft, type DraftContent, updateDraft } from '@/use-cases/create-draft';

import type { InputFile } from './use-input-file';
import type { MealInput } from './use-meal-input';

interface InputDraft {
  /** Creates the draft on the first call, and updates it on every later one. */
  storeDraft: () => Promise<Meal>;
  discardStoredDraft: () => void;
  hasUnstoredInput: boolean;
}

function isFileUnstored(file: InputFile | null, storedPath?: string | null): boolean {
  return file !== null && (file.path === null || file.path !== storedPath);
}

/** The one draft of a visit to Log Meal. */
export function useInputDraft(input: MealInput): InputDraft {
  const { type, source, inputText, photo, recording } = input;
  const { database } = useSession();
  const profile = useActiveProfile();
  const { selectedDate } = useCalendar();
  const { mutate: discardDraft } = useDiscardDraft();
  const [draft, setDraft] = useState<Meal | null>(null);

  async function storeDraft(): Promise<Meal> {
    const content: DraftContent = {
      type,
      source,
      inputText,
      photoUri: photo && (await photo.importFile()),
      recordingUri: recording && (await recording.importFile()),
    };
    const storedDraft = draft
      ? updateDraft(database, draft, content)
      : createDraft(database, { ...content, profileId: profile.id, date: selectedDate });
    setDraft(storedDraft);
    return storedDraft;
  }

  function discardStoredDraft(): void {
    if (draft) {
      discardDraft(draft.id);
    }
  }

  const hasUnstoredInput =
    (inputText !== null && inputText !== draft?.inputText) ||
    isFileUnstored(photo, draft?.photoUri) ||
    isFileUnstored(recording, draft?.recordingUri);

  return { storeDraft, discardStoredDraft, hasUnstoredInput };
}
