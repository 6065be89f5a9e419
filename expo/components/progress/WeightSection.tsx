import type { DateRange } from '@miska/core/calendar/local-date';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/design-system/Card';
import { useWeightDays } from '@/hooks/progress';
import { useActiveProfile, useFormatter } from '@/providers/contexts';

import { DayList } from './DayList';
import { MeasurementsLink } from './MeasurementsLink';
import { WeightChart } from './WeightChart';

export function WeightSection({ range }: { range: DateRange }): ReactNode {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const days = useWeightDays(useActiveProfile().id, range);

  const rows = days.flatMap(({ date, weightKg, trendKg }) => {
    if (weightKg === null || trendKg === null) {
      return [];
    }
    return {
      date,
      value: formatQuantity(weightKg, 'weight'),
      detail: t('progress.trendAmount', { trend: formatQuantity(trendKg, 'weight') }),
    };
  });

  return (
    <>
      <Card>
        <WeightChart days={days} />
      </Card>
      <MeasurementsLink />
      {rows.length > 0 && <DayList rows={rows} />}
    </>
  );
}
