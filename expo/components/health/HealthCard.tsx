import type { ReactNode } from 'react';

import { useHealthProfile, useIsHealthConnected } from '@/hooks/health';
import { useActiveProfile } from '@/providers/contexts';

import { ConnectPromptCard } from './ConnectPromptCard';
import { HealthTotalsCard } from './HealthTotalsCard';

export function HealthCard(): ReactNode {
  const profile = useActiveProfile();
  const healthProfile = useHealthProfile();
  const isConnected = useIsHealthConnected(profile.id);

  if (healthProfile && healthProfile.id !== profile.id) {
    return null;
  }
  return isConnected ? <HealthTotalsCard /> : <ConnectPromptCard />;
}
