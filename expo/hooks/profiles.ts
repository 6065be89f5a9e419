import type { Profile } from '@miska/core/profiles/profile';

import { listProfiles } from '@/db/profiles';

import { useDatabaseQuery } from './database';

export function useProfiles(): Profile[] {
  return useDatabaseQuery(['profiles'], ['profile'], listProfiles);
}
