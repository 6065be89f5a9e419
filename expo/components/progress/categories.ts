import type { LucideIcon } from 'lucide-react-native';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import Droplet from 'lucide-react-native/icons/droplet';
import Utensils from 'lucide-react-native/icons/utensils';
import Weight from 'lucide-react-native/icons/weight';

import { HEALTH_APPEARANCE } from '@/components/health/health-appearance';
import type { ColorName } from '@/design-system/colors';

export const CATEGORIES = ['kcal', 'macros', 'waterMl', 'steps', 'sleepMinutes', 'weight'] as const;
export type Category = (typeof CATEGORIES)[number];

/** A category of daily totals, which are drawn as bars. */
export type TotalsCategory = Exclude<Category, 'weight'>;

export const CATEGORY_APPEARANCE: Record<Category, { icon: LucideIcon; color: ColorName }> = {
  kcal: { icon: Utensils, color: 'withinGoal' },
  macros: { icon: ChartPie, color: 'protein' },
  waterMl: { icon: Droplet, color: 'water' },
  steps: HEALTH_APPEARANCE.steps,
  sleepMinutes: HEALTH_APPEARANCE.sleepMinutes,
  weight: { icon: Weight, color: 'fat' },
};
