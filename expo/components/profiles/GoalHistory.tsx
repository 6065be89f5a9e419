import { MACROS } from '@miska/core/meals/nutrients';
import type { GoalData } from '@miska/core/profiles/goal';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatMacros } from '@/components/meals/format-macros';
import { Button } from '@/design-system/Button';
import { ListRow } from '@/design-system/ListRow';
import { ListSection } from '@/design-system/ListSection';
import { useGoals } from '@/hooks/goals';
import { useFormatter } from '@/providers/contexts';

const PAGE_SIZE = 5;

function GoalRow({ goal }: { goal: GoalData }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatDate, formatInteger, formatQuantity } = useFormatter();
  const details = [
    MACROS.some((macro) => goal[macro] > 0) && formatMacros(t, goal),
    goal.waterMl > 0 && formatQuantity(goal.waterMl, 'volume'),
    goal.steps > 0 &&
      t('profiles.goals.stepCount', { count: goal.steps, steps: formatInteger(goal.steps) }),
  ].filter(Boolean);

  return (
    <ListRow
      title={t('profiles.goals.from', { date: formatDate(goal.effectiveDate, 'dayMonthYear') })}
      subtitle={details.length > 0 ? details.join(' · ') : undefined}
      value={goal.kcal > 0 ? formatAmount(goal.kcal, 'kcal') : t('profiles.goals.noKcal')}
    />
  );
}

export function GoalHistory({ profileId }: { profileId: string }): ReactNode {
  const { t } = useTranslation();
  const goals = useGoals(profileId);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const visibleGoals = goals.slice(-visibleCount).reverse();

  if (goals.length === 0) {
    return null;
  }
  return (
    <ListSection title={t('profiles.goals.history')}>
      {visibleGoals.map((goal) => (
        <GoalRow key={goal.effectiveDate} goal={goal} />
      ))}
      {goals.length > visibleCount && (
        <Button
          label={t('profiles.goals.showEarlier')}
          variant="plain"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </ListSection>
  );
}
