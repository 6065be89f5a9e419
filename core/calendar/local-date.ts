import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';
import { z } from 'zod';

/** A calendar date with no time zone, as `YYYY-MM-DD`. String order is chronological order. */
export type LocalDate = string;
export const localDateSchema = z.iso.date();

/** Both ends are inclusive. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

/** 0 is Sunday. */
export type Weekday = 0 | 1 | 2 | 3 | 4 | 5 | 6;

/** Returns the date of `instant` in the device's time zone. */
export function toLocalDate(instant: Date): LocalDate {
  return formatISO(instant, { representation: 'date' });
}

/** Returns the start of `date` in the device's time zone. */
export function parseLocalDate(date: LocalDate): Date {
  return parseISO(date);
}

export function shiftDate(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(parseLocalDate(date), dayCount));
}

/** A day that the target month lacks becomes that month's last day. */
export function shiftMonth(date: LocalDate, monthCount: number): LocalDate {
  return toLocalDate(addMonths(parseLocalDate(date), monthCount));
}

export function listDates({ startDate, endDate }: DateRange): LocalDate[] {
  const interval = { start: parseLocalDate(startDate), end: parseLocalDate(endDate) };
  return eachDayOfInterval(interval).map(toLocalDate);
}

export function getDayRange(date: LocalDate): DateRange {
  return { startDate: date, endDate: date };
}

/** Returns the `dayCount` days that end on `endDate`. */
export function getTrailingRange(endDate: LocalDate, dayCount: number): DateRange {
  return { startDate: shiftDate(endDate, 1 - dayCount), endDate };
}

export function getWeekRange(date: LocalDate, firstWeekday: Weekday): DateRange {
  const startDate = toLocalDate(startOfWeek(parseLocalDate(date), { weekStartsOn: firstWeekday }));
  return { startDate, endDate: shiftDate(startDate, 6) };
}

export function getMonthRange(date: LocalDate): DateRange {
  const day = parseLocalDate(date);
  return { startDate: toLocalDate(startOfMonth(day)), endDate: toLocalDate(endOfMonth(day)) };
}
