import { describe, expect, it } from 'vitest';

import { getDefaultTargets, suggestAdultTargets, suggestChildTargets } from './goal-suggestion';

describe('suggestAdultTargets', () => {
  const details = { heightCm: 180, weightKg: 80, activityLevel: 'moderate' };

  it('suggests energy, macros and water for a man of 30', () => {
    expect(suggestAdultTargets(30, 'm', details)).toEqual({
      kcal: 2759,
      proteinG: 138,
      carbsG: 345,
      fatG: 92,
      waterMl: 2000,
    });
  });

  it('suggests 1675 kcal for a sedentary woman of 45', () => {
    const womanDetails = { heightCm: 165.1, weightKg: 75, activityLevel: 'sedentary' };

    expect(suggestAdultTargets(45, 'f', womanDetails).kcal).toBe(1675);
  });

  it('uses the mean offset for an unspecified sex', () => {
    expect(suggestAdultTargets(30, 'unspecified', details).kcal).toBe(2630);
  });

  it.each([
    ['sedentary', 2136],
    ['light', 2448],
    ['high', 3071],
  ])('scales the energy for %s activity', (activityLevel, expectedKcal) => {
    expect(suggestAdultTargets(30, 'm', { ...details, activityLevel }).kcal).toBe(expectedKcal);
  });

  it.each([
    ['m', 1500],
    ['f', 1200],
    ['unspecified', 1200],
  ])('never suggests less for sex %s than %d kcal', (sex, expectedKcal) => {
    const smallBody = { heightCm: 150, weightKg: 40, activityLevel: 'sedentary' };

    expect(suggestAdultTargets(80, sex, smallBody).kcal).toBe(expectedKcal);
  });
});

describe('suggestChildTargets', () => {
  it.each([
    [2, 'f', 1000],
    [9, 'm', 1800],
    [9, 'f', 1600],
    [9, 'unspecified', 1700],
    [17, 'm', 2800],
  ])('suggests for age %d and sex %s %d kcal', (age, sex, expectedKcal) => {
    expect(suggestChildTargets(age, sex).kcal).toBe(expectedKcal);
  });

  it.each([
    [3, 'm', 900],
    [4, 'f', 1200],
    [8, 'm', 1200],
    [9, 'm', 1800],
    [13, 'm', 1800],
    [13, 'f', 1600],
    [14, 'm', 2000],
    [14, 'unspecified', 1600],
  ])('suggests for age %d and sex %s %d ml of water', (age, sex, expectedMl) => {
    expect(suggestChildTargets(age, sex).waterMl).toBe(expectedMl);
  });

  it('suggests nothing under 2', () => {
    expect(suggestChildTargets(1, 'f')).toBeNull();
  });
});

describe('getDefaultTargets', () => {
  it.each([
    [null, 2000],
    [18, 2000],
    [17, 2800],
    [1, 0],
  ])('starts a profile of age %s at %d kcal', (age, expectedKcal) => {
    expect(getDefaultTargets(age, 'm').kcal).toBe(expectedKcal);
  });
});
