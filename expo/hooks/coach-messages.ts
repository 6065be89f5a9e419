import type { UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';

import { clearCoachThread, type CoachMessage, listLatestCoachMessages } from '@/db/coach-messages';

import { useDatabaseMutation, useDatabaseQuery } from './database';

const PAGE_SIZE = 30;

interface CoachThread {
  /** Newest first. */
  messages: CoachMessage[];
  loadEarlierMessages: () => void;
}

/** Reads only the pages that the user has scrolled to. */
export function useCoachThread(profileId: string): CoachThread {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const messages = useDatabaseQuery(
    ['coachMessages', profileId, limit],
    ['coachMessage'],
    (database) => listLatestCoachMessages(database, profileId, limit),
  );

  function loadEarlierMessages(): void {
    if (messages.length === limit) {
      setLimit(limit + PAGE_SIZE);
    }
  }

  return { messages, loadEarlierMessages };
}

export function useClearCoachThread(): UseMutationResult<void, Error, string> {
  return useDatabaseMutation(clearCoachThread);
}
