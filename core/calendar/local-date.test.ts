import { describe, expect, it } from 'vitest';

import { getMonthRange, getTrailingRange, getWeekRange, listDates, shiftMonth } from './local-date';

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

describe('getMonthRange', () => {
  it('includes the leap day', () => {
    expect(getMonthRange('2028-02-10')).toEqual({ startDate: '2028-02-01', endDate: '2028-02-29' });
  });
});

describe('shiftMonth', () => {
  it('does not skip a shorter month', () => {
    expect(shiftMonth('2027-03-31', -1)).toBe('2027-02-28');
  });
});
