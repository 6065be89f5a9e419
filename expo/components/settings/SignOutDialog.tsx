import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDoubleTapGuard } from '@/components/form/use-double-tap-guard';
import { ConfirmDialog } from '@/components/layout/ConfirmDialog';
import { useSession } from '@/providers/contexts';
import { signOut, syncBeforeSignOut } from '@/use-cases/sign-out';

/** Asks, syncs, and asks again if changes remain unsynced. */
export function SignOutDialog({ onCancel }: { onCancel: () => void }): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const syncMutation = useMutation({ mutationFn: syncBeforeSignOut });
  const signOutMutation = useMutation({ mutationFn: signOut });
  const unsyncedCount = syncMutation.data ?? 0;

  function syncAndSignOut(): void {
    // A callback of `mutate` does not run after unmount, so dismissing the dialog cancels.
    syncMutation.mutate(session, {
      onSuccess: (remainingCount) => {
        if (remainingCount === 0) {
          signOutMutation.mutate(session);
        }
      },
    });
  }

  // Offline, the warning appears at once, with its button under the second tap of a double tap.
  const handleConfirm = useDoubleTapGuard<void>(() => {
    if (unsyncedCount > 0) {
      signOutMutation.mutate(session);
    } else {
      syncAndSignOut();
    }
  });

  if (unsyncedCount > 0) {
    return (
      <ConfirmDialog
        title={t('settings.signOut.unsyncedTitle', { count: unsyncedCount })}
        text={t('settings.signOut.unsyncedText')}
        confirmLabel={t('settings.signOut.confirmUnsynced')}
        isDestructive
        isLoading={signOutMutation.isPending}
        onConfirm={handleConfirm}
        onCancel={onCancel}
      />
    );
  }
  return (
    <ConfirmDialog
      title={t('settings.signOut.title')}
      text={t('settings.signOut.text')}
      confirmLabel={t('settings.signOut.confirm')}
      isLoading={syncMutation.isPending || signOutMutation.isPending}
      onConfirm={handleConfirm}
      onCancel={onCancel}
    />
  );
}
