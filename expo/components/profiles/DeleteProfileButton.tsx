import type { Profile } from '@miska/core/profiles/profile';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/layout/ConfirmDialog';
import { Button } from '@/design-system/Button';
import { useDeleteProfile } from '@/hooks/profiles';

export function DeleteProfileButton({ profile }: { profile: Profile }): ReactNode {
  const { t } = useTranslation();
  const { mutate: deleteProfile } = useDeleteProfile();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        label={t('profiles.deletion.button')}
        variant="plainDanger"
        icon={Trash}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('profiles.deletion.title', { name: profile.name })}
          text={t('profiles.deletion.text')}
          confirmLabel={t('common.delete')}
          isDestructive
          onConfirm={() => {
            setIsConfirming(false);
            deleteProfile(profile);
          }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
