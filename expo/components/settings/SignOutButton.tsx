import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/design-system/Button';

import { SignOutDialog } from './SignOutDialog';

interface SignOutButtonProps {
  variant?: 'plain' | 'secondary';
}

/** Needs a session, but no active profile. */
export function SignOutButton({ variant = 'plain' }: SignOutButtonProps): ReactNode {
  const { t } = useTranslation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <Button
        label={t('settings.signOut.action')}
        variant={variant}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && <SignOutDialog onCancel={() => setIsDialogOpen(false)} />}
    </>
  );
}
