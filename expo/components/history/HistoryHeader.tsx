import { type LocalDate, parseLocalDate, toLocalDate } from '@miska/core/calendar/local-date';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DateTimeDialog } from '@/components/form/DateTimeDialog';
import { TabHeader } from '@/components/layout/TabHeader';
import { Chip } from '@/design-system/Chip';
import { IconButton } from '@/design-system/IconButton';
import { Row } from '@/design-system/Layout';
import { useIsCompact } from '@/design-system/use-is-compact';
import { useCalendar } from '@/hooks/calendar';
import { useActiveProfile } from '@/providers/contexts';

interface HistoryHeaderProps {
  isShowingToday: boolean;
  onShowDate: (date: LocalDate) => void;
}

function BackToTodayButton({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const label = t('today.backToToday');
  return useIsCompact() ? (
    <IconButton icon={Undo2} color="action" label={label} onPress={onPress} />
  ) : (
    <Chip icon={Undo2} label={t('common.today')} accessibilityLabel={label} onPress={onPress} />
  );
}

export function HistoryHeader({ isShowingToday, onShowDate }: HistoryHeaderProps): ReactNode {
  const { t } = useTranslation();
  const profile = useActiveProfile();
  const { today, selectedDate } = useCalendar();
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  return (
    <>
      <TabHeader
        title={t('common.tabs.history')}
        subtitle={profile.name}
        trailing={
          <Row gap="xs">
            {!isShowingToday && <BackToTodayButton onPress={() => onShowDate(today)} />}
            <IconButton
              icon={CalendarSearch}
              color="action"
              label={t('history.goToDate')}
              onPress={() => setIsPickerVisible(true)}
            />
          </Row>
        }
      />
      <DateTimeDialog
        isVisible={isPickerVisible}
        mode="date"
        value={parseLocalDate(selectedDate)}
        onChange={(value) => onShowDate(toLocalDate(value))}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}
