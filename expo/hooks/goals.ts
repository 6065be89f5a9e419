import { getTargetsOnDate, type GoalData, type GoalTargets } from '@miska/core/profiles/goal';

import { listGoals } from '@/db/goals';

import { useCalendar } from './calendar';
import { useDatabaseQuery } from './database';

/** In ascending `effectiveDate` order. */
export function useGoals(profileId: string): GoalData[] {
  return useDatabaseQuery(['goals', profileId], ['goal'], (database) =>
    listGoals(database, profileId),
  );
}

export function useCurrentTargets(profileId: string): GoalTargets {
  return getTargetsOnDate(useGoals(profileId), useCalendar().today);
}
