import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useMutateOnce } from '@/components/form/use-mutate-once';
import { Introduction } from '@/components/layout/Introduction';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/design-system/Button';
import { useCreateProfile } from '@/hooks/profiles';

import { GoalFields } from './GoalFields';
import { ProfileFields } from './ProfileFields';
import { useNewProfileForm } from './use-new-profile-form';

/** Creates the first profile. The route guard then replaces this screen with Today. */
export function ProfileSetupScreen(): ReactNode {
  const { t } = useTranslation();
  const form = useNewProfileForm();
  const createProfile = useMutateOnce(useCreateProfile());

  return (
    <Screen footer={<Button label={t('common.save')} onPress={form.handleSubmit(createProfile)} />}>
      <Introduction title={t('profiles.setup.title')} text={t('profiles.setup.text')} />
      <ProfileFields form={form} />
      <GoalFields form={form} hint={t('profiles.goals.newHint')} />
    </Screen>
  );
}
