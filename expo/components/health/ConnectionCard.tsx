import Eye from 'lucide-react-native/icons/eye';
import Footprints from 'lucide-react-native/icons/footprints';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/design-system/Card';
import { IconList } from '@/design-system/IconList';
import { IconTile } from '@/design-system/IconTile';
import { Row } from '@/design-system/Layout';
import { Text } from '@/design-system/Text';

import { HEALTH_STORE } from './health-store';
import { useConnectionText } from './use-connection-text';

export function ConnectionCard(): ReactNode {
  const { t } = useTranslation();
  const connectionText = useConnectionText();
  const store = t(`health.${HEALTH_STORE}.name`);
  return (
    <Card gap="lg">
      <Row gap="md" canWrap>
        <IconTile icon={HeartPulse} />
        <Text variant="heading" aria-live="polite">
          {connectionText}
        </Text>
      </Row>
      <IconList
        items={[
          { icon: Footprints, text: t('health.details.metrics') },
          { icon: Eye, text: t('health.details.readOnly', { store }) },
          { icon: Smartphone, text: t('health.details.storage') },
        ]}
      />
    </Card>
  );
}
