import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/design-system/Button';
import { useConnectHealthStore, useHealthProfile } from '@/hooks/health';
import { useProfiles } from '@/hooks/profiles';
import { useActiveProfile } from '@/providers/contexts';

import { HEALTH_STORE } from './health-store';

/** Connects in place, unless there is a profile to choose or a failure to explain. */
export function ConnectButton(): ReactNode {
  const { t } = useTranslation();
  const profile = useActiveProfile();
  const hasSeveralProfiles = useProfiles().length > 1;
  const { mutate: connect, isPending } = useConnectHealthStore();
  const hasFailed = useHealthProfile() !== undefined && !isPending;
  const store = t(`health.${HEALTH_STORE}.name`);

  function handlePress(): void {
    if (hasFailed || hasSeveralProfiles) {
      router.navigate('/health');
    } else {
      connect(profile.id);
    }
  }

  return (
    <Button
      label={hasFailed ? t('health.howToConnect') : t('health.connect', { store })}
      variant="secondary"
      isLoading={isPending}
      onPress={handlePress}
    />
  );
}
