import * as HealthKit from '@kingstinct/react-native-healthkit';

import { healthKitReader } from './health-kit-reader';

jest.mock('@kingstinct/react-native-healthkit', () => ({
  ...jest.requireActual('@kingstinct/react-native-healthkit/types'),
  getRequestStatusForAuthorization: jest.fn(),
  isProtectedDataAvailableAsync: jest.fn(),
  queryCategorySamples: jest.fn(),
  queryStatisticsCollectionForQuantity: jest.fn(),
  requestAuthorization: jest.fn(),
}));

const RANGE = { startDate: '2027-01-07', endDate: '2027-01-07' };
const { shouldRequest, unnecessary } = HealthKit.AuthorizationRequestStatus;

function buildSleepSample(value, start, end) {
  return { value, startDate: new Date(start), endDate: new Date(end) };
}

beforeEach(() => {
  jest.clearAllMocks();
  HealthKit.getRequestStatusForAuthorization.mockResolvedValue(unnecessary);
  HealthKit.isProtectedDataAvailableAsync.mockResolvedValue(true);
  HealthKit.queryCategorySamples.mockResolvedValue([]);
  HealthKit.queryStatisticsCollectionForQuantity.mockResolvedValue([]);
});

describe('healthKitReader', () => {
  it('requests only read access to steps, active energy and sleep', async () => {
    await healthKitReader.requestAccess();

    expect(HealthKit.requestAuthorization).toHaveBeenCalledWith({
      toRead: [
        'HKQuantityTypeIdentifierStepCount',
        'HKQuantityTypeIdentifierActiveEnergyBurned',
        'HKCategoryTypeIdentifierSleepAnalysis',
      ],
    });
  });

  it('reads the daily sums of steps and active energy', async () => {
    const startDate = new Date('2027-01-07T00:00');
    HealthKit.queryStatisticsCollectionForQuantity.mockImplementation(async (identifier) => [
      { startDate, sumQuantity: { quantity: identifier.endsWith('StepCount') ? 8200 : 400 } },
    ]);

    expect(await healthKitReader.readDays(RANGE)).toEqual({
      status: 'connected',
      days: [{ date: '2027-01-07', steps: 8200, activeKcal: 400, sleepMinutes: null }],
    });
  });

  it('excludes time in bed and time awake from sleep', async () => {
    const { inBed, asleepCore, awake } = HealthKit.CategoryValueSleepAnalysis;
    HealthKit.queryCategorySamples.mockResolvedValue([
      buildSleepSample(inBed, '2027-01-06T22:00', '2027-01-07T08:00'),
      buildSleepSample(asleepCore, '2027-01-06T23:00', '2027-01-07T07:00'),
      buildSleepSample(awake, '2027-01-07T07:00', '2027-01-07T07:30'),
    ]);

    const { days } = await healthKitReader.readDays(RANGE);

    expect(days[0].sleepMinutes).toBe(480);
  });

  it('reports a store with no sample as not connected', async () => {
    expect(await healthKitReader.readDays(RANGE)).toEqual({ status: 'notConnected' });
  });

  it('runs no query before authorization was requested', async () => {
    HealthKit.getRequestStatusForAuthorization.mockResolvedValue(shouldRequest);

    await healthKitReader.readDays(RANGE);

    expect(HealthKit.queryStatisticsCollectionForQuantity).not.toHaveBeenCalled();
    expect(HealthKit.queryCategorySamples).not.toHaveBeenCalled();
  });

  it.each([
    ['locked', false],
    ['notConnected', true],
  ])(
    'reports a failed query as %s when protected data availability is %s',
    async (status, isAvailable) => {
      HealthKit.queryCategorySamples.mockRejectedValue(new Error('Query failed'));
      HealthKit.isProtectedDataAvailableAsync.mockResolvedValue(isAvailable);

      expect(await healthKitReader.readDays(RANGE)).toEqual({ status });
    },
  );
});
