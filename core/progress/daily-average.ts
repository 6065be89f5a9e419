import { calculateMean } from './mean';
import type { Metric, ProgressDay } from './progress-day';

export interface DailyAverage {
  amount: number;
  /** The mean goal of the counted days that had one, or 0 if none did. */
  target: number;
  dayCount: number;
}

/** Averages `metric` over the days that have an entry for it. Returns `null` if none does. */
export function calculateDailyAverage(
  days: readonly ProgressDay[],
  metric: Metric,
): DailyAverage | null {
  const countedDays = days.filter(({ amounts }) => amounts[metric] !== null);
  const amount = calculateMean(countedDays.flatMap(({ amounts }) => amounts[metric] ?? []));
  if (amount === null) {
    return null;
  }
  const targets = countedDays.map((day) => day.targets[metric]).filter((target) => target > 0);
  return { amount, target: calculateMean(targets) ?? 0, dayCount: countedDays.length };
}
