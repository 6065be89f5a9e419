import { router } from 'expo-router';
import Soup from 'lucide-react-native/icons/soup';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Button } from '@/design-system/Button';
import { EmptyState } from '@/design-system/EmptyState';

export function MissingMealScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('mealDetail.title')} />}>
      <EmptyState
        icon={Soup}
        title={t('mealDetail.missing.title')}
        text={t('mealDetail.missing.text')}
      >
        <Button
          label={t('mealDetail.missing.openToday')}
          variant="secondary"
          onPress={() => router.dismissTo('/')}
        />
      </EmptyState>
    </Screen>
  );
}
