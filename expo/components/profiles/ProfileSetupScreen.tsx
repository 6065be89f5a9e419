import { PROFILE_COLORS } from '@miska/core/profiles/profile';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { createProfile } from '@/db/profiles';
import { Button } from '@/design-system/Button';
import { TextField } from '@/design-system/TextField';
import { useDatabaseMutation } from '@/hooks/database';

export function ProfileSetupScreen(): ReactNode {
  const { t } = useTranslation();
  const [name, setName] = useState('');
  const { mutate: saveProfile } = useDatabaseMutation(createProfile);
  const profile = {
    name,
    birthYear: null,
    sex: 'unspecified',
    heightCm: null,
    color: PROFILE_COLORS[0],
  } as const;

  return (
    <Screen footer={<Button label={t('common.save')} onPress={() => saveProfile(profile)} />}>
      <TextField label={t('profiles.name')} value={name} onChangeText={setName} />
    </Screen>
  );
}
