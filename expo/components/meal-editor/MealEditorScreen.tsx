import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { navigateBack, ScreenHeader } from '@/components/layout/ScreenHeader';
import { saveMeal } from '@/db/meals';
import { Button } from '@/design-system/Button';
import { ListRow } from '@/design-system/ListRow';
import { ListSection } from '@/design-system/ListSection';
import { useDatabaseMutation } from '@/hooks/database';
import { useMeal } from '@/hooks/meals';
import { useFormatter } from '@/providers/contexts';

export function MealEditorScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormatter();
  const meal = useMeal(useLocalSearchParams<{ mealId: string }>().mealId);
  const { mutate } = useDatabaseMutation(saveMeal, navigateBack);
  if (!meal) {
    return null;
  }
  return (
    <Screen
      header={
        <ScreenHeader
          title={t(meal.aiEstimated ? 'mealEditor.reviewTitle' : 'mealEditor.manualTitle')}
        />
      }
      footer={
        <Button label={t('common.save')} onPress={() => mutate({ ...meal, status: 'saved' })} />
      }
    >
      <ListSection>
        {meal.items.map((item) => (
          <ListRow key={item.id} title={item.name} value={formatAmount(item.kcal, 'kcal')} />
        ))}
      </ListSection>
    </Screen>
  );
}
