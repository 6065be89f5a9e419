import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/layout/ConfirmDialog';
import { Button } from '@/design-system/Button';
import { useDisconnectHealthStore } from '@/hooks/health';

import { HEALTH_STORE } from './health-store';

export function DisconnectButton(): ReactNode {
  const { t } = useTranslation();
  const { mutate: disconnect } = useDisconnectHealthStore();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const store = t(`health.${HEALTH_STORE}.name`);

  function handleConfirm(): void {
    setIsDialogVisible(false);
    disconnect();
  }

  return (
    <>
      <Button
        label={t('health.disconnect.button', { store })}
        variant="plainDanger"
        onPress={() => setIsDialogVisible(true)}
      />
      {isDialogVisible && (
        <ConfirmDialog
          title={t('health.disconnect.title', { store })}
          text={t('health.disconnect.text', { store })}
          confirmLabel={t('health.disconnect.confirm')}
          isDestructive
          onConfirm={handleConfirm}
          onCancel={() => setIsDialogVisible(false)}
        />
      )}
    </>
  );
}
