import { FREQUENT_MEAL_DAY_COUNT, listFrequentMeals } from '@miska/core/meals/frequent-meals';
import type { Meal } from '@miska/core/meals/meal';
import type { MealType } from '@miska/core/meals/meal-type';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { useDoubleTapGuard } from '@/components/form/use-double-tap-guard';
import { spacing } from '@/design-system/tokens';
import { useCalendar } from '@/hooks/calendar';
import { useCurrentMealType } from '@/hooks/current-meal-type';
import { useMealGroups } from '@/hooks/meal-groups';
import { useLogMealCopy } from '@/hooks/meals';
import { useActiveProfile } from '@/providers/contexts';

import { FrequentMealChip } from './FrequentMealChip';

interface ChipRowProps {
  profileId: string;
  mealType: MealType;
}

function ChipRow({ profileId, mealType }: ChipRowProps): ReactNode {
  const { t } = useTranslation();
  const { selectedDate } = useCalendar();
  const groups = useMealGroups(profileId, FREQUENT_MEAL_DAY_COUNT);
  const { mutate: logCopy } = useLogMealCopy();

  // A tap changes the ranking. The row keeps its order until the user leaves the screen.
  const [pinnedMeals, setPinnedMeals] = useState<Meal[] | null>(null);
  useFocusEffect(useCallback(() => () => setPinnedMeals(null), []));
  const meals = pinnedMeals ?? listFrequentMeals(groups, mealType);

  const logMeal = useDoubleTapGuard((original: Meal) => {
    void impactAsync(ImpactFeedbackStyle.Light);
    setPinnedMeals(meals);
    logCopy({ original, date: selectedDate });
  });

  if (meals.length === 0) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      aria-label={t('frequentMeals.title')}
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {meals.map((meal) => (
        <FrequentMealChip key={meal.id} meal={meal} onPress={() => logMeal(meal)} />
      ))}
    </ScrollView>
  );
}

export function FrequentMealChips(): ReactNode {
  const profile = useActiveProfile();
  const { today } = useCalendar();
  const mealType = useCurrentMealType();
  // A new key resets the pinned order and the scroll position.
  const key = `${profile.id} ${today} ${mealType}`;
  return <ChipRow key={key} profileId={profile.id} mealType={mealType} />;
}

const styles = StyleSheet.create({
  // The row scrolls through the screen's side padding.
  row: { flexGrow: 0, marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
