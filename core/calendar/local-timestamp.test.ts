import { describe, expect, it } from 'vitest';

import {
  createLocalTimestamp,
  createTimestampOnDate,
  getTimeOfDay,
  setWallClock,
  toDeviceWallClock,
} from './local-timestamp';

// The test configuration sets TZ to Europe/Kyiv.

const NEW_YORK_TIMESTAMP = {
  at: '2027-01-08T05:30:42.000Z',
  localDate: '2027-01-08',
  utcOffsetMinutes: -300,
};

describe('createLocalTimestamp', () => {
  it('records the local date when the UTC date differs', () => {
    expect(createLocalTimestamp(new Date('2027-01-07T22:30:00Z'))).toEqual({
      at: '2027-01-07T22:30:00.000Z',
      localDate: '2027-01-08',
      utcOffsetMinutes: 120,
    });
  });
});

describe('createTimestampOnDate', () => {
  it('keeps the time of day on a date with another UTC offset', () => {
    expect(createTimestampOnDate('2026-10-20', new Date('2027-01-07T10:15:00Z'))).toEqual({
      at: '2026-10-20T09:15:00.000Z',
      localDate: '2026-10-20',
      utcOffsetMinutes: 180,
    });
  });
});

describe('getTimeOfDay', () => {
  it('uses the recorded offset and not the time zone of the device', () => {
    expect(getTimeOfDay(NEW_YORK_TIMESTAMP)).toEqual({ hours: 0, minutes: 30 });
  });
});

describe('toDeviceWallClock', () => {
  it('shows the recorded date and time in the time zone of the device', () => {
    expect(toDeviceWallClock(NEW_YORK_TIMESTAMP)).toEqual(new Date('2027-01-08T00:30:00+02:00'));
  });
});

describe('setWallClock', () => {
  it('keeps the instant when the date and time are unchanged', () => {
    const timestamp = setWallClock(NEW_YORK_TIMESTAMP, '2027-01-08', { hours: 0, minutes: 30 });

    expect(timestamp.at).toBe('2027-01-08T05:30:42.000Z');
  });

  it('keeps the offset of another time zone', () => {
    expect(setWallClock(NEW_YORK_TIMESTAMP, '2027-01-07', { hours: 21, minutes: 15 })).toEqual({
      at: '2027-01-08T02:15:00.000Z',
      localDate: '2027-01-07',
      utcOffsetMinutes: -300,
    });
  });

  it('follows daylight saving in the time zone of the device', () => {
    const winterTimestamp = createLocalTimestamp(new Date('2027-01-07T11:00:00Z'));

    expect(setWallClock(winterTimestamp, '2026-10-20', { hours: 13, minutes: 0 })).toEqual({
      at: '2026-10-20T10:00:00.000Z',
      localDate: '2026-10-20',
      utcOffsetMinutes: 180,
    });
  });
});
