import type { DateRange, LocalDate } from '@miska/core/calendar/local-date';
import { deriveGoalId, type GoalData, type GoalTargets } from '@miska/core/profiles/goal';
import { and, between, eq, sql } from 'drizzle-orm';

import { type Database, runTransaction } from './database';
import { listRecords, selectRecords } from './record-queries';
import { saveRecord } from './record-writes';
import { records } from './schema';

/** Lists goals in ascending `effectiveDate` order. */
export function listGoals(database: Database, profileId: string): GoalData[] {
  return listRecords(database, 'goal', profileId);
}

/** Lists the goals that hold on a date of `range`, in ascending `effectiveDate` order. */
export function listGoalsForRange(
  database: Database,
  profileId: string,
  { startDate, endDate }: DateRange,
): GoalData[] {
  const firstEffectiveDate = sql`(
    select coalesce(max(local_date), ${startDate}) from records
    where type = 'goal' and profile_id = ${profileId} and local_date <= ${startDate}
  )`;
  const isInForce = between(records.localDate, firstEffectiveDate, endDate);
  const goals = selectRecords(database, 'goal', and(eq(records.profileId, profileId), isInForce));
  // The first goal also covers a range that ends before its `effectiveDate`.
  return goals.length > 0 ? goals : listGoals(database, profileId).slice(0, 1);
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
