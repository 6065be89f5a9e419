import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SystemSettingsButton } from '@/components/form/SystemSettingsButton';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Button } from '@/design-system/Button';
import { Callout } from '@/design-system/Callout';
import { useConnectHealthStore, useHealthProfile, useIsHealthConnected } from '@/hooks/health';
import { useProfiles } from '@/hooks/profiles';
import { useActiveProfile } from '@/providers/contexts';

import { ConnectionCard } from './ConnectionCard';
import { DisconnectButton } from './DisconnectButton';
import { HEALTH_STORE } from './health-store';
import { HealthProfileList } from './HealthProfileList';

export function HealthScreen(): ReactNode {
  const { t } = useTranslation();
  const activeProfile = useActiveProfile();
  const healthProfile = useHealthProfile();
  const isConnected = useIsHealthConnected(healthProfile?.id);
  const { mutate: connect, isPending } = useConnectHealthStore();
  const [chosenProfileId, setChosenProfileId] = useState(healthProfile?.id);
  const chosenProfile = useProfiles().find(({ id }) => id === chosenProfileId);
  const selectedProfile = healthProfile ?? chosenProfile ?? activeProfile;
  const hasFailed = healthProfile !== undefined && !isConnected && !isPending;
  const store = t(`health.${HEALTH_STORE}.name`);

  function handleProfileChange(profileId: string): void {
    setChosenProfileId(profileId);
    if (healthProfile && healthProfile.id !== profileId) {
      connect(profileId);
    }
  }

  const footer = !isConnected && (
    <Button
      label={hasFailed ? t('common.retry') : t('health.connect', { store })}
      isLoading={isPending}
      onPress={() => connect(selectedProfile.id)}
    />
  );

  return (
    <Screen header={<ScreenHeader title={store} />} footer={footer}>
      {hasFailed && (
        <Callout icon={CircleAlert} tone="danger" text={t(`health.${HEALTH_STORE}.accessHelp`)}>
          <SystemSettingsButton />
        </Callout>
      )}
      <ConnectionCard />
      <HealthProfileList selectedProfileId={selectedProfile.id} onChange={handleProfileChange} />
      {healthProfile && <DisconnectButton />}
    </Screen>
  );
}
