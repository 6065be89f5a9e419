import type { WeightDay } from '@miska/core/progress/weight-trend';
import { convertFromMetric } from '@miska/core/units/units';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/design-system/EmptyState';
import { Column } from '@/design-system/Layout';
import { useFormatter } from '@/providers/contexts';

import { CATEGORY_APPEARANCE } from './categories';
import { ChartHeader } from './charts/ChartHeader';
import { LineChart } from './charts/LineChart';

const TREND_COLOR = 'action';

export function WeightChart({ days }: { days: readonly WeightDay[] }): ReactNode {
  const { t } = useTranslation();
  const { formatQuantity, getDisplayUnit } = useFormatter();
  const { icon, color } = CATEGORY_APPEARANCE.weight;
  const weightsKg = days.flatMap(({ weightKg }) => weightKg ?? []);
  const trendsKg = days.flatMap(({ trendKg }) => trendKg ?? []);
  const latestWeightKg = weightsKg.at(-1);
  if (latestWeightKg === undefined) {
    return (
      <EmptyState icon={icon} title={t('progress.empty.title')} text={t('progress.empty.weight')} />
    );
  }

  function convertWeight(weightKg: number | null): number | null {
    return weightKg === null ? null : convertFromMetric(weightKg, getDisplayUnit('weight'));
  }

  const start = formatQuantity(trendsKg.at(0) ?? latestWeightKg, 'weight');
  const end = formatQuantity(trendsKg.at(-1) ?? latestWeightKg, 'weight');
  const trendText =
    start === end
      ? t('progress.trendAmount', { trend: end })
      : t('progress.trendChange', { start, end });
  const weightText = t('progress.summary.weight', {
    count: weightsKg.length,
    latest: formatQuantity(latestWeightKg, 'weight'),
  });

  return (
    <Column gap="md">
      <ChartHeader
        title={t('progress.names.weight')}
        subtitle={trendText}
        legend={[
          { mark: 'dot', color, label: t('progress.weighIn') },
          { mark: 'line', color: TREND_COLOR, label: t('progress.trend') },
        ]}
      />
      <LineChart
        points={days.map(({ date, weightKg, trendKg }) => ({
          date,
          value: convertWeight(weightKg),
          trend: convertWeight(trendKg),
        }))}
        dotColor={color}
        lineColor={TREND_COLOR}
        summary={`${weightText} ${trendText}`}
      />
    </Column>
  );
}
