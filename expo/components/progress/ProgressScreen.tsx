import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { TabHeader } from '@/components/layout/TabHeader';
import { Column } from '@/design-system/Layout';
import { useActiveProfile } from '@/providers/contexts';

import type { Category } from './categories';
import { CategorySelector } from './CategorySelector';
import { PeriodControls } from './PeriodControls';
import { TotalsSection } from './TotalsSection';
import { usePeriod } from './use-period';
import { WeightSection } from './WeightSection';

export function ProgressScreen(): ReactNode {
  const { t } = useTranslation();
  const profile = useActiveProfile();
  const period = usePeriod();
  const [category, setCategory] = useState<Category>('kcal');

  return (
    <Screen header={<TabHeader title={t('common.tabs.progress')} subtitle={profile.name} />}>
      <Column gap="xs">
        <PeriodControls period={period} />
        <CategorySelector value={category} onChange={setCategory} />
      </Column>
      {category === 'weight' ? (
        <WeightSection range={period.range} />
      ) : (
        <TotalsSection range={period.range} category={category} />
      )}
    </Screen>
  );
}
