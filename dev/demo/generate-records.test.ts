import { syncRecordSchema } from '@miska/core/contract/sync';
import { describe, expect, it } from 'vitest';

import { generateRecords } from './generate-records';

const NOW = new Date('2027-01-07T13:00:00+02:00');
const OPTIONS = { seed: 1, profileCount: 8, dayCount: 42, waterEntriesPerDay: 2, now: NOW };

function listMumData(type) {
  return generateRecords({ ...OPTIONS, profileCount: 1 })
    .filter((record) => record.type === type)
    .map((record) => record.data);
}

describe('generateRecords', () => {
  it('generates records that the sync contract accepts unchanged', () => {
    const records = generateRecords({ ...OPTIONS, dayCount: 200 });

    expect(records.map((record) => syncRecordSchema.parse(record))).toEqual(records);
  });

  it('gives each record its own id', () => {
    const ids = generateRecords(OPTIONS).map((record) => record.id);

    expect(new Set(ids).size).toBe(ids.length);
  });

  it('generates the same records from the same seed', () => {
    expect(generateRecords(OPTIONS)).toEqual(generateRecords(OPTIONS));
  });

  it('generates other records from another seed', () => {
    expect(generateRecords({ ...OPTIONS, seed: 2 })).not.toEqual(generateRecords(OPTIONS));
  });

  it('puts the profiles before their records', () => {
    const types = generateRecords(OPTIONS).map((record) => record.type);

    expect(types.lastIndexOf('profile')).toBe(7);
  });

  it('generates no meal later than now', () => {
    const todayMeals = listMumData('meal').filter((meal) => meal.localDate === '2027-01-07');

    expect(todayMeals.map((meal) => meal.type)).toEqual(['breakfast', 'lunch']);
  });

  it("changes the goal every 30 days and ends on the member's kcal", () => {
    expect(listMumData('goal')).toMatchObject([
      { effectiveDate: '2026-11-27' },
      { effectiveDate: '2026-12-27', kcal: 1900 },
    ]);
  });

  it("moves the weight towards the member's current weight", () => {
    const measurements = listMumData('measurement');

    expect(measurements[0].weightKg).toBeCloseTo(67.4, 0);
    expect(measurements.at(-1).weightKg).toBeCloseTo(66.1, 0);
  });

  it('measures the waist every 12 days', () => {
    const dates = listMumData('measurement')
      .filter((measurement) => measurement.waistCm !== null)
      .map((measurement) => measurement.date);

    expect(dates).toEqual(['2026-11-27', '2026-12-09', '2026-12-21', '2027-01-02']);
  });
});
