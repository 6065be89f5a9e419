import { describe, expect, it } from 'vitest';

import { inferMealType } from './meal-type';

describe('inferMealType', () => {
  it.each([
    [3, 59, 'snack'],
    [4, 0, 'breakfast'],
    [10, 59, 'breakfast'],
    [11, 0, 'lunch'],
    [15, 59, 'lunch'],
    [16, 30, 'snack'],
    [17, 0, 'dinner'],
    [21, 59, 'dinner'],
    [22, 0, 'snack'],
  ])('maps %d h %d min to %s', (hours, minutes, expectedType) => {
    expect(inferMealType({ hours, minutes })).toBe(expectedType);
  });
});
