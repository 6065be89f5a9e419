import type { LocalDate } from '@miska/core/calendar/local-date';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/design-system/Layout';
import { Text } from '@/design-system/Text';
import { FIXED_SHAPE_MAX_FONT_SCALE } from '@/design-system/tokens';
import { useCalendar } from '@/hooks/calendar';
import { useFormatter } from '@/providers/contexts';

const DAYS_PER_WEEK = 7;

interface DateLabelProps {
  date: LocalDate;
  hasWeekday: boolean;
}

function DateLabel({ date, hasWeekday }: DateLabelProps): ReactNode {
  const { formatDate } = useFormatter();
  const isToday = useCalendar().today === date;
  const color = isToday ? 'text' : 'textSecondary';
  return (
    <Column align="center" style={styles.label}>
      {hasWeekday && (
        <Text variant="micro" color={color} maxFontSizeMultiplier={FIXED_SHAPE_MAX_FONT_SCALE}>
          {formatDate(date, 'weekday')}
        </Text>
      )}
      <Text
        variant={isToday ? 'captionStrong' : 'caption'}
        color={color}
        maxFontSizeMultiplier={FIXED_SHAPE_MAX_FONT_SCALE}
      >
        {formatDate(date, 'day')}
      </Text>
    </Column>
  );
}

/** Labels every date of a week, or every seventh date of a longer period. */
export function DateAxis({ dates }: { dates: readonly LocalDate[] }): ReactNode {
  const isWeek = dates.length <= DAYS_PER_WEEK;
  return (
    <Row>
      {dates.map((date, index) => (
        <Column key={date} flex={1} align="center">
          {(isWeek || index % DAYS_PER_WEEK === 0) && <DateLabel date={date} hasWeekday={isWeek} />}
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  // A fixed width lets the label overflow the narrow column of a month.
  label: { width: 40 },
});
