import { expect, it } from 'vitest';

import { decrementGrams, incrementGrams, listQuickGrams } from './gram-steps';

it.each([
  [1, 5],
  [45, 50],
  [50, 60],
  [112.5, 120],
  [5000, 5000],
])('increments %d g to %d g', (grams, expectedGrams) => {
  expect(incrementGrams(grams)).toBe(expectedGrams);
});

it.each([
  [112.5, 110],
  [60, 50],
  [50, 45],
  [5, 1],
  [1, 1],
])('decrements %d g to %d g', (grams, expectedGrams) => {
  expect(decrementGrams(grams)).toBe(expectedGrams);
});

it('offers no quick weight past the limit', () => {
  expect(listQuickGrams(3000)).toEqual([1500, 3000, 4500]);
});
