import { getDayRange } from '@miska/core/calendar/local-date';
import { calculateGoalProgress } from '@miska/core/progress/goal-progress';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/design-system/Card';
import { Icon } from '@/design-system/Icon';
import { Column, Row } from '@/design-system/Layout';
import { ProgressBar } from '@/design-system/ProgressBar';
import { Statistic } from '@/design-system/Statistic';
import { Text } from '@/design-system/Text';
import { useCalendar } from '@/hooks/calendar';
import { useDailySummary } from '@/hooks/daily-summaries';
import { useHealthDays } from '@/hooks/health';
import { useActiveProfile, useFormatter } from '@/providers/contexts';

import { formatDuration } from './format-duration';
import { HEALTH_APPEARANCE } from './health-appearance';

const NO_TOTALS = { steps: null, activeKcal: null, sleepMinutes: null };

interface StepProgressProps {
  steps: number | null;
  targetSteps: number;
}

function StepProgress({ steps, targetSteps }: StepProgressProps): ReactNode {
  const { t } = useTranslation();
  const { formatInteger } = useFormatter();
  const progress = steps === null ? null : calculateGoalProgress(steps, targetSteps);

  return (
    <Column gap="md">
      <Row accessible gap="sm" justify="space-between" canWrap>
        <Row gap="sm">
          <Icon {...HEALTH_APPEARANCE.steps} />
          <Text variant="subheading">{t('health.steps')}</Text>
        </Row>
        <Text variant="metric">
          {steps !== null && formatInteger(steps)}
          <Text variant="detail" color="textSecondary">
            {steps === null && t('health.noData')}
            {progress && ` / ${formatInteger(targetSteps)}`}
          </Text>
        </Text>
      </Row>
      {progress && <ProgressBar ratio={progress.ratio} color={HEALTH_APPEARANCE.steps.color} />}
    </Column>
  );
}

export function HealthTotalsCard(): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormatter();
  const profile = useActiveProfile();
  const { selectedDate } = useCalendar();
  const { targets } = useDailySummary(profile.id, selectedDate);
  const [day] = useHealthDays(profile.id, getDayRange(selectedDate));
  const { steps, activeKcal, sleepMinutes } = day ?? NO_TOTALS;

  return (
    <Card gap="lg">
      <StepProgress steps={steps} targetSteps={targets.steps} />
      <Row gap="md" align="flex-start" canWrap>
        <Statistic
          {...HEALTH_APPEARANCE.activeKcal}
          label={t('health.activeEnergy')}
          value={activeKcal === null ? t('health.noData') : formatAmount(activeKcal, 'kcal')}
          isPlaceholder={activeKcal === null}
        />
        <Statistic
          {...HEALTH_APPEARANCE.sleepMinutes}
          label={t('health.sleep')}
          value={sleepMinutes === null ? t('health.noData') : formatDuration(t, sleepMinutes)}
          isPlaceholder={sleepMinutes === null}
        />
      </Row>
    </Card>
  );
}
