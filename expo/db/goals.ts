import type { LocalDate } from '@miska/core/calendar/local-date';
import { deriveGoalId, type GoalData, type GoalTargets } from '@miska/core/profiles/goal';

import { type Database, runTransaction } from './database';
import { listRecords } from './record-queries';
import { saveRecord } from './record-writes';

/** Lists goals in ascending `effectiveDate` order. */
export function listGoals(database: Database, profileId: string): GoalData[] {
  return listRecords(database, 'goal', profileId);
}

/** Replaces the profile's goal with the same `effectiveDate`, if there is one. */
export function saveGoal(database: Database, profileId: string, goal: GoalData): void {
  const id = deriveGoalId(profileId, goal.effectiveDate);
  saveRecord(database, { type: 'goal', id, profileId, data: goal });
}

/**
 * Makes `targets` hold from `startDate` on. A goal with a later date, which a phone in a time zone
 * further east can have set, is overwritten too: it would otherwise revert the change.
 */
export function applyTargets(
  database: Database,
  profileId: string,
  targets: GoalTargets,
  startDate: LocalDate,
): void {
  const laterDates = listGoals(database, profileId)
    .map((goal) => goal.effectiveDate)
    .filter((date) => date > startDate);
  runTransaction(database, () => {
    for (const effectiveDate of [startDate, ...laterDates]) {
      saveGoal(database, profileId, { ...targets, effectiveDate });
    }
  });
}
