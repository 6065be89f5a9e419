import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/design-system/Button';
import { Callout } from '@/design-system/Callout';
import { useLastSyncedAt, useRequestSync, useSyncStatus } from '@/hooks/sync';

import { PullProgress } from './PullProgress';

/** Says that the totals are incomplete while a pull has pages left. */
export function PullNotice(): ReactNode {
  const { t } = useTranslation();
  const { isRunning, error, pullRatio } = useSyncStatus();
  const isFirstPull = useLastSyncedAt() === null;
  const requestSync = useRequestSync();

  if (error !== null && (isFirstPull || pullRatio !== null)) {
    return (
      <Callout icon={CloudDownload} text={t('sync.notice.incomplete')}>
        <Button
          variant="plain"
          label={t('common.retry')}
          isLoading={isRunning}
          onPress={requestSync}
        />
      </Callout>
    );
  }
  return pullRatio !== null && <PullProgress ratio={pullRatio} />;
}
