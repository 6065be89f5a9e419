import { getMonthRange, type LocalDate } from '@miska/core/calendar/local-date';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ScreenFrame } from '@/components/layout/Screen';
import { CardList } from '@/design-system/CardList';
import { EmptyState } from '@/design-system/EmptyState';
import { Column } from '@/design-system/Layout';
import { Text } from '@/design-system/Text';
import { spacing } from '@/design-system/tokens';
import { useCalendar } from '@/hooks/calendar';
import { useActiveProfile } from '@/providers/contexts';

import { DayTotals } from './DayTotals';
import { EntryRow } from './EntryRow';
import { HistoryHeader } from './HistoryHeader';
import { MonthCalendar } from './MonthCalendar';
import { useDayEntries } from './use-day-entries';
import { useVisibleMonth } from './use-visible-month';

export function HistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const { today, selectedDate, selectDate } = useCalendar();
  const [visibleMonth, setVisibleMonth] = useVisibleMonth(selectedDate);
  const entries = useDayEntries(useActiveProfile().id, selectedDate);
  const isCurrentMonth = getMonthRange(visibleMonth).endDate >= today;

  function showDate(date: LocalDate): void {
    selectDate(date);
    setVisibleMonth(date);
  }

  const swipeHint = (
    <Text variant="caption" color="textSecondary" aria-hidden style={styles.hint}>
      {t('history.swipeHint')}
    </Text>
  );

  return (
    <ScreenFrame
      header={
        <HistoryHeader
          isShowingToday={selectedDate === today && isCurrentMonth}
          onShowDate={showDate}
        />
      }
    >
      <CardList
        items={entries}
        renderRow={(entry) => <EntryRow entry={entry} />}
        header={
          <Column gap="md" style={styles.listHeader}>
            <MonthCalendar month={visibleMonth} onMonthChange={setVisibleMonth} />
            <DayTotals />
          </Column>
        }
        emptyState={
          <EmptyState
            icon={CalendarDays}
            title={t('history.empty.title')}
            text={t('history.empty.text')}
          />
        }
        footer={entries.length > 0 ? swipeHint : null}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  listHeader: { paddingBottom: spacing.md },
  hint: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
