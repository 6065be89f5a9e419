import {
  getMonthRange,
  getWeekRange,
  listDates,
  type LocalDate,
  shiftDate,
  type Weekday,
} from './local-date';

/** Lists the weeks that overlap the month of `date`. Each has seven dates. */
export function listMonthWeeks(date: LocalDate, firstWeekday: Weekday): LocalDate[][] {
  const month = getMonthRange(date);
  const weeks: LocalDate[][] = [];
  let week = getWeekRange(month.startDate, firstWeekday);
  while (week.startDate <= month.endDate) {
    weeks.push(listDates(week));
    week = getWeekRange(shiftDate(week.endDate, 1), firstWeekday);
  }
  return weeks;
}
