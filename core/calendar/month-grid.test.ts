import { expect, it } from 'vitest';

import { listMonthWeeks } from './month-grid';

it.each([
  [0, '2026-12-27'],
  [1, '2026-12-28'],
])('starts the grid on weekday %d', (firstWeekday, expectedDate) => {
  expect(listMonthWeeks('2027-01-07', firstWeekday)[0][0]).toBe(expectedDate);
});

it.each([
  ['2027-02-10', 4],
  ['2027-01-10', 5],
  ['2027-05-10', 6],
])('covers the month of %s with %d weeks', (date, expectedWeekCount) => {
  expect(listMonthWeeks(date, 1)).toHaveLength(expectedWeekCount);
});
