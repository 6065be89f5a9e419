import type { Meal } from '@miska/core/meals/meal';
import Apple from 'lucide-react-native/icons/apple';
import EggFried from 'lucide-react-native/icons/egg-fried';
import Soup from 'lucide-react-native/icons/soup';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactNode } from 'react';

import { IconTile, TILE_SHAPE } from '@/design-system/IconTile';

import { MealPhoto } from './MealPhoto';

const MEAL_TYPE_ICONS = { breakfast: EggFried, lunch: Soup, dinner: Utensils, snack: Apple };

export function MealThumbnail({ meal }: { meal: Meal }): ReactNode {
  return (
    <MealPhoto
      photoUri={meal.photoUri}
      style={TILE_SHAPE}
      fallback={<IconTile icon={MEAL_TYPE_ICONS[meal.type]} />}
    />
  );
}
