import { createLocalTimestamp, getTimeOfDay } from '@miska/core/calendar/local-timestamp';
import { inferMealType, type MealType } from '@miska/core/meals/meal-type';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

function getCurrentMealType(): MealType {
  return inferMealType(getTimeOfDay(createLocalTimestamp(new Date())));
}

/** Reads the clock on every render, and when the app returns to the foreground. */
export function useCurrentMealType(): MealType {
  return useSyncExternalStore(subscribeToAppState, getCurrentMealType);
}
