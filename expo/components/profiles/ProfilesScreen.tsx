import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Button } from '@/design-system/Button';
import { ListSection } from '@/design-system/ListSection';
import { useCanAddProfile, useProfiles } from '@/hooks/profiles';

import { ProfileLimitNotice } from './ProfileLimitNotice';
import { ProfileRow } from './ProfileRow';

export function ProfilesScreen(): ReactNode {
  const { t } = useTranslation();
  const profiles = useProfiles();
  const canAddProfile = useCanAddProfile();

  return (
    <Screen header={<ScreenHeader title={t('profiles.title')} />}>
      <ListSection footnote={t('profiles.listHint')}>
        {profiles.map((profile) => (
          <ProfileRow key={profile.id} profile={profile} />
        ))}
      </ListSection>
      <Button
        label={t('profiles.add')}
        icon={Plus}
        isDisabled={!canAddProfile}
        onPress={() => router.navigate('/profiles/new')}
      />
      {!canAddProfile && <ProfileLimitNotice />}
    </Screen>
  );
}
