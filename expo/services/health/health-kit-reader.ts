import {
  AuthorizationRequestStatus,
  CategoryValueSleepAnalysis,
  getRequestStatusForAuthorization,
  isProtectedDataAvailableAsync,
  queryCategorySamples,
  queryStatisticsCollectionForQuantity,
  requestAuthorization,
} from '@kingstinct/react-native-healthkit';
import type { DateRange } from '@miska/core/calendar/local-date';
import { type DailyTotal, mapSamplesToDays } from '@miska/core/health/health-daily';
import { getQueryInterval, getSleepQueryInterval } from '@miska/core/health/query-interval';
import type { TimeInterval } from '@miska/core/health/sleep';

import { createHealthReadResult, type HealthReader, type HealthReadResult } from './health-reader';

const STEP_COUNT = 'HKQuantityTypeIdentifierStepCount';
const ACTIVE_ENERGY = 'HKQuantityTypeIdentifierActiveEnergyBurned';
const SLEEP_ANALYSIS = 'HKCategoryTypeIdentifierSleepAnalysis';
const PERMISSIONS = { toRead: [STEP_COUNT, ACTIVE_ENERGY, SLEEP_ANALYSIS] } as const;

const ASLEEP_VALUES = [
  CategoryValueSleepAnalysis.asleepUnspecified,
  CategoryValueSleepAnalysis.asleepCore,
  CategoryValueSleepAnalysis.asleepDeep,
  CategoryValueSleepAnalysis.asleepREM,
];
const NO_SAMPLE_LIMIT = 0;

/** A sum of samples would count both the phone and the watch. A statistics query does not. */
async function readDailyTotals(
  identifier: typeof STEP_COUNT | typeof ACTIVE_ENERGY,
  unit: 'count' | 'kcal',
  range: DateRange,
): Promise<DailyTotal[]> {
  const { start, end } = getQueryInterval(range);
  const statistics = await queryStatisticsCollectionForQuantity(
    identifier,
    ['cumulativeSum'],
    start,
    { day: 1 },
    { unit, filter: { date: { startDate: start, endDate: end } } },
  );
  return statistics.flatMap(({ startDate, sumQuantity }) =>
    startDate && sumQuantity ? [{ dayStart: startDate, value: sumQuantity.quantity }] : [],
  );
}

async function readAsleepIntervals(range: DateRange): Promise<TimeInterval[]> {
  const { start, end } = getSleepQueryInterval(range);
  const samples = await queryCategorySamples(SLEEP_ANALYSIS, {
    limit: NO_SAMPLE_LIMIT,
    filter: { date: { startDate: start, endDate: end } },
  });
  return samples
    .filter(({ value }) => ASLEEP_VALUES.includes(value))
    .map(({ startDate, endDate }) => ({ start: startDate, end: endDate }));
}

async function queryDays(range: DateRange): Promise<HealthReadResult> {
  // A query must not precede the authorization request, as it could after a backup is restored.
  const requestStatus = await getRequestStatusForAuthorization(PERMISSIONS);
  if (requestStatus !== AuthorizationRequestStatus.unnecessary) {
    return { status: 'notConnected' };
  }
  const [stepTotals, activeKcalTotals, asleepIntervals] = await Promise.all([
    readDailyTotals(STEP_COUNT, 'count', range),
    readDailyTotals(ACTIVE_ENERGY, 'kcal', range),
    readAsleepIntervals(range),
  ]);
  const days = mapSamplesToDays({ stepTotals, activeKcalTotals, asleepIntervals }, range);
  return createHealthReadResult(days);
}

export const healthKitReader: HealthReader = {
  async requestAccess() {
    try {
      await requestAuthorization(PERMISSIONS);
    } catch {
      // HealthKit is missing or restricted, which `readDays` reports as `notConnected`.
    }
  },
  async readDays(range) {
    try {
      return await queryDays(range);
    } catch {
      const isUnlocked = await isProtectedDataAvailableAsync();
      return { status: isUnlocked ? 'notConnected' : 'locked' };
    }
  },
};
