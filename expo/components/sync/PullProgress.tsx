import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Row } from '@/design-system/Layout';
import { ProgressBar } from '@/design-system/ProgressBar';
import { Text } from '@/design-system/Text';

export function PullProgress({ ratio }: { ratio: number }): ReactNode {
  const { t } = useTranslation();
  const percent = Math.floor(ratio * 100);
  return (
    <Column
      gap="sm"
      accessible
      role="progressbar"
      aria-label={t('sync.progress')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <Row gap="md" justify="space-between">
        <Text variant="caption" color="textSecondary">
          {t('sync.progress')}
        </Text>
        <Column>
          <Text variant="captionStrong" color="textSecondary">
            {t('sync.percent', { percent })}
          </Text>
        </Column>
      </Row>
      <ProgressBar ratio={ratio} color="action" />
    </Column>
  );
}
