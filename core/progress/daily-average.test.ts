import { describe, expect, it } from 'vitest';

import { calculateDailyAverage } from './daily-average';
import { createProgressDay } from './progress-day';

const TARGETS = { kcal: 2000, proteinG: 100, carbsG: 250, fatG: 67, waterMl: 2000, steps: 8000 };
const DATE = '2027-01-04';

function buildDay(overrides, healthDays = []) {
  const totals = { kcal: 0, proteinG: 0, carbsG: 0, fatG: 0, waterMl: 0 };
  const summary = { date: DATE, ...totals, mealCount: 0, waterEntryCount: 0, targets: TARGETS };
  return createProgressDay({ ...summary, ...overrides }, healthDays);
}

function buildMealDay(kcal, targetKcal = 2000) {
  return buildDay({ kcal, mealCount: 1, targets: { ...TARGETS, kcal: targetKcal } });
}

describe('calculateDailyAverage', () => {
  const waterOnlyDay = buildDay({ waterMl: 500, waterEntryCount: 1 });
  const mixedDays = [buildMealDay(2000), buildMealDay(2000), waterOnlyDay];

  it('excludes a day with only water from the kcal mean', () => {
    expect(calculateDailyAverage(mixedDays, 'kcal')).toEqual({
      amount: 2000,
      target: 2000,
      dayCount: 2,
    });
  });

  it('excludes days with only meals from the water mean', () => {
    expect(calculateDailyAverage(mixedDays, 'waterMl').amount).toBe(500);
  });

  it('includes a day whose meals have 0 kcal', () => {
    expect(calculateDailyAverage([buildMealDay(2000), buildMealDay(0)], 'kcal').amount).toBe(1000);
  });

  it('excludes a day with steps and no sleep from the sleep mean', () => {
    const days = [450, null].map((sleepMinutes) =>
      buildDay({}, [{ date: DATE, steps: 6000, activeKcal: null, sleepMinutes }]),
    );

    expect(calculateDailyAverage(days, 'sleepMinutes').amount).toBe(450);
  });

  it('averages the goals of the counted days', () => {
    const days = [buildMealDay(1900, 2000), buildMealDay(1900, 1600), waterOnlyDay];

    expect(calculateDailyAverage(days, 'kcal').target).toBe(1800);
  });

  it('excludes a goal of 0 from the mean goal', () => {
    const days = [buildMealDay(1900, 2000), buildMealDay(1900, 0)];

    expect(calculateDailyAverage(days, 'kcal').target).toBe(2000);
  });

  it('returns null if no day has an entry', () => {
    expect(calculateDailyAverage([waterOnlyDay], 'kcal')).toBeNull();
  });
});
