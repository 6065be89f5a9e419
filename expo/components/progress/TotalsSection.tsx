import type { DateRange } from '@miska/core/calendar/local-date';
import { calculateGoalProgress } from '@miska/core/progress/goal-progress';
import type { Metric, ProgressDay } from '@miska/core/progress/progress-day';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatMacros } from '@/components/meals/format-macros';
import { Card } from '@/design-system/Card';
import { useProgressDays } from '@/hooks/progress';
import { useActiveProfile } from '@/providers/contexts';

import { AverageCard } from './AverageCard';
import type { TotalsCategory } from './categories';
import { DayList, type DayRow } from './DayList';
import { MeasurementsLink } from './MeasurementsLink';
import { TotalsChart } from './TotalsChart';
import { useFormatMetric } from './use-format-metric';

interface TotalsSectionProps {
  range: DateRange;
  category: TotalsCategory;
}

export function TotalsSection({ range, category }: TotalsSectionProps): ReactNode {
  const { t } = useTranslation();
  const formatMetric = useFormatMetric();
  const days = useProgressDays(useActiveProfile().id, range);

  function createMacrosRow({ date, amounts: { proteinG, carbsG, fatG } }: ProgressDay): DayRow {
    if (proteinG === null || carbsG === null || fatG === null) {
      return { date };
    }
    return { date, value: formatMacros(t, { proteinG, carbsG, fatG }) };
  }

  function createMetricRow({ date, amounts, targets }: ProgressDay, metric: Metric): DayRow {
    const amount = amounts[metric];
    if (amount === null) {
      return { date };
    }
    const value = formatMetric(amount, metric);
    const progress = calculateGoalProgress(amount, targets[metric]);
    if (!progress) {
      return { date, value };
    }
    const percent = Math.round(progress.ratio * 100);
    return { date, value, detail: t('progress.percentOfGoal', { percent }) };
  }

  const rows = days.map((day) =>
    category === 'macros' ? createMacrosRow(day) : createMetricRow(day, category),
  );

  return (
    <>
      <Card>
        <TotalsChart days={days} category={category} />
      </Card>
      <AverageCard days={days} />
      <MeasurementsLink />
      <DayList rows={rows} />
    </>
  );
}
