const MAX_PROGRESS_RATIO = 2;

export interface GoalProgress {
  /** `amount / target`, capped at 2. */
  ratio: number;
  /** Negative when `amount` exceeds `target`. */
  remaining: number;
}

type CalorieBand = 'withinGoal' | 'overGoal' | 'farOverGoal';

/** Returns `null` for a `target` of 0, which means that there is no goal. */
export function calculateGoalProgress(amount: number, target: number): GoalProgress | null {
  if (target === 0) {
    return null;
  }
  return { ratio: Math.min(amount / target, MAX_PROGRESS_RATIO), remaining: target - amount };
}

export function getCalorieBand(ratio: number): CalorieBand {
  if (ratio <= 1.1) {
    return 'withinGoal';
  }
  return ratio <= 1.3 ? 'overGoal' : 'farOverGoal';
}
