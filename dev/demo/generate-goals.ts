import type { LocalDate } from '@miska/core/calendar/local-date';
import type { SyncRecord } from '@miska/core/contract/sync';
import { deriveGoalId } from '@miska/core/profiles/goal';
import { calculateMacroTargets } from '@miska/core/profiles/goal-suggestion';

import { createTimestamp, type ProfileContext } from './profile-context';

const GOAL_INTERVAL_DAYS = 30;
const PAST_KCAL_OFFSETS = [-100, -50, 50, 100];

/** The latest goal has the member's `kcal`. */
export function generateGoals(
  { profileId, member, random }: ProfileContext,
  dates: LocalDate[],
): SyncRecord[] {
  const effectiveDates = dates.filter((_date, index) => index % GOAL_INTERVAL_DAYS === 0);
  return effectiveDates.map((effectiveDate) => {
    const isLatest = effectiveDate === effectiveDates.at(-1);
    const kcal = isLatest ? member.kcal : member.kcal + random.pickItem(PAST_KCAL_OFFSETS);
    return {
      type: 'goal',
      id: deriveGoalId(profileId, effectiveDate),
      profileId,
      updatedAt: createTimestamp(effectiveDate, 6, 0).at,
      data: {
        effectiveDate,
        kcal,
        ...calculateMacroTargets(kcal),
        waterMl: member.waterMl,
        steps: 8000,
      },
    };
  });
}
