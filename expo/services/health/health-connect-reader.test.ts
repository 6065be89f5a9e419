import { AppState } from 'react-native';
import * as HealthConnect from 'react-native-health-connect';

import { healthConnectReader } from './health-connect-reader';

jest.mock('react-native-health-connect', () => ({
  ...jest.requireActual('react-native-health-connect'),
  aggregateGroupByPeriod: jest.fn(),
  getGrantedPermissions: jest.fn(),
  initialize: jest.fn(),
  readRecords: jest.fn(),
  requestPermission: jest.fn(),
}));

const RANGE = { startDate: '2027-01-06', endDate: '2027-01-07' };
const NIGHT = { startTime: '2027-01-06T21:00:00Z', endTime: '2027-01-07T05:00:00Z' };

function grantPermission(recordType) {
  HealthConnect.getGrantedPermissions.mockResolvedValue([{ accessType: 'read', recordType }]);
}

beforeEach(() => {
  AppState.currentState = 'active';
  HealthConnect.initialize.mockResolvedValue(true);
  HealthConnect.getGrantedPermissions.mockResolvedValue([]);
  HealthConnect.aggregateGroupByPeriod.mockRejectedValue(new Error('SecurityException'));
  HealthConnect.readRecords.mockRejectedValue(new Error('SecurityException'));
});

describe('healthConnectReader', () => {
  it('requests only read access to steps, active energy and sleep', async () => {
    await healthConnectReader.requestAccess();

    expect(HealthConnect.requestPermission).toHaveBeenCalledWith([
      { accessType: 'read', recordType: 'Steps' },
      { accessType: 'read', recordType: 'ActiveCaloriesBurned' },
      { accessType: 'read', recordType: 'SleepSession' },
    ]);
  });

  it('reads a day with no data as null', async () => {
    grantPermission('Steps');
    HealthConnect.aggregateGroupByPeriod.mockResolvedValue([
      { startTime: '2027-01-06T00:00', result: { COUNT_TOTAL: 0, dataOrigins: [] } },
      { startTime: '2027-01-07T00:00', result: { COUNT_TOTAL: 8200, dataOrigins: ['android'] } },
    ]);

    const { days } = await healthConnectReader.readDays(RANGE);

    expect(days.map((day) => day.steps)).toEqual([null, 8200]);
  });

  it('counts a whole session that has no stages, on the wake date', async () => {
    grantPermission('SleepSession');
    HealthConnect.readRecords.mockResolvedValue({ records: [{ ...NIGHT, stages: [] }] });

    const { days } = await healthConnectReader.readDays(RANGE);

    expect(days.map((day) => day.sleepMinutes)).toEqual([null, 480]);
  });

  it('excludes the awake stages of a session', async () => {
    const { AWAKE, LIGHT } = HealthConnect.SleepStageType;
    const stages = [
      { stage: AWAKE, startTime: NIGHT.startTime, endTime: '2027-01-06T21:30:00Z' },
      { stage: LIGHT, startTime: '2027-01-06T21:30:00Z', endTime: NIGHT.endTime },
    ];
    grantPermission('SleepSession');
    HealthConnect.readRecords.mockResolvedValue({ records: [{ ...NIGHT, stages }] });

    const { days } = await healthConnectReader.readDays(RANGE);

    expect(days[1].sleepMinutes).toBe(450);
  });

  it('reports denied access as not connected', async () => {
    expect(await healthConnectReader.readDays(RANGE)).toEqual({ status: 'notConnected' });
  });

  it('reports a missing Health Connect as not connected', async () => {
    HealthConnect.initialize.mockRejectedValue(new Error('Service not available'));

    await healthConnectReader.requestAccess();

    expect(await healthConnectReader.readDays(RANGE)).toEqual({ status: 'notConnected' });
  });

  it('reports a read that is rejected in the background as locked', async () => {
    grantPermission('Steps');
    AppState.currentState = 'background';

    expect(await healthConnectReader.readDays(RANGE)).toEqual({ status: 'locked' });
  });
});
