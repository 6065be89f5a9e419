import type { Profile } from '@miska/core/profiles/profile';

import type { Database } from './database';
import { selectRecords } from './record-queries';
import { assertProfileExists, saveRecord } from './record-writes';

export type NewProfile = Omit<Profile, 'id' | 'createdAt'>;

/** `id` breaks a tie, so that every phone has the same order. */
function compareProfiles(first: Profile, second: Profile): number {
  const differenceMs = Date.parse(first.createdAt) - Date.parse(second.createdAt);
  if (differenceMs !== 0) {
    return differenceMs;
  }
  return first.id < second.id ? -1 : 1;
}

/** Lists profiles in the order of their creation. */
export function listProfiles(database: Database): Profile[] {
  return selectRecords(database, 'profile')
    .map(({ profileId, ...profile }) => profile)
    .sort(compareProfiles);
}

export function createProfile(database: Database, newProfile: NewProfile): Profile {
  const id = database.createId();
  const data = { ...newProfile, createdAt: database.getNow().toISOString() };
  saveRecord(database, { type: 'profile', id, profileId: id, data });
  return { ...data, id };
}

export function updateProfile(database: Database, { id, ...data }: Profile): void {
  assertProfileExists(database, id);
  saveRecord(database, { type: 'profile', id, profileId: id, data });
}

/** Also erases the profile's records, drafts and coach thread. It cannot be undone. */
export function deleteProfile(database: Database, id: string): void {
  saveRecord(database, { type: 'profile', id, profileId: id, data: null });
}
