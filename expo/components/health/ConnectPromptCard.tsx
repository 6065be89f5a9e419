import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/design-system/Card';
import { Row } from '@/design-system/Layout';
import { Statistic } from '@/design-system/Statistic';

import { ConnectButton } from './ConnectButton';
import { HEALTH_APPEARANCE } from './health-appearance';

export function ConnectPromptCard(): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <Row gap="md" align="flex-start" canWrap>
        <Statistic
          {...HEALTH_APPEARANCE.steps}
          label={t('health.steps')}
          value={t('health.notConnected')}
          isPlaceholder
        />
        <Statistic
          {...HEALTH_APPEARANCE.sleepMinutes}
          label={t('health.sleep')}
          value={t('health.notConnected')}
          isPlaceholder
        />
      </Row>
      <ConnectButton />
    </Card>
  );
}
