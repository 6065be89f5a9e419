import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConnectButton } from '@/components/health/ConnectButton';
import { HEALTH_STORE } from '@/components/health/health-store';
import { EmptyState } from '@/design-system/EmptyState';
import { useHealthProfile, useIsHealthConnected } from '@/hooks/health';
import { useActiveProfile } from '@/providers/contexts';

import { CATEGORY_APPEARANCE, type TotalsCategory } from './categories';

export function TotalsEmptyState({ category }: { category: TotalsCategory }): ReactNode {
  const { t } = useTranslation();
  const profile = useActiveProfile();
  const healthProfile = useHealthProfile();
  const isConnected = useIsHealthConnected(profile.id);
  const isHealthCategory = category === 'steps' || category === 'sleepMinutes';
  const { icon } = CATEGORY_APPEARANCE[category];
  const store = t(`health.${HEALTH_STORE}.name`);

  if (!isHealthCategory || isConnected) {
    const text = t(`progress.empty.${category}`, { store });
    return <EmptyState icon={icon} title={t('progress.empty.title')} text={text} />;
  }
  if (healthProfile && healthProfile.id !== profile.id) {
    const text = t('progress.empty.otherProfile', { store, name: healthProfile.name });
    return <EmptyState icon={icon} title={t('health.notConnected')} text={text} />;
  }
  return (
    <EmptyState
      icon={icon}
      title={t('health.notConnected')}
      text={t('progress.empty.notConnected', { store })}
    >
      <ConnectButton />
    </EmptyState>
  );
}
