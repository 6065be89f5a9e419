import { getMealTimestamp, toMealTime } from '@miska/core/meals/meal';
import { replaceDefaultNames } from '@miska/core/meals/meal-title';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { FoodItemRow } from '@/components/meals/FoodItemRow';
import { MealInputText } from '@/components/meals/MealInputText';
import { MealPhotoBanner } from '@/components/meals/MealPhotoBanner';
import { MealTimeSection } from '@/components/meals/MealTimeSection';
import { MissingMealScreen } from '@/components/meals/MissingMealScreen';
import { ProfilePicker } from '@/components/meals/ProfilePicker';
import { ListSection } from '@/design-system/ListSection';
import { useMeal, useUpdateMeal } from '@/hooks/meals';
import { useProfiles } from '@/hooks/profiles';

import { MealDetailFooter } from './MealDetailFooter';
import { MealDetailHeader } from './MealDetailHeader';
import { MealTotalsCard } from './MealTotalsCard';

export function MealDetailScreen(): ReactNode {
  const { t } = useTranslation();
  const { mealId: id } = useLocalSearchParams<{ mealId: string }>();
  const meal = useMeal(id);
  const profiles = useProfiles();
  const { mutate: updateMeal } = useUpdateMeal();
  if (meal?.status !== 'saved') {
    return <MissingMealScreen />;
  }

  return (
    <Screen header={<MealDetailHeader meal={meal} />} footer={<MealDetailFooter meal={meal} />}>
      <MealPhotoBanner photoUri={meal.photoUri} aspectRatio={4 / 3} />
      <MealTotalsCard items={meal.items} />
      <MealInputText text={meal.inputText} />
      <ListSection footnote={meal.aiEstimated ? t('mealDetail.aiEstimated') : undefined}>
        {meal.items.map((item) => (
          <FoodItemRow key={item.id} item={item} />
        ))}
      </ListSection>
      <MealTimeSection
        type={meal.type}
        timestamp={getMealTimestamp(meal)}
        onTypeChange={(type) =>
          updateMeal({ id, type, items: replaceDefaultNames(meal.items, t(`meal.types.${type}`)) })
        }
        onTimestampChange={(timestamp) => updateMeal({ id, ...toMealTime(timestamp) })}
      />
      {profiles.length > 1 && (
        <ListSection title={t('mealDetail.profile')}>
          <ProfilePicker
            role="radio"
            profiles={profiles}
            selectedIds={[meal.profileId]}
            onPress={(profileId) => updateMeal({ id, profileId })}
          />
        </ListSection>
      )}
    </Screen>
  );
}
