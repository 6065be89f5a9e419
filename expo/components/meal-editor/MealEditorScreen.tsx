import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { MissingMealScreen } from '@/components/meals/MissingMealScreen';
import { useMeal } from '@/hooks/meals';

import { MealEditor } from './MealEditor';

export function MealEditorScreen(): ReactNode {
  const meal = useMeal(useLocalSearchParams<{ mealId: string }>().mealId);
  if (!meal) {
    return <MissingMealScreen />;
  }
  // An estimate is written to the draft, so its arrival reloads the editor.
  return <MealEditor key={`${meal.id}:${meal.aiEstimated}`} meal={meal} />;
}
