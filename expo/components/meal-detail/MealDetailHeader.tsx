import { getMealTimestamp, type Meal } from '@miska/core/meals/meal';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { navigateBack } from '@/components/layout/navigate-back';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { IconButton } from '@/design-system/IconButton';
import { useCalendar } from '@/hooks/calendar';
import { useDeleteMeal } from '@/hooks/meals';
import { useFormatter } from '@/providers/contexts';

export function MealDetailHeader({ meal }: { meal: Meal }): ReactNode {
  const { t } = useTranslation();
  const { formatDay, formatTime } = useFormatter();
  const { today } = useCalendar();
  const { mutate: deleteMeal, isPending, isSuccess } = useDeleteMeal();
  return (
    <ScreenHeader
      title={t(`meal.types.${meal.type}`)}
      subtitle={`${formatDay(meal.localDate, today)} · ${formatTime(getMealTimestamp(meal))}`}
      trailing={
        <IconButton
          icon={Trash}
          color="textSecondary"
          label={t('mealDetail.delete')}
          isDisabled={isPending || isSuccess}
          onPress={() => deleteMeal(meal, { onSuccess: navigateBack })}
        />
      }
    />
  );
}
