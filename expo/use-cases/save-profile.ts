import { toLocalDate } from '@miska/core/calendar/local-date';
import { createEmptyMeasurement } from '@miska/core/measurements/measurement';
import type { GoalTargets } from '@miska/core/profiles/goal';
import type { Profile } from '@miska/core/profiles/profile';

import { type Database, runTransaction } from '@/db/database';
import { applyTargets } from '@/db/goals';
import { createMeasurement } from '@/db/measurements';
import { createProfile, type NewProfile, updateProfile } from '@/db/profiles';

export interface ProfileInput<Details extends NewProfile = NewProfile> {
  profile: Details;
  /** They apply from today. `null` leaves the goals as they are. */
  targets: GoalTargets | null;
  /** A weight that was entered for a goal suggestion. It becomes a measurement of today. */
  newWeightKg: number | null;
}

function saveRelatedRecords(
  database: Database,
  profileId: string,
  { targets, newWeightKg }: ProfileInput,
): void {
  const today = toLocalDate(database.getNow());
  if (targets) {
    applyTargets(database, profileId, targets, today);
  }
  if (newWeightKg !== null) {
    createMeasurement(database, {
      ...createEmptyMeasurement(today),
      profileId,
      weightKg: newWeightKg,
    });
  }
}

export function saveNewProfile(database: Database, input: ProfileInput): Profile {
  return runTransaction(database, () => {
    const profile = createProfile(database, input.profile);
    saveRelatedRecords(database, profile.id, input);
    return profile;
  });
}

export function saveEditedProfile(database: Database, input: ProfileInput<Profile>): void {
  runTransaction(database, () => {
    updateProfile(database, input.profile);
    saveRelatedRecords(database, input.profile.id, input);
  });
}
