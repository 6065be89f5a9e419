import type { FoodItem } from '@miska/core/meals/food-item';
import type { MealType } from '@miska/core/meals/meal-type';

import { SAMPLE_FOODS } from '../server/sample-foods';

interface MealPlan {
  type: MealType;
  hours: number;
  /** The part of the day's kcal goal. */
  kcalShare: number;
  /** Each dish lists English names from SAMPLE_FOODS. */
  dishes: string[][];
}

export const MEAL_PLANS: MealPlan[] = [
  {
    type: 'breakfast',
    hours: 7,
    kcalShare: 0.25,
    dishes: [
      ['Oatmeal', 'Banana', 'Milk'],
      ['Eggs', 'Toast', 'Cheese'],
      ['Yogurt', 'Oatmeal'],
      ['Sandwich', 'Apple'],
    ],
  },
  {
    type: 'lunch',
    hours: 12,
    kcalShare: 0.33,
    dishes: [
      ['Borscht', 'Sour cream', 'Sandwich'],
      ['Chicken', 'Rice', 'Salad'],
      ['Soup', 'Sandwich'],
      ['Pasta', 'Cheese', 'Salad'],
    ],
  },
  {
    type: 'snack',
    hours: 16,
    kcalShare: 0.1,
    dishes: [['Apple', 'Cheese'], ['Yogurt'], ['Avocado', 'Toast']],
  },
  {
    type: 'dinner',
    hours: 19,
    kcalShare: 0.32,
    dishes: [
      ['Salmon', 'Potatoes', 'Salad'],
      ['Varenyky', 'Sour cream'],
      ['Chicken', 'Buckwheat', 'Butter'],
      ['Pizza', 'Salad'],
    ],
  },
];

/** Returns the items of a dish, with portions scaled so that they add up to about `totalKcal`. */
export function buildDishItems(foodNames: string[], totalKcal: number): FoodItem[] {
  const foods = foodNames.flatMap((name) => SAMPLE_FOODS.filter((food) => food.names.en === name));
  const factor = totalKcal / foods.reduce((kcal, food) => kcal + food.serving.kcal, 0);
  return foods.map(({ names, serving }) => ({
    name: names.en,
    grams: Math.round(serving.grams * factor),
    kcal: Math.round(serving.kcal * factor),
    proteinG: Math.round(serving.proteinG * factor),
    carbsG: Math.round(serving.carbsG * factor),
    fatG: Math.round(serving.fatG * factor),
  }));
}
