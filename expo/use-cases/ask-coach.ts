import { getTrailingRange } from '@miska/core/calendar/local-date';
import { toCoachSummaries } from '@miska/core/coach/coach-summaries';
import { findLocalReferral } from '@miska/core/coach/find-local-referral';
import { getReferralText } from '@miska/core/coach/referral-text';
import {
  type CoachRequest,
  MAX_COACH_SUMMARY_COUNT,
  MAX_QUESTION_LENGTH,
} from '@miska/core/contract/coach';
import { countCharacters } from '@miska/core/input/text';
import { getTargetsOnDate } from '@miska/core/profiles/goal';
import type { Profile } from '@miska/core/profiles/profile';

import { saveCoachExchange } from '@/db/coach-messages';
import { listDailySummaries } from '@/db/daily-summaries';
import { listGoals } from '@/db/goals';

import { listHealthDays } from './list-health-days';
import type { Session } from './open-session';
import { runAiAction } from './run-ai-action';

export class QuestionTooLongError extends Error {
  constructor(readonly characterCount: number) {
    super(`question has ${characterCount} characters; the maximum is ${MAX_QUESTION_LENGTH}`);
  }
}

function createCoachRequest(session: Session, profileId: string, question: string): CoachRequest {
  const { database, calendarStore, preferencesStore } = session;
  const { today } = calendarStore.getState();
  const range = getTrailingRange(today, MAX_COACH_SUMMARY_COUNT);
  return {
    language: preferencesStore.getState().language,
    question,
    goals: getTargetsOnDate(listGoals(database, profileId), today),
    dailySummaries: toCoachSummaries(
      listDailySummaries(database, profileId, range),
      listHealthDays(session, profileId, range),
    ),
  };
}

/**
 * Stores `question` and its reply in the thread of `profile`. A reply from the server costs one AI
 * action; a local referral needs no connection, consent or quota.
 */
export async function askCoach(
  session: Session,
  profile: Profile,
  question: string,
): Promise<void> {
  const { api, database, calendarStore, preferencesStore } = session;
  const { today } = calendarStore.getState();

  const referralKind = findLocalReferral(question, profile.birthYear, today);
  if (referralKind) {
    const reply = getReferralText(referralKind, preferencesStore.getState().language);
    saveCoachExchange(database, profile.id, { question, reply, isReferral: true });
    return;
  }

  const characterCount = countCharacters(question);
  if (characterCount > MAX_QUESTION_LENGTH) {
    throw new QuestionTooLongError(characterCount);
  }
  const request = createCoachRequest(session, profile.id, question);
  const { reply, isReferral } = await runAiAction(session, () => api.askCoach(request));
  saveCoachExchange(database, profile.id, { question, reply, isReferral });
}
