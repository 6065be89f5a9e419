import { SUGGESTION_DAY_COUNT, suggestMeals } from '@miska/core/meals/frequent-meals';
import type { Meal } from '@miska/core/meals/meal';
import { getMealTitle } from '@miska/core/meals/meal-title';
import type { MealType } from '@miska/core/meals/meal-type';
import { sumNutrients } from '@miska/core/meals/nutrients';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDoubleTapGuard } from '@/components/form/use-double-tap-guard';
import { MealThumbnail } from '@/components/meals/MealThumbnail';
import { Icon } from '@/design-system/Icon';
import { ListRow } from '@/design-system/ListRow';
import { ListSection } from '@/design-system/ListSection';
import { useCalendar } from '@/hooks/calendar';
import { useMealGroups } from '@/hooks/meal-groups';
import { useLogMealCopy } from '@/hooks/meals';
import { useActiveProfile, useFormatter } from '@/providers/contexts';

interface MealSuggestionsProps {
  query: string;
  type: MealType;
  onLogged: () => void;
}

/** Past meals that match `query`. A tap logs a copy as `type` on the selected day. */
export function MealSuggestions({ query, type, onLogged }: MealSuggestionsProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatDay } = useFormatter();
  const { today, selectedDate } = useCalendar();
  const groups = useMealGroups(useActiveProfile().id, SUGGESTION_DAY_COUNT);
  const { mutate: logCopy } = useLogMealCopy();
  const logMeal = useDoubleTapGuard((original: Meal) =>
    logCopy({ original, date: selectedDate, type }, { onSuccess: onLogged }),
  );
  const meals = suggestMeals(groups, type, query);

  if (meals.length === 0) {
    return null;
  }
  return (
    <ListSection
      title={t('frequentMeals.suggestionsTitle')}
      footnote={t('frequentMeals.suggestionsHint')}
    >
      {meals.map((meal) => {
        const name = getMealTitle(meal.items);
        const amount = formatAmount(sumNutrients(meal.items).kcal, 'kcal');
        return (
          <ListRow
            key={meal.id}
            aria-label={t('frequentMeals.logMeal', { name, amount })}
            leading={<MealThumbnail meal={meal} />}
            title={name}
            subtitle={`${amount} · ${formatDay(meal.localDate, today)}`}
            trailing={<Icon icon={Plus} color="action" />}
            onPress={() => logMeal(meal)}
          />
        );
      })}
    </ListSection>
  );
}
