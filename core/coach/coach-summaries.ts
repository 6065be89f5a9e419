import type { CoachDailySummary } from '../contract/coach';
import type { HealthDaily } from '../health/health-daily';
import type { DailySummary } from '../progress/daily-summary';

function toCoachSummary(summary: DailySummary, healthDay?: HealthDaily): CoachDailySummary {
  const { steps = null, sleepMinutes = null } = healthDay ?? {};
  return {
    date: summary.date,
    ...(summary.mealCount > 0 && {
      kcal: Math.round(summary.kcal),
      proteinG: Math.round(summary.proteinG),
      carbsG: Math.round(summary.carbsG),
      fatG: Math.round(summary.fatG),
    }),
    ...(summary.waterEntryCount > 0 && { waterMl: summary.waterMl }),
    ...(steps !== null && { steps }),
    ...(sleepMinutes !== null && { sleepMinutes }),
  };
}

/** A metric with no entry is absent, so that the coach does not read "not logged" as zero. */
export function toCoachSummaries(
  summaries: readonly DailySummary[],
  healthDays: readonly HealthDaily[],
): CoachDailySummary[] {
  const healthDaysByDate = new Map(healthDays.map((day) => [day.date, day]));
  return summaries.map((summary) => toCoachSummary(summary, healthDaysByDate.get(summary.date)));
}
