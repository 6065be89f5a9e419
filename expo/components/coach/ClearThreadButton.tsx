import type { Profile } from '@miska/core/profiles/profile';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/layout/ConfirmDialog';
import { IconButton } from '@/design-system/IconButton';
import { useClearCoachThread } from '@/hooks/coach-messages';

interface ClearThreadButtonProps {
  profile: Profile;
  isDisabled: boolean;
}

export function ClearThreadButton({ profile, isDisabled }: ClearThreadButtonProps): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate: clearThread } = useClearCoachThread();

  function handleConfirm(): void {
    setIsConfirming(false);
    clearThread(profile.id);
  }

  return (
    <>
      <IconButton
        icon={Trash}
        color="textSecondary"
        label={t('coach.clear.label')}
        isDisabled={isDisabled}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('coach.clear.title')}
          text={t('coach.clear.text', { name: profile.name })}
          confirmLabel={t('coach.clear.confirm')}
          isDestructive
          onConfirm={handleConfirm}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
