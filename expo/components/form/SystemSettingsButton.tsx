import { useMutation } from '@tanstack/react-query';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/design-system/Button';
import { useRuntime } from '@/providers/contexts';

/** Opens the app's page in the system settings, where a denied permission can be granted. */
export function SystemSettingsButton(): ReactNode {
  const { t } = useTranslation();
  const { services } = useRuntime();
  const { mutate: openSettings } = useMutation({ mutationFn: () => services.openSystemSettings() });
  return (
    <Button
      label={t('common.openSystemSettings')}
      variant="plainDanger"
      icon={Settings}
      onPress={openSettings}
    />
  );
}
