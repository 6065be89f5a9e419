import { describe, expect, it } from 'vitest';

import { getTrailingRange, getWeekRange, listDates } from './local-date';

describe('listDates', () => {
  it('lists each date once across a DST change', () => {
    const dates = listDates({ startDate: '2026-10-24', endDate: '2026-10-26' });

    expect(dates).toEqual(['2026-10-24', '2026-10-25', '2026-10-26']);
  });
});

describe('getTrailingRange', () => {
  it('counts endDate as one of the days', () => {
    expect(getTrailingRange('2027-01-03', 7).startDate).toBe('2026-12-28');
  });
});

describe('getWeekRange', () => {
  it.each([
    [0, '2027-01-03', '2027-01-09'],
    [1, '2027-01-04', '2027-01-10'],
  ] as const)('starts on firstWeekday %d', (firstWeekday, startDate, endDate) => {
    expect(getWeekRange('2027-01-07', firstWeekday)).toEqual({ startDate, endDate });
  });
});
