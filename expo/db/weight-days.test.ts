import { getDayRange } from '@miska/core/calendar/local-date';
import { buildProfile } from '@test/fixtures/builders';
import { createPhoneDatabase } from '@test/fixtures/phone-database';

import { createMeasurement } from './measurements';
import { createProfile } from './profiles';
import { listWeightDays } from './weight-days';

let database;
let profileId;

beforeEach(async () => {
  database = await createPhoneDatabase();
  profileId = createProfile(database, buildProfile()).id;
});

function getTrendKg(date) {
  return listWeightDays(database, profileId, getDayRange(date))[0].trendKg;
}

it('reads the last weight before the warm-up, past a measurement with no weight', () => {
  createMeasurement(database, { profileId, date: '2026-01-04', weightKg: 90 });
  createMeasurement(database, { profileId, date: '2026-03-01', weightKg: null, waistCm: 80 });
  createMeasurement(database, { profileId, date: '2027-01-04', weightKg: 70 });

  expect(getTrendKg('2027-01-04')).toBeCloseTo(70.5, 1);
});

it('reads the first weight after the range', () => {
  createMeasurement(database, { profileId, date: '2027-01-01', weightKg: 80 });
  createMeasurement(database, { profileId, date: '2027-01-04', weightKg: 77 });

  expect(getTrendKg('2027-01-02')).toBeCloseTo(79.9);
});

it('reads no weight of another profile', () => {
  const otherProfile = createProfile(database, buildProfile({ name: 'Dad' }));
  createMeasurement(database, { profileId: otherProfile.id, date: '2027-01-03', weightKg: 90 });
  createMeasurement(database, { profileId, date: '2027-01-04', weightKg: 70 });

  expect(getTrendKg('2027-01-04')).toBe(70);
});
