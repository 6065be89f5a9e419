import { expect, it } from 'vitest';

import { findPlausibilityHint } from './plausibility';

it.each([
  [103, undefined],
  [103.1, 'macrosExceedWeight'],
])('maps %d g of carbs in 100 g to %s', (carbsG, expectedHint) => {
  expect(findPlausibilityHint({ grams: 100, carbsG })).toBe(expectedHint);
});

it.each([
  [915, undefined],
  [916, 'kcalExceedWeight'],
])('maps %d kcal in 100 g to %s', (kcal, expectedHint) => {
  expect(findPlausibilityHint({ grams: 100, kcal })).toBe(expectedHint);
});

it.each([
  [60, 10, undefined],
  [61, 10, 'kcalDifferFromMacros'],
  [500, 100, undefined],
  [501, 100, 'kcalDifferFromMacros'],
  [320, 100, undefined],
  [319, 100, 'kcalDifferFromMacros'],
])('maps %d kcal from %d g of carbs to %s', (kcal, carbsG, expectedHint) => {
  expect(findPlausibilityHint({ kcal, proteinG: 0, carbsG, fatG: 0 })).toBe(expectedHint);
});

it('gives no hint for amounts that were not entered', () => {
  expect(findPlausibilityHint({ kcal: 1200, proteinG: 110 })).toBeUndefined();
});
