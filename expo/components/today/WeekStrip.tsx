import {
  type DateRange,
  getTrailingRange,
  getWeekRange,
  type LocalDate,
} from '@miska/core/calendar/local-date';
import type { DailySummary } from '@miska/core/progress/daily-summary';
import { calculateGoalProgress, getCalorieBand } from '@miska/core/progress/goal-progress';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '@/design-system/Layout';
import { ProgressRing } from '@/design-system/ProgressRing';
import { Text } from '@/design-system/Text';
import { FIXED_SHAPE_MAX_FONT_SCALE, radii, spacing } from '@/design-system/tokens';
import { Touchable } from '@/design-system/Touchable';
import { useColors } from '@/design-system/use-colors';
import { useCalendar } from '@/hooks/calendar';
import { useDailySummaries } from '@/hooks/daily-summaries';
import { getFirstWeekday } from '@/i18n/device-locale';
import { useActiveProfile, useFormatter } from '@/providers/contexts';

/** The last seven days keep yesterday one tap away, also on the first day of a week. */
function getVisibleRange(selectedDate: LocalDate, today: LocalDate): DateRange {
  const recentDays = getTrailingRange(today, 7);
  return selectedDate >= recentDays.startDate
    ? recentDays
    : getWeekRange(selectedDate, getFirstWeekday());
}

function DayOption({ summary }: { summary: DailySummary }): ReactNode {
  const colors = useColors();
  const { formatAmount, formatDate } = useFormatter();
  const { selectedDate, selectDate } = useCalendar();
  const isSelected = summary.date === selectedDate;
  const textColor = isSelected ? 'text' : 'textSecondary';
  const ratio = calculateGoalProgress(summary.kcal, summary.targets.kcal)?.ratio ?? 0;

  return (
    <Touchable
      role="radio"
      aria-label={`${formatDate(summary.date, 'full')}, ${formatAmount(summary.kcal, 'kcal')}`}
      aria-checked={isSelected}
      onPress={() => selectDate(summary.date)}
      style={[
        styles.day,
        isSelected && { backgroundColor: colors.card, borderColor: colors.outline },
      ]}
    >
      <Text variant="micro" color={textColor} maxFontSizeMultiplier={FIXED_SHAPE_MAX_FONT_SCALE}>
        {formatDate(summary.date, 'weekday')}
      </Text>
      <ProgressRing size={34} strokeWidth={3} ratio={ratio} color={getCalorieBand(ratio)}>
        <Text
          variant="captionStrong"
          color={textColor}
          maxFontSizeMultiplier={FIXED_SHAPE_MAX_FONT_SCALE}
        >
          {formatDate(summary.date, 'day')}
        </Text>
      </ProgressRing>
    </Touchable>
  );
}

export function WeekStrip(): ReactNode {
  const { selectedDate, today } = useCalendar();
  const summaries = useDailySummaries(useActiveProfile().id, getVisibleRange(selectedDate, today));
  return (
    <Row role="radiogroup" style={styles.strip}>
      {summaries.map((summary) => (
        <DayOption key={summary.date} summary={summary} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -spacing.sm },
  day: {
    flex: 1,
    // Seven full touch targets are wider than a 320-point screen.
    minWidth: 0,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: 'transparent',
  },
});
