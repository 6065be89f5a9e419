import type { Meal } from '@miska/core/meals/meal';
import type { ReactNode } from 'react';

import { IconTile, TILE_SHAPE } from '@/design-system/IconTile';

import { MEAL_TYPE_ICONS } from './meal-type-icons';
import { MealPhoto } from './MealPhoto';

export function MealThumbnail({ meal }: { meal: Meal }): ReactNode {
  return (
    <MealPhoto
      photoUri={meal.photoUri}
      style={TILE_SHAPE}
      fallback={<IconTile icon={MEAL_TYPE_ICONS[meal.type]} />}
    />
  );
}
