import { MEAL_TYPES } from '@miska/core/meals/meal-type';
import { sumNutrients } from '@miska/core/meals/nutrients';
import Soup from 'lucide-react-native/icons/soup';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MealRow } from '@/components/meals/MealRow';
import { EmptyState } from '@/design-system/EmptyState';
import { ListSection } from '@/design-system/ListSection';
import { useCalendar } from '@/hooks/calendar';
import { useSavedMeals } from '@/hooks/meals';
import { useActiveProfile, useFormatter } from '@/providers/contexts';

export function MealsByType(): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormatter();
  const meals = useSavedMeals(useActiveProfile().id, useCalendar().selectedDate);

  if (meals.length === 0) {
    return (
      <EmptyState icon={Soup} title={t('today.noMeals.title')} text={t('today.noMeals.text')} />
    );
  }
  return MEAL_TYPES.map((type) => {
    const mealsOfType = meals.filter((meal) => meal.type === type);
    if (mealsOfType.length === 0) {
      return null;
    }
    const { kcal } = sumNutrients(mealsOfType.flatMap((meal) => meal.items));
    return (
      <ListSection
        key={type}
        title={t(`meal.types.${type}`)}
        detail={mealsOfType.length > 1 ? formatAmount(kcal, 'kcal') : undefined}
      >
        {mealsOfType.map((meal) => (
          <MealRow key={meal.id} meal={meal} />
        ))}
      </ListSection>
    );
  });
}
