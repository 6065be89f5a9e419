import {
  getMonthRange,
  getWeekRange,
  listDates,
  type LocalDate,
  shiftMonth,
} from '@miska/core/calendar/local-date';
import { listMonthWeeks } from '@miska/core/calendar/month-grid';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PeriodNavigator } from '@/components/layout/PeriodNavigator';
import { Card } from '@/design-system/Card';
import { Column, Row } from '@/design-system/Layout';
import { Text } from '@/design-system/Text';
import { FIXED_SHAPE_MAX_FONT_SCALE, spacing } from '@/design-system/tokens';
import { useCalendar } from '@/hooks/calendar';
import { useDailySummaries } from '@/hooks/daily-summaries';
import { getFirstWeekday } from '@/i18n/device-locale';
import { useActiveProfile, useFormatter } from '@/providers/contexts';

import { CalendarDay } from './CalendarDay';

interface MonthCalendarProps {
  /** Any date of the month to show. */
  month: LocalDate;
  onMonthChange: (month: LocalDate) => void;
}

function WeekdayNames(): ReactNode {
  const { formatDate } = useFormatter();
  const dates = listDates(getWeekRange(useCalendar().today, getFirstWeekday()));
  return (
    <Row aria-hidden>
      {dates.map((date) => (
        <Column key={date} flex={1} align="center">
          <Text
            variant="micro"
            color="textSecondary"
            maxFontSizeMultiplier={FIXED_SHAPE_MAX_FONT_SCALE}
          >
            {formatDate(date, 'weekday')}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

export function MonthCalendar({ month, onMonthChange }: MonthCalendarProps): ReactNode {
  const { t } = useTranslation();
  const { today } = useCalendar();
  const title = useFormatter().formatDate(month, 'monthYear');
  const range = getMonthRange(month);
  const summaries = useDailySummaries(useActiveProfile().id, range);

  function renderCell(date: LocalDate): ReactNode {
    // A date of an adjacent month has no summary, and its cell stays blank.
    const summary = summaries.find((candidate) => candidate.date === date);
    return (
      <Column key={date} flex={1}>
        {summary && <CalendarDay summary={summary} />}
      </Column>
    );
  }

  return (
    <Card gap="xs" style={styles.card}>
      <PeriodNavigator
        title={title}
        previousLabel={t('history.previousMonth')}
        nextLabel={t('history.nextMonth')}
        onPrevious={() => onMonthChange(shiftMonth(month, -1))}
        onNext={() => onMonthChange(shiftMonth(month, 1))}
        isNextDisabled={range.endDate >= today}
      />
      <WeekdayNames />
      <Column role="radiogroup" aria-label={title}>
        {listMonthWeeks(month, getFirstWeekday()).map((week) => (
          <Row key={week[0]}>{week.map(renderCell)}</Row>
        ))}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.sm, paddingTop: spacing.xs, paddingBottom: spacing.md },
});
