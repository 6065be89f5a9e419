import {
  type DateRange,
  getMonthRange,
  getWeekRange,
  type LocalDate,
  type Weekday,
} from '../calendar/local-date';

export const PERIOD_TYPES = ['week', 'month'] as const;
export type PeriodType = (typeof PERIOD_TYPES)[number];

/** Returns the calendar week or month that contains `date`. */
export function getPeriodRange(
  type: PeriodType,
  date: LocalDate,
  firstWeekday: Weekday,
): DateRange {
  return type === 'week' ? getWeekRange(date, firstWeekday) : getMonthRange(date);
}
