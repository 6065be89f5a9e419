import { v5 as createNameBasedUuid } from 'uuid';
import { z } from 'zod';

import { type LocalDate, localDateSchema } from '../calendar/local-date';
import { createNumberSchema, type NumberRange } from '../input/number';

export const GOAL_RANGES = {
  kcal: { min: 0, max: 10_000 },
  proteinG: { min: 0, max: 1000 },
  carbsG: { min: 0, max: 2000 },
  fatG: { min: 0, max: 1000 },
  waterMl: { min: 0, max: 10_000 },
  steps: { min: 0, max: 100_000 },
} satisfies Record<string, NumberRange>;

/** Daily targets. A target of 0 means that the metric has no goal. */
export const goalTargetsSchema = z.object({
  kcal: createNumberSchema(GOAL_RANGES.kcal).int(),
  proteinG: createNumberSchema(GOAL_RANGES.proteinG).int(),
  carbsG: createNumberSchema(GOAL_RANGES.carbsG).int(),
  fatG: createNumberSchema(GOAL_RANGES.fatG).int(),
  waterMl: createNumberSchema(GOAL_RANGES.waterMl).int(),
  steps: createNumberSchema(GOAL_RANGES.steps).int(),
});
export type GoalTargets = z.infer<typeof goalTargetsSchema>;

export type GoalMetric = keyof GoalTargets;
export const GOAL_METRICS = goalTargetsSchema.keyof().options;

export const goalDataSchema = goalTargetsSchema.extend({ effectiveDate: localDateSchema });
export type GoalData = z.infer<typeof goalDataSchema>;

export const NO_TARGETS: GoalTargets = {
  kcal: 0,
  proteinG: 0,
  carbsG: 0,
  fatG: 0,
  waterMl: 0,
  steps: 0,
};

/** Two phones that set a goal for the same date derive the same id, so the records merge. */
export function deriveGoalId(profileId: string, effectiveDate: LocalDate): string {
  return createNameBasedUuid(effectiveDate, profileId);
}

/**
 * Returns the targets that held on `date`. `goals` is in ascending `effectiveDate` order. The first
 * goal also covers earlier dates, so a backdated meal has a goal.
 */
export function getTargetsOnDate(goals: readonly GoalData[], date: LocalDate): GoalTargets {
  const goal = goals.findLast(({ effectiveDate }) => effectiveDate <= date) ?? goals[0];
  if (!goal) {
    return NO_TARGETS;
  }
  const { kcal, proteinG, carbsG, fatG, waterMl, steps } = goal;
  return { kcal, proteinG, carbsG, fatG, waterMl, steps };
}
