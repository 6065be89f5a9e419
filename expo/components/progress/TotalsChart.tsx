import { MACROS } from '@miska/core/meals/nutrients';
import type { ProgressDay } from '@miska/core/progress/progress-day';
import type { ReactNode } from 'react';

import { Column } from '@/design-system/Layout';

import type { TotalsCategory } from './categories';
import { MetricChart } from './MetricChart';
import { TotalsEmptyState } from './TotalsEmptyState';

const MACRO_CHART_HEIGHT = 120;

interface TotalsChartProps {
  days: readonly ProgressDay[];
  category: TotalsCategory;
}

export function TotalsChart({ days, category }: TotalsChartProps): ReactNode {
  const metrics = category === 'macros' ? MACROS : [category];
  const height = category === 'macros' ? MACRO_CHART_HEIGHT : undefined;
  const hasEntries = days.some(({ amounts }) => metrics.some((metric) => amounts[metric] !== null));
  if (!hasEntries) {
    return <TotalsEmptyState category={category} />;
  }
  return (
    <Column gap="xl">
      {metrics.map((metric) => (
        <MetricChart key={metric} days={days} metric={metric} height={height} />
      ))}
    </Column>
  );
}
