import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/design-system/Button';
import { EmptyState } from '@/design-system/EmptyState';
import { Column } from '@/design-system/Layout';

import { ScreenFrame } from './Screen';

export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ScreenFrame>
      <Column flex={1} justify="center">
        <EmptyState
          icon={TriangleAlert}
          title={t('errors.screen.title')}
          text={t('errors.screen.text')}
        >
          <Button label={t('common.retry')} onPress={retry} />
        </EmptyState>
      </Column>
    </ScreenFrame>
  );
}
