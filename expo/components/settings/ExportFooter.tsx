import Share from 'lucide-react-native/icons/share';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/design-system/Button';
import { Callout } from '@/design-system/Callout';
import { Column } from '@/design-system/Layout';
import { ProgressBar } from '@/design-system/ProgressBar';
import { Text } from '@/design-system/Text';

import { useExport } from './use-export';

export function ExportFooter(): ReactNode {
  const { t } = useTranslation();
  const { startExport, isPending, hasFailed, progressRatio } = useExport();
  const progressText = t('settings.export.progress', { percent: Math.floor(progressRatio * 100) });

  return (
    <Column gap="md">
      {hasFailed && (
        <Callout icon={TriangleAlert} tone="danger" text={t('settings.export.failed')} />
      )}
      {isPending && (
        <Column gap="sm" accessible role="progressbar" aria-label={progressText}>
          <Text variant="caption" color="textSecondary" align="center">
            {progressText}
          </Text>
          <ProgressBar ratio={progressRatio} color="action" />
        </Column>
      )}
      <Button
        label={t('settings.export.share')}
        icon={Share}
        isLoading={isPending}
        onPress={startExport}
      />
    </Column>
  );
}
