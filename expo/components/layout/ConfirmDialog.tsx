import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/design-system/Button';
import { Dialog } from '@/design-system/Dialog';
import { Column } from '@/design-system/Layout';

interface ConfirmDialogProps {
  title: string;
  text?: string;
  confirmLabel: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  /** Fields above the buttons. */
  children?: ReactNode;
}

export function ConfirmDialog({
  title,
  text,
  confirmLabel,
  isDestructive,
  isLoading,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Dialog title={title} text={text} onDismiss={onCancel}>
      {children}
      <Column gap="xs">
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          isLoading={isLoading}
          onPress={onConfirm}
        />
        <Button
          label={t('common.cancel')}
          variant="plain"
          isDisabled={isLoading}
          onPress={onCancel}
        />
      </Column>
    </Dialog>
  );
}
