import { calculateDailyAverage, type DailyAverage } from '@miska/core/progress/daily-average';
import { calculateGoalProgress, getCalorieBand } from '@miska/core/progress/goal-progress';
import type { ProgressDay } from '@miska/core/progress/progress-day';
import type { Macro } from '@miska/core/meals/nutrients';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MacroBars } from '@/components/meals/MacroBars';
import { Card } from '@/design-system/Card';
import { Column, Row } from '@/design-system/Layout';
import { ListSection } from '@/design-system/ListSection';
import { ProgressRing } from '@/design-system/ProgressRing';
import { Statistic } from '@/design-system/Statistic';
import { Text } from '@/design-system/Text';
import { useFormatter } from '@/providers/contexts';

import { CATEGORY_APPEARANCE } from './categories';
import { useFormatMetric } from './use-format-metric';

const SECONDARY_METRICS = ['waterMl', 'steps', 'sleepMinutes'] as const;

function calculateMacroAverages(
  days: readonly ProgressDay[],
  field: 'amount' | 'target',
): Record<Macro, number> {
  return {
    proteinG: calculateDailyAverage(days, 'proteinG')?.[field] ?? 0,
    carbsG: calculateDailyAverage(days, 'carbsG')?.[field] ?? 0,
    fatG: calculateDailyAverage(days, 'fatG')?.[field] ?? 0,
  };
}

function CalorieAverage({ amount, target, dayCount }: DailyAverage): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatInteger } = useFormatter();
  const progress = calculateGoalProgress(amount, target);
  return (
    <Row accessible gap="md">
      <Column flex={1}>
        <Text variant="title">
          {formatInteger(amount)}{' '}
          <Text variant="detail" color="textSecondary">
            {progress ? `/\u00A0${formatAmount(target, 'kcal')}` : t('units.kcal')}
          </Text>
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('progress.mealDayCount', { count: dayCount })}
        </Text>
      </Column>
      {progress && (
        <ProgressRing
          size={48}
          strokeWidth={6}
          ratio={progress.ratio}
          color={getCalorieBand(progress.ratio)}
        />
      )}
    </Row>
  );
}

export function AverageCard({ days }: { days: readonly ProgressDay[] }): ReactNode {
  const { t } = useTranslation();
  const { formatInteger } = useFormatter();
  const formatMetric = useFormatMetric();
  const calorieAverage = calculateDailyAverage(days, 'kcal');
  const secondaryAverages = SECONDARY_METRICS.flatMap((metric) => {
    const average = calculateDailyAverage(days, metric);
    return average ? [{ metric, amount: average.amount }] : [];
  });
  if (!calorieAverage && secondaryAverages.length === 0) {
    return null;
  }

  return (
    <ListSection title={t('progress.dailyAverage')}>
      <Card gap="lg">
        {calorieAverage && (
          <>
            <CalorieAverage {...calorieAverage} />
            <MacroBars
              amounts={calculateMacroAverages(days, 'amount')}
              targets={calculateMacroAverages(days, 'target')}
            />
          </>
        )}
        {secondaryAverages.length > 0 && (
          <Row gap="md" align="flex-start" canWrap>
            {secondaryAverages.map(({ metric, amount }) => (
              <Statistic
                key={metric}
                {...CATEGORY_APPEARANCE[metric]}
                label={t(`progress.names.${metric}`)}
                value={metric === 'steps' ? formatInteger(amount) : formatMetric(amount, metric)}
              />
            ))}
          </Row>
        )}
      </Card>
    </ListSection>
  );
}
