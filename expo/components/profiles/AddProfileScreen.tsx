import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { UnsavedChangesGuard } from '@/components/form/UnsavedChangesGuard';
import { useMutateOnce } from '@/components/form/use-mutate-once';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Button } from '@/design-system/Button';
import { useCanAddProfile, useCreateProfile } from '@/hooks/profiles';

import { GoalFields } from './GoalFields';
import { navigateToToday } from './navigate-to-today';
import { ProfileFields } from './ProfileFields';
import { ProfileLimitNotice } from './ProfileLimitNotice';
import { useNewProfileForm } from './use-new-profile-form';

export function AddProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const form = useNewProfileForm();
  const creation = useCreateProfile();
  const createProfile = useMutateOnce(creation);
  // A link can open this screen at the limit, and a sync can reach the limit while it is open.
  const isBlocked = !useCanAddProfile() && !creation.isPending && !creation.isSuccess;

  return (
    <Screen
      header={<ScreenHeader title={t('profiles.newTitle')} />}
      footer={
        <Button
          label={t('common.save')}
          isDisabled={isBlocked}
          onPress={form.handleSubmit(createProfile)}
        />
      }
    >
      {isBlocked && <ProfileLimitNotice />}
      <ProfileFields form={form} />
      <GoalFields form={form} hint={t('profiles.goals.newHint')} />
      <UnsavedChangesGuard
        hasChanges={form.formState.isDirty}
        isFinished={creation.isSuccess}
        onFinish={navigateToToday}
      />
    </Screen>
  );
}
