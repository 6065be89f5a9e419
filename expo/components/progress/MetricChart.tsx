import { calculateDailyAverage } from '@miska/core/progress/daily-average';
import type { Metric, ProgressDay } from '@miska/core/progress/progress-day';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column } from '@/design-system/Layout';
import { useFormatter } from '@/providers/contexts';

import { BarChart } from './charts/BarChart';
import { ChartHeader } from './charts/ChartHeader';
import { createBar } from './create-bar';
import { useFormatMetric } from './use-format-metric';

interface MetricChartProps {
  days: readonly ProgressDay[];
  metric: Metric;
  height?: number;
}

export function MetricChart({ days, metric, height }: MetricChartProps): ReactNode {
  const { t } = useTranslation();
  const volumeUnit = useFormatter().getDisplayUnit('volume');
  const formatMetric = useFormatMetric();
  const average = calculateDailyAverage(days, metric);
  if (!average) {
    return null;
  }

  const name = t(`progress.names.${metric}`);
  const averageText = formatMetric(average.amount, metric);
  const amounts = days.flatMap((day) => day.amounts[metric] ?? []);
  const hasGoal = days.some(({ targets }) => targets[metric] > 0);
  const summarySentences = [
    t('progress.summary.average', { name, average: averageText, count: average.dayCount }),
    t('progress.summary.extremes', {
      min: formatMetric(Math.min(...amounts), metric),
      max: formatMetric(Math.max(...amounts), metric),
    }),
  ];
  if (average.target > 0) {
    summarySentences.push(
      t('progress.summary.goal', { goal: formatMetric(average.target, metric) }),
    );
  }

  return (
    <Column gap="md">
      <ChartHeader
        title={name}
        subtitle={t('progress.averageAmount', { average: averageText })}
        legend={hasGoal ? [{ mark: 'dashedLine', color: 'text', label: t('progress.goal') }] : []}
      />
      <BarChart
        bars={days.map((day) => createBar(day, metric, volumeUnit))}
        summary={summarySentences.join(' ')}
        height={height}
      />
    </Column>
  );
}
