import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/design-system/Button';
import { Column } from '@/design-system/Layout';
import { Sheet } from '@/design-system/Sheet';

import { ConsentDetails } from './ConsentDetails';

export interface ConsentSheetProps {
  isVisible: boolean;
  onAllow: () => void;
  onDecline: () => void;
}

export function ConsentSheet({ isVisible, onAllow, onDecline }: ConsentSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet isVisible={isVisible} title={t('ai.consent.title')} onDismiss={onDecline}>
      <ConsentDetails />
      <Column gap="sm">
        <Button label={t('ai.consent.allow')} onPress={onAllow} />
        <Button label={t('ai.consent.decline')} variant="secondary" onPress={onDecline} />
      </Column>
    </Sheet>
  );
}
