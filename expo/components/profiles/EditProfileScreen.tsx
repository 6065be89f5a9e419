import type { Profile } from '@miska/core/profiles/profile';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { pickChangedFields } from '@/components/form/pick-changed-fields';
import { UnsavedChangesGuard } from '@/components/form/UnsavedChangesGuard';
import { useMutateOnce } from '@/components/form/use-mutate-once';
import { RedirectBack } from '@/components/layout/RedirectBack';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Button } from '@/design-system/Button';
import { useCurrentTargets } from '@/hooks/goals';
import { useRecentWeighIns } from '@/hooks/measurements';
import { useProfiles, useUpdateProfile } from '@/hooks/profiles';
import type { ProfileInput } from '@/use-cases/save-profile';

import { DeleteProfileButton } from './DeleteProfileButton';
import { GoalFields } from './GoalFields';
import { GoalHistory } from './GoalHistory';
import { navigateToToday } from './navigate-to-today';
import { ProfileFields } from './ProfileFields';
import { useProfileForm } from './use-profile-form';

function ProfileEditor({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const [initialProfile] = useState(profile);
  const [initialTargets] = useState(useCurrentTargets(profile.id));
  const [latestWeighIn] = useRecentWeighIns(profile.id, 1);
  const form = useProfileForm(initialProfile, initialTargets);
  const { isDirty, dirtyFields } = form.formState;
  const update = useUpdateProfile();
  const updateProfile = useMutateOnce(update);

  function saveChanges({ details, targets, newWeightKg }: ProfileInput): void {
    // The height fields show a rounded value, which must not replace the stored one.
    const isHeightEdited = Object.values(dirtyFields.height ?? {}).includes(true);
    const heightCm = isHeightEdited ? details.heightCm : initialProfile.heightCm;
    updateProfile({
      profile,
      changedDetails: pickChangedFields(initialProfile, { ...details, heightCm }),
      changedTargets: pickChangedFields(initialTargets, targets),
      newWeightKg,
    });
  }

  return (
    <Screen
      header={<ScreenHeader title={t('profiles.editTitle')} />}
      footer={<Button label={t('common.save')} onPress={form.handleSubmit(saveChanges)} />}
    >
      <ProfileFields form={form} />
      <GoalFields
        form={form}
        hint={t('profiles.goals.editHint')}
        latestWeightKg={latestWeighIn?.weightKg}
      />
      <GoalHistory profileId={profile.id} />
      <DeleteProfileButton profile={profile} />
      <UnsavedChangesGuard
        hasChanges={isDirty}
        isFinished={update.isSuccess}
        onFinish={navigateToToday}
      />
    </Screen>
  );
}

export function EditProfileScreen(): ReactNode {
  const { profileId } = useLocalSearchParams<{ profileId: string }>();
  const profile = useProfiles().find(({ id }) => id === profileId);
  return profile ? <ProfileEditor key={profile.id} profile={profile} /> : <RedirectBack />;
}
