import { deriveGoalId, type GoalData } from '@miska/core/profiles/goal';

import type { Database } from './database';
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
