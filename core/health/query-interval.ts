import { type DateRange, parseLocalDate, shiftDate } from '../calendar/local-date';
import type { TimeInterval } from './sleep';

/** Spans from the midnight that starts `startDate` to the one that ends `endDate`. */
export function getQueryInterval({ startDate, endDate }: DateRange): TimeInterval {
  return { start: parseLocalDate(startDate), end: parseLocalDate(shiftDate(endDate, 1)) };
}

/** Adds a day at both ends, so a night that crosses a boundary of the range is read in full. */
export function getSleepQueryInterval({ startDate, endDate }: DateRange): TimeInterval {
  return getQueryInterval({ startDate: shiftDate(startDate, -1), endDate: shiftDate(endDate, 1) });
}
