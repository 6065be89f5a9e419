import type { LocalDate } from '../calendar/local-date';
import { ADULT_AGE, calculateAge } from '../profiles/age';
import { classifyQuestion } from './classify-question';
import { isWeightLossQuestion } from './is-weight-loss-question';

/** A profile has no birthday, so it may still be under 18 in the year in which it turns 18. */
function canBeMinor(birthYear: number | null, today: LocalDate): boolean {
  return birthYear !== null && calculateAge(birthYear, today) <= ADULT_AGE;
}

/** Returns the referral that the phone gives without a request, or `null` to ask the server. */
export function findLocalReferral(
  question: string,
  birthYear: number | null,
  today: LocalDate,
): 'urgent' | 'minorWeightLoss' | null {
  if (classifyQuestion(question) === 'urgent') {
    return 'urgent';
  }
  if (canBeMinor(birthYear, today) && isWeightLossQuestion(question)) {
    return 'minorWeightLoss';
  }
  return null;
}
