import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/layout/ConfirmDialog';
import { navigateBack } from '@/components/layout/navigate-back';
import { IconButton } from '@/design-system/IconButton';
import { useDiscardDraft } from '@/hooks/meals';

import { useEditor } from './editor-context';

/** Asks first, because the draft's files and its estimate cannot be restored. */
export function DiscardButton(): ReactNode {
  const { t } = useTranslation();
  const mealId = useEditor((state) => state.meal.id);
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const { mutate: discardDraft } = useDiscardDraft();

  function handleConfirm(): void {
    setIsDialogVisible(false);
    discardDraft(mealId, { onSuccess: navigateBack });
  }

  return (
    <>
      <IconButton
        icon={Trash}
        color="textSecondary"
        label={t('mealEditor.discard.button')}
        onPress={() => setIsDialogVisible(true)}
      />
      {isDialogVisible && (
        <ConfirmDialog
          title={t('mealEditor.discard.title')}
          text={t('mealEditor.discard.text')}
          confirmLabel={t('mealEditor.discard.confirm')}
          isDestructive
          onConfirm={handleConfirm}
          onCancel={() => setIsDialogVisible(false)}
        />
      )}
    </>
  );
}
