import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/layout/ConfirmDialog';
import { navigateBack } from '@/components/layout/navigate-back';

interface UnsavedChangesGuardProps {
  hasChanges: boolean;
  /** Set after a save or a deletion. The screen then closes, once the guard is off. */
  isFinished: boolean;
  /** Closes the screen, by default by going back. Its identity must be stable across renders. */
  onFinish?: () => void;
}

/** Asks before Back, a swipe or Android's back button discards what the user typed. */
export function UnsavedChangesGuard({
  hasChanges,
  isFinished,
  onFinish = navigateBack,
}: UnsavedChangesGuardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges && !isFinished, ({ data }) => setBlockedAction(data.action));

  useEffect(() => {
    if (isFinished) {
      onFinish();
    }
  }, [isFinished, onFinish]);

  if (!blockedAction) {
    return null;
  }
  return (
    <ConfirmDialog
      title={t('common.unsavedChanges.title')}
      text={t('common.unsavedChanges.text')}
      confirmLabel={t('common.unsavedChanges.confirm')}
      isDestructive
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
