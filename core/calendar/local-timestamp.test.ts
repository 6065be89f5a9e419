import { describe, expect, it } from 'vitest';

import { createLocalTimestamp, createTimestampOnDate, getTimeOfDay } from './local-timestamp';

// The test configuration sets TZ to Europe/Kyiv.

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
    const timestamp = {
      at: '2027-01-08T05:30:00Z',
      localDate: '2027-01-08',
      utcOffsetMinutes: -300,
    };

    expect(getTimeOfDay(timestamp)).toEqual({ hours: 0, minutes: 30 });
  });
});
