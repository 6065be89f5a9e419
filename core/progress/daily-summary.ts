import type { LocalDate } from '../calendar/local-date';
import type { MealData } from '../meals/meal';
import { type Nutrients, sumNutrients } from '../meals/nutrients';
import { getTargetsOnDate, type GoalData, type GoalTargets } from '../profiles/goal';
import type { WaterEntryData } from '../water/water-entry';

export interface DailySummary extends Nutrients {
  date: LocalDate;
  waterMl: number;
  mealCount: number;
  waterEntryCount: number;
  /** The goal that held on `date`. */
  targets: GoalTargets;
}

export interface ProfileRecords {
  savedMeals: readonly Pick<MealData, 'localDate' | 'items'>[];
  waterEntries: readonly Pick<WaterEntryData, 'localDate' | 'ml'>[];
  /** In ascending `effectiveDate` order. */
  goals: readonly GoalData[];
}

export function summarizeDay(records: ProfileRecords, date: LocalDate): DailySummary {
  const meals = records.savedMeals.filter((meal) => meal.localDate === date);
  const waterEntries = records.waterEntries.filter((entry) => entry.localDate === date);
  return {
    date,
    ...sumNutrients(meals.flatMap((meal) => meal.items)),
    waterMl: waterEntries.reduce((totalMl, entry) => totalMl + entry.ml, 0),
    mealCount: meals.length,
    waterEntryCount: waterEntries.length,
    targets: getTargetsOnDate(records.goals, date),
  };
}
