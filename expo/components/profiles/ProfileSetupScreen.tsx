import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useMutateOnce } from '@/components/form/use-mutate-once';
import { Introduction } from '@/components/layout/Introduction';
import { Screen } from '@/components/layout/Screen';
import { SignOutButton } from '@/components/settings/SignOutButton';
import { useAccountEmail } from '@/components/settings/use-account-email';
import { Button } from '@/design-system/Button';
import { Column } from '@/design-system/Layout';
import { Text } from '@/design-system/Text';
import { useCreateProfile } from '@/hooks/profiles';

import { GoalFields } from './GoalFields';
import { ProfileFields } from './ProfileFields';
import { useNewProfileForm } from './use-new-profile-form';

/** A family that expected its records lands here if it signed in with another address. */
function AccountNotice(): ReactNode {
  const { t } = useTranslation();
  const email = useAccountEmail();
  return (
    <Column>
      <Text variant="caption" color="textSecondary" align="center">
        {email ? t('profiles.setup.signedInAs', { email }) : t('profiles.setup.signedInWithApple')}
      </Text>
      <SignOutButton />
    </Column>
  );
}

/** Creates the first profile. The route guard then replaces this screen with Today. */
export function ProfileSetupScreen(): ReactNode {
  const { t } = useTranslation();
  const form = useNewProfileForm();
  const createProfile = useMutateOnce(useCreateProfile());

  return (
    <Screen footer={<Button label={t('common.save')} onPress={form.handleSubmit(createProfile)} />}>
      <Column>
        <Introduction title={t('profiles.setup.title')} text={t('profiles.setup.text')} />
        <AccountNotice />
      </Column>
      <ProfileFields form={form} />
      <GoalFields form={form} hint={t('profiles.goals.newHint')} />
    </Screen>
  );
}
