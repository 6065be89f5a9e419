import type { DailySummary } from '@miska/core/progress/daily-summary';
import { calculateGoalProgress, getCalorieBand } from '@miska/core/progress/goal-progress';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProgressRing } from '@/design-system/ProgressRing';
import { Text } from '@/design-system/Text';
import { FIXED_SHAPE_MAX_FONT_SCALE, radii } from '@/design-system/tokens';
import { Touchable } from '@/design-system/Touchable';
import { useColors } from '@/design-system/use-colors';
import { useCalendar } from '@/hooks/calendar';
import { useFormatter } from '@/providers/contexts';

const RING_SIZE = 32;
const WATER_DOT_SIZE = 4;

/** A ring marks a day with meals, and a dot a day with water. */
export function CalendarDay({ summary }: { summary: DailySummary }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatAmount, formatDate, formatQuantity } = useFormatter();
  const { today, selectedDate, selectDate } = useCalendar();
  const { date, kcal, waterMl, targets } = summary;
  const isSelected = date === selectedDate;
  const hasMeals = summary.mealCount > 0;
  const hasWater = summary.waterEntryCount > 0;
  const isEmpty = !hasMeals && !hasWater;
  const ratio = calculateGoalProgress(kcal, targets.kcal)?.ratio ?? 1;

  const labelParts = [
    formatDate(date, 'full'),
    hasMeals && formatAmount(kcal, 'kcal'),
    hasWater && t('history.waterAmount', { amount: formatQuantity(waterMl, 'volume') }),
    isEmpty && t('history.noEntries'),
  ];
  const dayNumber = (
    <Text
      variant={date === today ? 'captionStrong' : 'caption'}
      maxFontSizeMultiplier={FIXED_SHAPE_MAX_FONT_SCALE}
    >
      {formatDate(date, 'day')}
    </Text>
  );

  return (
    <Touchable
      role="radio"
      aria-label={labelParts.filter(Boolean).join(', ')}
      aria-checked={isSelected}
      // An entry from a time zone further east can be dated tomorrow, and must stay reachable.
      disabled={date > today && isEmpty}
      onPress={() => selectDate(date)}
      style={[
        styles.day,
        date === today && { borderColor: colors.outline },
        isSelected && { backgroundColor: colors.actionSurface, borderColor: colors.action },
      ]}
    >
      {hasMeals ? (
        <ProgressRing size={RING_SIZE} strokeWidth={3} ratio={ratio} color={getCalorieBand(ratio)}>
          {dayNumber}
        </ProgressRing>
      ) : (
        dayNumber
      )}
      {hasWater && <View style={[styles.waterDot, { backgroundColor: colors.water }]} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  day: {
    // Seven full touch targets are wider than a 320-point screen.
    minWidth: 0,
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: WATER_DOT_SIZE,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  waterDot: {
    position: 'absolute',
    bottom: 3,
    width: WATER_DOT_SIZE,
    height: WATER_DOT_SIZE,
    borderRadius: radii.full,
  },
});
