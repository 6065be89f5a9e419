import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip } from '@/design-system/Chip';
import { Row } from '@/design-system/Layout';
import { Text } from '@/design-system/Text';
import { TOUCH_TARGET_SIZE } from '@/design-system/tokens';
import { useCalendar } from '@/hooks/calendar';
import { useFormatter } from '@/providers/contexts';

export function DayHeading(): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatDay } = useFormatter();
  const { today, selectedDate, selectDate } = useCalendar();
  return (
    <Row justify="space-between" canWrap style={styles.row}>
      <Text variant="metric" role="heading">
        {formatDay(selectedDate, today)}
      </Text>
      {selectedDate === today ? (
        <Text variant="detail" color="textSecondary">
          {formatDate(today, 'weekdayDayMonth')}
        </Text>
      ) : (
        <Chip
          icon={Undo2}
          label={t('common.today')}
          accessibilityLabel={t('today.backToToday')}
          onPress={() => selectDate(today)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET_SIZE, alignContent: 'center' },
});
