import { type DateRange, type LocalDate, shiftDate } from '@miska/core/calendar/local-date';
import { getPeriodRange, type PeriodType } from '@miska/core/progress/period';
import { useState } from 'react';

import { useCalendar } from '@/hooks/calendar';
import { getFirstWeekday } from '@/i18n/device-locale';

export interface Period {
  type: PeriodType;
  range: DateRange;
  isCurrent: boolean;
  setType: (type: PeriodType) => void;
  showPrevious: () => void;
  showNext: () => void;
}

export function usePeriod(): Period {
  const { today } = useCalendar();
  const [type, setType] = useState<PeriodType>('week');
  // `null` follows `today`, so the current period stays current after midnight.
  const [anchorDate, setAnchorDate] = useState<LocalDate | null>(null);
  const firstWeekday = getFirstWeekday();
  const range = getPeriodRange(type, anchorDate ?? today, firstWeekday);

  function showPeriodOf(date: LocalDate): void {
    const isPast = getPeriodRange(type, date, firstWeekday).endDate < today;
    setAnchorDate(isPast ? date : null);
  }

  return {
    type,
    range,
    isCurrent: range.endDate >= today,
    setType,
    showPrevious: () => showPeriodOf(shiftDate(range.startDate, -1)),
    showNext: () => showPeriodOf(shiftDate(range.endDate, 1)),
  };
}
