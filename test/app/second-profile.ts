import type { Profile } from '@miska/core/profiles/profile';
import { buildProfile } from '@test/fixtures/builders';

import type { Database } from '@/db/database';
import { createProfile } from '@/db/profiles';

/** Adds "Dad" with a later `createdAt`, so the first profile remains the active one. */
export function addSecondProfile(database: Database): Profile {
  jest.advanceTimersByTime(1);
  return createProfile(database, buildProfile({ name: 'Dad' }));
}
