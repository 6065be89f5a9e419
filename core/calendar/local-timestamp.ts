import { set } from 'date-fns/set';
import { z } from 'zod';

import { type LocalDate, parseLocalDate, toLocalDate } from './local-date';

const MS_PER_MINUTE = 60_000;
const MAX_UTC_OFFSET_MINUTES = 14 * 60;

/** An ISO 8601 instant with any offset and precision, so two must be parsed to be compared. */
export const instantSchema = z.iso.datetime({ offset: true });
export const utcOffsetMinutesSchema = z
  .int()
  .min(-MAX_UTC_OFFSET_MINUTES)
  .max(MAX_UTC_OFFSET_MINUTES);

/** An instant with the date and offset that held where it happened, so travel changes neither. */
export interface LocalTimestamp {
  at: string;
  localDate: LocalDate;
  /** Positive east of UTC. */
  utcOffsetMinutes: number;
}

export interface TimeOfDay {
  hours: number;
  minutes: number;
}

/** Records `instant` in the device's time zone. */
export function createLocalTimestamp(instant: Date): LocalTimestamp {
  // Subtraction yields 0 in UTC, where negation would yield -0.
  return createTimestampAtOffset(instant.getTime(), 0 - instant.getTimezoneOffset());
}

export function createTimestampAtOffset(epochMs: number, utcOffsetMinutes: number): LocalTimestamp {
  const wallClock = new Date(epochMs + utcOffsetMinutes * MS_PER_MINUTE);
  return {
    at: new Date(epochMs).toISOString(),
    localDate: wallClock.toISOString().slice(0, 'YYYY-MM-DD'.length),
    utcOffsetMinutes,
  };
}

/** Returns `now` if it falls on `date`, and otherwise the same time of day on `date`. */
export function createTimestampOnDate(date: LocalDate, now: Date): LocalTimestamp {
  if (date === toLocalDate(now)) {
    return createLocalTimestamp(now);
  }
  const timeOfDay = { hours: now.getHours(), minutes: now.getMinutes(), seconds: now.getSeconds() };
  return createLocalTimestamp(set(parseLocalDate(date), timeOfDay));
}

/** Returns the time that a clock showed where `timestamp` was recorded. */
export function getTimeOfDay({ at, utcOffsetMinutes }: LocalTimestamp): TimeOfDay {
  const wallClock = new Date(Date.parse(at) + utcOffsetMinutes * MS_PER_MINUTE);
  return { hours: wallClock.getUTCHours(), minutes: wallClock.getUTCMinutes() };
}

/** Returns the instant at which the device's clock shows the date and time of `timestamp`. */
export function toDeviceWallClock(timestamp: LocalTimestamp): Date {
  return set(parseLocalDate(timestamp.localDate), getTimeOfDay(timestamp));
}

/**
 * Moves `timestamp` to `timeOfDay` on `date`. One from the device's time zone follows that zone's
 * daylight saving, and one from another zone keeps its offset.
 */
export function setWallClock(
  timestamp: LocalTimestamp,
  date: LocalDate,
  timeOfDay: TimeOfDay,
): LocalTimestamp {
  const { hours, minutes } = getTimeOfDay(timestamp);
  if (date === timestamp.localDate && timeOfDay.hours === hours && timeOfDay.minutes === minutes) {
    return timestamp;
  }
  const { at, utcOffsetMinutes } = timestamp;
  if (createLocalTimestamp(new Date(at)).utcOffsetMinutes === utcOffsetMinutes) {
    return createLocalTimestamp(set(parseLocalDate(date), timeOfDay));
  }
  const utcMinutes = timeOfDay.hours * 60 + timeOfDay.minutes - utcOffsetMinutes;
  // A date-only string parses as midnight in UTC.
  return createTimestampAtOffset(Date.parse(date) + utcMinutes * MS_PER_MINUTE, utcOffsetMinutes);
}
