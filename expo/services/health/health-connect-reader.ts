import type { DateRange } from '@miska/core/calendar/local-date';
import { type DailyTotal, mapSamplesToDays } from '@miska/core/health/health-daily';
import { getQueryInterval, getSleepQueryInterval } from '@miska/core/health/query-interval';
import type { TimeInterval } from '@miska/core/health/sleep';
import { parseISO } from 'date-fns/parseISO';
import { AppState } from 'react-native';
import {
  aggregateGroupByPeriod,
  type AggregateResult,
  getGrantedPermissions,
  initialize,
  type Permission,
  readRecords,
  type ReadRecordsOptions,
  requestPermission,
  SleepStageType,
} from 'react-native-health-connect';

import { createHealthReadResult, type HealthReader, type HealthReadResult } from './health-reader';

const PERMISSIONS: Permission[] = [
  { accessType: 'read', recordType: 'Steps' },
  { accessType: 'read', recordType: 'ActiveCaloriesBurned' },
  { accessType: 'read', recordType: 'SleepSession' },
];

/** Health Connect's `STAGE_TYPE_AWAKE_IN_BED`, which `SleepStageType` lacks. */
const AWAKE_IN_BED_STAGE = 7;
const AWAKE_STAGES: number[] = [
  SleepStageType.AWAKE,
  SleepStageType.OUT_OF_BED,
  AWAKE_IN_BED_STAGE,
];

/** The user can grant each record type separately, and a query for a denied one rejects. */
async function canReadRecords(recordType: Permission['recordType']): Promise<boolean> {
  const permissions = await getGrantedPermissions();
  return permissions.some((permission) => permission.recordType === recordType);
}

function toTimeRangeFilter({ start, end }: TimeInterval): ReadRecordsOptions['timeRangeFilter'] {
  return { operator: 'between', startTime: start.toISOString(), endTime: end.toISOString() };
}

/** A sum of records would count both the phone and the watch. An aggregate query does not. */
async function readDailyTotals<Type extends 'Steps' | 'ActiveCaloriesBurned'>(
  recordType: Type,
  range: DateRange,
  getValue: (result: AggregateResult<Type>) => number,
): Promise<DailyTotal[]> {
  if (!(await canReadRecords(recordType))) {
    return [];
  }
  const groups = await aggregateGroupByPeriod({
    recordType,
    timeRangeFilter: toTimeRangeFilter(getQueryInterval(range)),
    timeRangeSlicer: { period: 'DAYS', length: 1 },
  });
  // `startTime` is a local time with no offset, and a day with no data has the value 0.
  return groups
    .map(({ startTime, result }) => ({ dayStart: parseISO(startTime), value: getValue(result) }))
    .filter(({ value }) => value > 0);
}

/** Reads sessions, since an aggregate query would split each night at midnight. */
async function readAsleepIntervals(range: DateRange): Promise<TimeInterval[]> {
  if (!(await canReadRecords('SleepSession'))) {
    return [];
  }
  const { records } = await readRecords('SleepSession', {
    timeRangeFilter: toTimeRangeFilter(getSleepQueryInterval(range)),
  });
  return records
    .flatMap(({ startTime, endTime, stages = [] }) =>
      stages.length > 0
        ? stages.filter(({ stage }) => !AWAKE_STAGES.includes(stage))
        : [{ startTime, endTime }],
    )
    .map(({ startTime, endTime }) => ({ start: new Date(startTime), end: new Date(endTime) }));
}

async function queryDays(range: DateRange): Promise<HealthReadResult> {
  await initialize();
  const [stepTotals, activeKcalTotals, asleepIntervals] = await Promise.all([
    readDailyTotals('Steps', range, (result) => result.COUNT_TOTAL),
    readDailyTotals(
      'ActiveCaloriesBurned',
      range,
      (result) => result.ACTIVE_CALORIES_TOTAL.inKilocalories,
    ),
    readAsleepIntervals(range),
  ]);
  const days = mapSamplesToDays({ stepTotals, activeKcalTotals, asleepIntervals }, range);
  return createHealthReadResult(days);
}

export const healthConnectReader: HealthReader = {
  async requestAccess() {
    try {
      await initialize();
      await requestPermission(PERMISSIONS);
    } catch {
      // Health Connect is missing or outdated, which `readDays` reports as `notConnected`.
    }
  },
  async readDays(range) {
    try {
      return await queryDays(range);
    } catch {
      // Health Connect rejects reads from the background, where locking the phone sends the app.
      return { status: AppState.currentState === 'active' ? 'notConnected' : 'locked' };
    }
  },
};
