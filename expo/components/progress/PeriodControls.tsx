import { parseLocalDate } from '@miska/core/calendar/local-date';
import { PERIOD_TYPES } from '@miska/core/progress/period';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PeriodNavigator } from '@/components/layout/PeriodNavigator';
import { Column } from '@/design-system/Layout';
import { SegmentedControl } from '@/design-system/SegmentedControl';
import { useCalendar } from '@/hooks/calendar';
import { useFormatter } from '@/providers/contexts';

import type { Period } from './use-period';

function usePeriodTitle({ type, range }: Period): string {
  const { formatDate } = useFormatter();
  const { today } = useCalendar();
  if (type === 'month') {
    return formatDate(range.startDate, 'monthYear');
  }
  const isPastYear =
    parseLocalDate(range.endDate).getFullYear() < parseLocalDate(today).getFullYear();
  const endText = formatDate(range.endDate, isPastYear ? 'dayMonthYear' : 'dayMonth');
  return `${formatDate(range.startDate, 'dayMonth')} – ${endText}`;
}

export function PeriodControls({ period }: { period: Period }): ReactNode {
  const { t } = useTranslation();
  const title = usePeriodTitle(period);
  return (
    <Column gap="xs">
      <SegmentedControl
        label={t('progress.period')}
        options={PERIOD_TYPES.map((value) => ({ value, label: t(`progress.${value}.name`) }))}
        value={period.type}
        onChange={period.setType}
      />
      <PeriodNavigator
        title={title}
        previousLabel={t(`progress.${period.type}.previous`)}
        nextLabel={t(`progress.${period.type}.next`)}
        onPrevious={period.showPrevious}
        onNext={period.showNext}
        isNextDisabled={period.isCurrent}
      />
    </Column>
  );
}
