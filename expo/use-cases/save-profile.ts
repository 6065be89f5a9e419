import { toLocalDate } from '@miska/core/calendar/local-date';
import { createEmptyMeasurement } from '@miska/core/measurements/measurement';
import { getTargetsOnDate, type GoalTargets } from '@miska/core/profiles/goal';
import type { Profile } from '@miska/core/profiles/profile';

import { type Database, runTransaction } from '@/db/database';
import { applyTargets, listGoals } from '@/db/goals';
import { createMeasurement } from '@/db/measurements';
import { createProfile, type NewProfile, updateProfile } from '@/db/profiles';

export interface ProfileInput {
  details: NewProfile;
  targets: GoalTargets;
  /** A weight that was entered for a goal suggestion. It becomes a measurement of today. */
  newWeightKg: number | null;
}

export interface ProfileEdit extends Pick<ProfileInput, 'newWeightKg'> {
  /** The stored version. */
  profile: Profile;
  changedDetails: Partial<NewProfile>;
  changedTargets: Partial<GoalTargets>;
}

function saveTargets(database: Database, profileId: string, targets: Partial<GoalTargets>): void {
  const today = toLocalDate(database.getNow());
  const currentTargets = getTargetsOnDate(listGoals(database, profileId), today);
  applyTargets(database, profileId, { ...currentTargets, ...targets }, today);
}

function saveWeight(database: Database, profileId: string, weightKg: number | null): void {
  if (weightKg !== null) {
    const today = toLocalDate(database.getNow());
    createMeasurement(database, { ...createEmptyMeasurement(today), profileId, weightKg });
  }
}

export function saveNewProfile(
  database: Database,
  { details, targets, newWeightKg }: ProfileInput,
): Profile {
  return runTransaction(database, () => {
    const profile = createProfile(database, details);
    saveTargets(database, profile.id, targets);
    saveWeight(database, profile.id, newWeightKg);
    return profile;
  });
}

/** Skips an unchanged record, whose new `updatedAt` would win over another phone's unsynced edit. */
export function saveEditedProfile(
  database: Database,
  { profile, changedDetails, changedTargets, newWeightKg }: ProfileEdit,
): Profile {
  const editedProfile = { ...profile, ...changedDetails };
  runTransaction(database, () => {
    if (Object.keys(changedDetails).length > 0) {
      updateProfile(database, editedProfile);
    }
    if (Object.keys(changedTargets).length > 0) {
      saveTargets(database, profile.id, changedTargets);
    }
    saveWeight(database, profile.id, newWeightKg);
  });
  return editedProfile;
}
