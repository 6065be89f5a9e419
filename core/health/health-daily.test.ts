import { describe, expect, it } from 'vitest';

import { mapSamplesToDays } from './health-daily';

const RANGE = { startDate: '2027-01-06', endDate: '2027-01-07' };

function mapSamples(overrides) {
  return mapSamplesToDays(
    { stepTotals: [], activeKcalTotals: [], asleepIntervals: [], ...overrides },
    RANGE,
  );
}

function buildTotal(date, value) {
  return { dayStart: new Date(`${date}T00:00`), value };
}

describe('mapSamplesToDays', () => {
  it('maps a total to its local date and leaves the rest null', () => {
    expect(mapSamples({ stepTotals: [buildTotal('2027-01-07', 8200)] })).toEqual([
      { date: '2027-01-06', steps: null, activeKcal: null, sleepMinutes: null },
      { date: '2027-01-07', steps: 8200, activeKcal: null, sleepMinutes: null },
    ]);
  });

  it('counts a total that was read twice once', () => {
    const total = buildTotal('2027-01-06', 400);

    expect(mapSamples({ activeKcalTotals: [total, total] })[0].activeKcal).toBe(400);
  });

  it('rounds steps to an integer', () => {
    expect(mapSamples({ stepTotals: [buildTotal('2027-01-06', 8199.6)] })[0].steps).toBe(8200);
  });

  it('ignores sleep that ends after the range', () => {
    const night = { start: new Date('2027-01-07T23:00'), end: new Date('2027-01-08T07:00') };

    const days = mapSamples({ asleepIntervals: [night] });

    expect(days.map((day) => day.sleepMinutes)).toEqual([null, null]);
  });
});
