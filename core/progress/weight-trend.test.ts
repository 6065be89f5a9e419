import { describe, expect, it } from 'vitest';

import { getDayRange, shiftDate } from '../calendar/local-date';
import { calculateWeightTrend } from './weight-trend';

const START_DATE = '2027-01-04';

function calculateForConsecutiveDays(weightsKg) {
  const measurements = weightsKg.map((weightKg, index) => ({
    date: shiftDate(START_DATE, index),
    weightKg,
  }));
  const range = { startDate: START_DATE, endDate: measurements.at(-1).date };
  return calculateWeightTrend(measurements, range);
}

function listRoundedTrends(days) {
  return days.map(({ trendKg }) => trendKg && Number(trendKg.toFixed(1)));
}

describe('calculateWeightTrend', () => {
  it('moves a tenth of the way to each daily weight', () => {
    const days = calculateForConsecutiveDays([173.6, 172.5, 171.5, 172, 171.5]);

    expect(listRoundedTrends(days)).toEqual([173.6, 173.5, 173.3, 173.2, 173.0]);
  });

  it('advances on interpolated weights between measurements', () => {
    const days = calculateForConsecutiveDays([80, null, null, 77]);

    expect(listRoundedTrends(days)).toEqual([80, 79.9, 79.7, 79.4]);
  });

  it('reports no weight for a day without a measurement', () => {
    const days = calculateForConsecutiveDays([80, null, 78]);

    expect(days.map(({ weightKg }) => weightKg)).toEqual([80, null, 78]);
  });

  it('has no trend before the first weight or after the last one', () => {
    const days = calculateForConsecutiveDays([null, 80, null]);

    expect(listRoundedTrends(days)).toEqual([null, 80, null]);
  });

  it('is close to the new weight after a year without measurements', () => {
    const measurements = [
      { date: '2026-01-04', weightKg: 90 },
      { date: START_DATE, weightKg: 70 },
    ];

    const days = calculateWeightTrend(measurements, getDayRange(START_DATE));

    expect(listRoundedTrends(days)).toEqual([70.5]);
  });

  it('averages the weights of one day', () => {
    const measurements = [70, 71, null].map((weightKg) => ({ date: START_DATE, weightKg }));

    expect(calculateWeightTrend(measurements, getDayRange(START_DATE))).toEqual([
      { date: START_DATE, weightKg: 70.5, trendKg: 70.5 },
    ]);
  });

  it('agrees with the trend of the whole history after the largest possible change', () => {
    const measurements = [
      { date: shiftDate(START_DATE, -121), weightKg: 400 },
      { date: shiftDate(START_DATE, -120), weightKg: 2 },
      { date: START_DATE, weightKg: 2 },
    ];
    const wholeHistory = { startDate: measurements[0].date, endDate: START_DATE };
    const expectedKg = calculateWeightTrend(measurements, wholeHistory).at(-1).trendKg;

    const [day] = calculateWeightTrend(measurements, getDayRange(START_DATE));

    expect(day.trendKg).toBeCloseTo(expectedKg, 2);
  });
});
