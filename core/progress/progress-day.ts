import type { LocalDate } from '../calendar/local-date';
import type { HealthDaily } from '../health/health-daily';
import type { GoalTargets } from '../profiles/goal';
import type { DailySummary } from './daily-summary';

export type Metric = keyof GoalTargets | 'sleepMinutes';

export interface ProgressDay {
  date: LocalDate;
  /** `null` means that the metric has no entry on `date`, which differs from an entry of 0. */
  amounts: Record<Metric, number | null>;
  /** The goal that held on `date`. 0 means that the metric has no goal. */
  targets: Record<Metric, number>;
}

export function createProgressDay(
  summary: DailySummary,
  healthDays: readonly HealthDaily[],
): ProgressDay {
  const hasMeals = summary.mealCount > 0;
  const healthDay = healthDays.find(({ date }) => date === summary.date);
  return {
    date: summary.date,
    amounts: {
      kcal: hasMeals ? summary.kcal : null,
      proteinG: hasMeals ? summary.proteinG : null,
      carbsG: hasMeals ? summary.carbsG : null,
      fatG: hasMeals ? summary.fatG : null,
      waterMl: summary.waterEntryCount > 0 ? summary.waterMl : null,
      steps: healthDay?.steps ?? null,
      sleepMinutes: healthDay?.sleepMinutes ?? null,
    },
    targets: { ...summary.targets, sleepMinutes: 0 },
  };
}
