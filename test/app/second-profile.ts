import type { Profile } from '@miska/core/profiles/profile';
import { buildProfile } from '@test/fixtures/builders';

import type { Database } from '@/db/database';
import { createProfile } from '@/db/profiles';

/** Adds "Dad". The first profile remains the active one. */
export function addSecondProfile(database: Database): Profile {
  return createProfile(database, buildProfile({ name: 'Dad' }));
}
