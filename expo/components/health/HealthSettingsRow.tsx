import { router } from 'expo-router';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/design-system/IconTile';
import { ListRow } from '@/design-system/ListRow';

import { HEALTH_STORE } from './health-store';
import { useConnectionText } from './use-connection-text';

export function HealthSettingsRow(): ReactNode {
  const { t } = useTranslation();
  const connectionText = useConnectionText();
  return (
    <ListRow
      title={t(`health.${HEALTH_STORE}.name`)}
      subtitle={connectionText}
      leading={<IconTile icon={HeartPulse} />}
      onPress={() => router.navigate('/health')}
    />
  );
}
