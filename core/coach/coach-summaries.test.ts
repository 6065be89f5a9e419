import { expect, it } from 'vitest';

import { summarizeDay } from '../progress/daily-summary';
import { toCoachSummaries } from './coach-summaries';

const DATE = '2027-01-07';

function buildSummary(records) {
  return summarizeDay({ savedMeals: [], waterEntries: [], goals: [], ...records }, DATE);
}

function buildMealSummary(item) {
  return buildSummary({ savedMeals: [{ localDate: DATE, items: [item] }] });
}

it('holds only the date for a day with no entry', () => {
  expect(toCoachSummaries([buildSummary()], [])).toStrictEqual([{ date: DATE }]);
});

it('has no nutrients on a day with only water', () => {
  const summary = buildSummary({ waterEntries: [{ localDate: DATE, ml: 250 }] });

  expect(toCoachSummaries([summary], [])).toStrictEqual([{ date: DATE, waterMl: 250 }]);
});

it('rounds nutrients to integers', () => {
  const summary = buildMealSummary({ kcal: 232.5, proteinG: 19.4, carbsG: 1.5, fatG: 16.6 });

  expect(toCoachSummaries([summary], [])).toStrictEqual([
    { date: DATE, kcal: 233, proteinG: 19, carbsG: 2, fatG: 17 },
  ]);
});

it('keeps a logged zero', () => {
  const summary = buildMealSummary({ kcal: 0, proteinG: 0, carbsG: 0, fatG: 0 });
  const healthDay = { date: DATE, steps: 0, activeKcal: null, sleepMinutes: null };

  expect(toCoachSummaries([summary], [healthDay])).toStrictEqual([
    { date: DATE, kcal: 0, proteinG: 0, carbsG: 0, fatG: 0, steps: 0 },
  ]);
});

it('takes only steps and sleep, from the health day of the same date', () => {
  const healthDays = [
    { date: '2027-01-06', steps: 100, activeKcal: 10, sleepMinutes: 60 },
    { date: DATE, steps: 8200, activeKcal: 400, sleepMinutes: 450 },
  ];

  expect(toCoachSummaries([buildSummary()], healthDays)).toStrictEqual([
    { date: DATE, steps: 8200, sleepMinutes: 450 },
  ]);
});
