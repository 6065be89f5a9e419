import { PLAN_LIMITS } from '@miska/core/plans/plan';
import type { Profile } from '@miska/core/profiles/profile';
import type { UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { deleteProfile, listProfiles } from '@/db/profiles';
import { showToast } from '@/design-system/Toast';
import {
  type ProfileEdit,
  type ProfileInput,
  saveEditedProfile,
  saveNewProfile,
} from '@/use-cases/save-profile';

import { usePlan } from './account';
import { useDatabaseMutation, useDatabaseQuery } from './database';
import { useSetPreferences } from './preferences';

export function useProfiles(): Profile[] {
  return useDatabaseQuery(['profiles'], ['profile'], listProfiles);
}

/** The limit blocks only new profiles: after a downgrade, the existing ones stay writable. */
export function useCanAddProfile(): boolean {
  const { profileCount } = PLAN_LIMITS[usePlan()];
  return useProfiles().length < profileCount;
}

/** The new profile becomes the active one. */
export function useCreateProfile(): UseMutationResult<Profile, Error, ProfileInput> {
  const setPreferences = useSetPreferences();
  return useDatabaseMutation(saveNewProfile, ({ id }) => setPreferences({ activeProfileId: id }));
}

export function useUpdateProfile(): UseMutationResult<Profile, Error, ProfileEdit> {
  const { t } = useTranslation();
  return useDatabaseMutation(saveEditedProfile, ({ name }) =>
    showToast({ text: t('profiles.saved', { name }) }),
  );
}

export function useDeleteProfile(): UseMutationResult<void, Error, Profile> {
  const { t } = useTranslation();
  return useDatabaseMutation(
    (database, profile: Profile) => deleteProfile(database, profile.id),
    (_result, { name }) => showToast({ text: t('profiles.deleted', { name }) }),
  );
}
