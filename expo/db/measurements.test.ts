import { createEmptyMeasurement } from '@miska/core/measurements/measurement';
import { buildProfile } from '@test/fixtures/builders';
import { createPhoneDatabase } from '@test/fixtures/phone-database';

import { createMeasurement, listRecentMeasurements, updateMeasurement } from './measurements';
import { createProfile } from './profiles';

let database;
let profileId;

beforeEach(async () => {
  database = await createPhoneDatabase();
  profileId = createProfile(database, buildProfile()).id;
});

function seedWeight(date, weightKg) {
  return createMeasurement(database, { ...createEmptyMeasurement(date), profileId, weightKg });
}

describe('listRecentMeasurements', () => {
  it('returns only the newest `limit` measurements', () => {
    seedWeight('2027-01-03', 73);
    seedWeight('2027-01-01', 71);
    seedWeight('2027-01-02', 72);

    const measurements = listRecentMeasurements(database, profileId, 2);

    expect(measurements).toMatchObject([{ weightKg: 73 }, { weightKg: 72 }]);
  });

  it('orders the measurements of one date by `updatedAt`, whichever was stored first', () => {
    database.getNow = () => new Date('2027-01-01T18:00:00Z');
    seedWeight('2027-01-01', 72);
    database.getNow = () => new Date('2027-01-01T06:00:00Z');
    seedWeight('2027-01-01', 71);

    const measurements = listRecentMeasurements(database, profileId, 2);

    expect(measurements).toMatchObject([{ weightKg: 72 }, { weightKg: 71 }]);
  });
});

describe('updateMeasurement', () => {
  it('writes nothing if no field changed', () => {
    const measurement = seedWeight('2027-01-01', 71);
    const listener = jest.fn();
    database.subscribe(listener);

    updateMeasurement(database, { measurement, changedFields: {} });

    expect(listener).not.toHaveBeenCalled();
  });
});
