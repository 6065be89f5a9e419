import { describe, expect, it } from 'vitest';

import { sumSleepMinutesByWakeDate } from './sleep';

function sumSleep(...intervals) {
  const asleepIntervals = intervals.map(([start, end]) => ({
    start: new Date(start),
    end: new Date(end),
  }));
  return Object.fromEntries(sumSleepMinutesByWakeDate(asleepIntervals));
}

describe('sumSleepMinutesByWakeDate', () => {
  it('counts a stage inside a longer interval once, on the wake date', () => {
    const minutes = sumSleep(
      ['2027-01-06T23:00', '2027-01-07T07:00'],
      ['2027-01-07T01:00', '2027-01-07T02:00'],
    );

    expect(minutes).toEqual({ '2027-01-07': 480 });
  });

  it('unites partly overlapping intervals given in any order', () => {
    const minutes = sumSleep(
      ['2027-01-07T00:00', '2027-01-07T07:30'],
      ['2027-01-06T23:00', '2027-01-07T07:00'],
    );

    expect(minutes).toEqual({ '2027-01-07': 510 });
  });

  it('assigns a stage that ends before midnight to the wake date', () => {
    const minutes = sumSleep(
      ['2027-01-06T22:00', '2027-01-06T23:30'],
      ['2027-01-06T23:50', '2027-01-07T06:00'],
    );

    expect(minutes).toEqual({ '2027-01-07': 460 });
  });

  it('adds an afternoon nap to its own date', () => {
    const minutes = sumSleep(
      ['2027-01-05T23:00', '2027-01-06T06:00'],
      ['2027-01-06T17:00', '2027-01-06T17:30'],
      ['2027-01-06T23:00', '2027-01-07T07:00'],
    );

    expect(minutes).toEqual({ '2027-01-06': 450, '2027-01-07': 480 });
  });

  it('counts elapsed time on the night that DST ends', () => {
    expect(sumSleep(['2026-10-24T23:00', '2026-10-25T07:00'])).toEqual({ '2026-10-25': 540 });
  });
});
