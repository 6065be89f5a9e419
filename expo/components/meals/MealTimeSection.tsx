import { type LocalDate, toLocalDate } from '@miska/core/calendar/local-date';
import {
  getTimeOfDay,
  type LocalTimestamp,
  setWallClock,
  type TimeOfDay,
  toDeviceWallClock,
} from '@miska/core/calendar/local-timestamp';
import type { MealType } from '@miska/core/meals/meal-type';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DateTimeRow } from '@/components/form/DateTimeRow';
import { ListSection } from '@/design-system/ListSection';
import { spacing } from '@/design-system/tokens';
import { useCalendar } from '@/hooks/calendar';
import { useFormatter } from '@/providers/contexts';

import { MealTypePicker } from './MealTypePicker';

interface MealTimeSectionProps {
  type: MealType;
  timestamp: LocalTimestamp;
  onTypeChange: (type: MealType) => void;
  onTimestampChange: (timestamp: LocalTimestamp) => void;
}

export function MealTimeSection({
  type,
  timestamp,
  onTypeChange,
  onTimestampChange,
}: MealTimeSectionProps): ReactNode {
  const { t } = useTranslation();
  const { formatDay, formatTime } = useFormatter();
  const { today } = useCalendar();
  const pickerValue = toDeviceWallClock(timestamp);

  function changeWallClock(date: LocalDate, timeOfDay: TimeOfDay): void {
    const newTimestamp = setWallClock(timestamp, date, timeOfDay);
    if (newTimestamp !== timestamp) {
      onTimestampChange(newTimestamp);
    }
  }

  return (
    <ListSection title={t('mealDetail.when')}>
      <View style={styles.types}>
        <MealTypePicker value={type} onChange={onTypeChange} />
      </View>
      <DateTimeRow
        mode="date"
        value={pickerValue}
        valueText={formatDay(timestamp.localDate, today)}
        onChange={(date) => changeWallClock(toLocalDate(date), getTimeOfDay(timestamp))}
      />
      <DateTimeRow
        mode="time"
        value={pickerValue}
        valueText={formatTime(timestamp)}
        onChange={(time) =>
          changeWallClock(timestamp.localDate, {
            hours: time.getHours(),
            minutes: time.getMinutes(),
          })
        }
      />
    </ListSection>
  );
}

const styles = StyleSheet.create({
  types: { padding: spacing.sm },
});
