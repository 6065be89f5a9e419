import { calculateGoalProgress, getCalorieBand } from '@miska/core/progress/goal-progress';
import type { Metric, ProgressDay } from '@miska/core/progress/progress-day';
import { type ConvertibleUnit, convertFromMetric } from '@miska/core/units/units';

import { MINUTES_PER_HOUR } from '@/components/health/format-duration';
import { MACRO_COLORS } from '@/components/meals/MacroBars';
import type { ColorName } from '@/design-system/colors';

import { CATEGORY_APPEARANCE } from './categories';
import type { Bar } from './charts/BarChart';

function getBarColor({ amounts, targets }: ProgressDay, metric: Metric): ColorName {
  switch (metric) {
    case 'kcal':
      return getCalorieBand(calculateGoalProgress(amounts.kcal ?? 0, targets.kcal)?.ratio ?? 0);
    case 'proteinG':
    case 'carbsG':
    case 'fatG':
      return MACRO_COLORS[metric];
    default:
      return CATEGORY_APPEARANCE[metric].color;
  }
}

function convertToAxisUnit(amount: number, metric: Metric, volumeUnit: ConvertibleUnit): number {
  if (metric === 'waterMl') {
    return convertFromMetric(amount, volumeUnit);
  }
  return metric === 'sleepMinutes' ? amount / MINUTES_PER_HOUR : amount;
}

export function createBar(day: ProgressDay, metric: Metric, volumeUnit: ConvertibleUnit): Bar {
  const amount = day.amounts[metric];
  return {
    date: day.date,
    value: amount === null ? null : convertToAxisUnit(amount, metric, volumeUnit),
    target: convertToAxisUnit(day.targets[metric], metric, volumeUnit),
    color: getBarColor(day, metric),
  };
}
