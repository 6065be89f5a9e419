import { getMealTimestamp, type Meal } from '@miska/core/meals/meal';
import { getMealTitle } from '@miska/core/meals/meal-title';
import { sumNutrients } from '@miska/core/meals/nutrients';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, type ListRowProps } from '@/design-system/ListRow';
import { useFormatter } from '@/providers/contexts';

import { formatMacros } from './format-macros';
import { MealThumbnail } from './MealThumbnail';

interface MealRowProps extends Partial<ListRowProps> {
  meal: Meal;
}

/** A saved meal in a list. A tap opens Meal Detail. */
export function MealRow({ meal, ...rowProps }: MealRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatTime } = useFormatter();
  const totals = sumNutrients(meal.items);
  return (
    <ListRow
      leading={<MealThumbnail meal={meal} />}
      title={getMealTitle(meal.items)}
      subtitle={`${formatTime(getMealTimestamp(meal))} · ${formatMacros(t, totals)}`}
      value={formatAmount(totals.kcal, 'kcal')}
      trailing={null}
      onPress={() => router.navigate(`/meals/${meal.id}`)}
      {...rowProps}
    />
  );
}
