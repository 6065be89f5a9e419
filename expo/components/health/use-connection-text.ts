import { useTranslation } from 'react-i18next';

import { useHealthProfile, useIsHealthConnected } from '@/hooks/health';

export function useConnectionText(): string {
  const { t } = useTranslation();
  const profile = useHealthProfile();
  const isConnected = useIsHealthConnected(profile?.id);
  return profile && isConnected
    ? t('health.connectedFor', { name: profile.name })
    : t('health.notConnected');
}
