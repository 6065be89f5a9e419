import { describe, expect, it } from 'vitest';

import { calculateGoalProgress, getCalorieBand } from './goal-progress';

describe('calculateGoalProgress', () => {
  it('returns null for a target of 0', () => {
    expect(calculateGoalProgress(500, 0)).toBeNull();
  });

  it('caps the ratio at 200% but not the excess', () => {
    expect(calculateGoalProgress(5000, 2000)).toEqual({ ratio: 2, remaining: -3000 });
  });
});

describe('getCalorieBand', () => {
  it.each([
    [1.1, 'withinGoal'],
    [1.11, 'overGoal'],
    [1.3, 'overGoal'],
    [1.31, 'farOverGoal'],
  ])('maps ratio %d to %s', (ratio, expectedBand) => {
    expect(getCalorieBand(ratio)).toBe(expectedBand);
  });
});
