import type { LocalDate } from '@miska/core/calendar/local-date';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/design-system/ListRow';
import { ListSection } from '@/design-system/ListSection';
import { useCalendar } from '@/hooks/calendar';
import { useFormatter } from '@/providers/contexts';

import { useOpenDay } from './use-open-day';

export interface DayRow {
  date: LocalDate;
  /** Omitted for a day with no entry. */
  value?: string;
  detail?: string;
}

/** Lists the days up to today, newest first. `rows` is in ascending `date` order. */
export function DayList({ rows }: { rows: readonly DayRow[] }): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  const { today } = useCalendar();
  const openDay = useOpenDay();
  const visibleRows = rows.filter(({ date }) => date <= today).reverse();

  return (
    <ListSection title={t('progress.byDay')}>
      {visibleRows.map(({ date, value, detail }) => (
        <ListRow
          key={date}
          title={formatDay(date, today)}
          subtitle={value === undefined ? t('progress.noData') : detail}
          value={value}
          onPress={() => openDay(date)}
        />
      ))}
    </ListSection>
  );
}
