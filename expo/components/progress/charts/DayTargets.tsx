import type { LocalDate } from '@miska/core/calendar/local-date';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { Row } from '@/design-system/Layout';
import { radii } from '@/design-system/tokens';
import { useColors } from '@/design-system/use-colors';
import { useCalendar } from '@/hooks/calendar';

import { useOpenDay } from '../use-open-day';

/** Opens the day of a tapped column. The rows under a chart are its accessible, full-size form. */
export function DayTargets({ dates }: { dates: readonly LocalDate[] }): ReactNode {
  const colors = useColors();
  const { today } = useCalendar();
  const openDay = useOpenDay();
  return (
    <Row align="stretch" style={StyleSheet.absoluteFill}>
      {dates.map((date) => (
        <Pressable
          key={date}
          accessible={false}
          tabIndex={-1}
          disabled={date > today}
          onPress={() => openDay(date)}
          style={({ pressed }) => [styles.column, pressed && { backgroundColor: colors.track }]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, borderRadius: radii.input },
});
