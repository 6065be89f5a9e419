import type { LocalDate } from '@miska/core/calendar/local-date';
import { useState } from 'react';

/**
 * Holds a date of the month that the calendar shows. It follows `selectedDate`, which Today can
 * change too, but paging through months does not move the day that entries are logged to.
 */
export function useVisibleMonth(selectedDate: LocalDate): [LocalDate, (month: LocalDate) => void] {
  const [visibleMonth, setVisibleMonth] = useState(selectedDate);
  const [previousSelectedDate, setPreviousSelectedDate] = useState(selectedDate);

  if (selectedDate !== previousSelectedDate) {
    setPreviousSelectedDate(selectedDate);
    setVisibleMonth(selectedDate);
  }
  return [visibleMonth, setVisibleMonth];
}
