import { createLocalTimestamp } from '@miska/core/calendar/local-timestamp';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { hasErrorCode } from '@/api/api-error';
import { Icon } from '@/design-system/Icon';
import { IconTile } from '@/design-system/IconTile';
import { ListRow } from '@/design-system/ListRow';
import { useColors } from '@/design-system/use-colors';
import { useCalendar } from '@/hooks/calendar';
import { useLastSyncedAt, useRequestSync, useSyncStatus, useUnsyncedCounts } from '@/hooks/sync';
import { useFormatter } from '@/providers/contexts';
import type { SyncStatus } from '@/sync/sync-scheduler';

const STATE_ICONS = {
  running: CloudUpload,
  offline: CloudOff,
  failed: CloudAlert,
  partial: CloudAlert,
  synced: CloudCheck,
};

function getState(
  { isRunning, error }: SyncStatus,
  unsyncedCount: number,
): keyof typeof STATE_ICONS {
  if (isRunning) {
    return 'running';
  }
  if (error !== null) {
    return hasErrorCode(error, 'no_connection') ? 'offline' : 'failed';
  }
  return unsyncedCount > 0 ? 'partial' : 'synced';
}

function useLastSyncText(): string {
  const { t } = useTranslation();
  const { formatDay, formatTime } = useFormatter();
  const { today } = useCalendar();
  const lastSyncedAt = useLastSyncedAt();
  if (lastSyncedAt === null) {
    return t('sync.status.neverSynced');
  }
  const timestamp = createLocalTimestamp(new Date(lastSyncedAt));
  return t('sync.status.lastSynced', {
    day: formatDay(timestamp.localDate, today),
    time: formatTime(timestamp),
  });
}

export function SyncStatusRow(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const requestSync = useRequestSync();
  const lastSyncText = useLastSyncText();
  const { pendingCount, rejectedCount } = useUnsyncedCounts();
  const state = getState(useSyncStatus(), pendingCount + rejectedCount);

  const title = t(`sync.status.${state}`);
  const details = [
    lastSyncText,
    pendingCount > 0 && t('sync.status.pending', { count: pendingCount }),
    rejectedCount > 0 && t('sync.status.rejected', { count: rejectedCount }),
  ].filter(Boolean);

  return (
    <ListRow
      title={title}
      subtitle={details.join('\n')}
      aria-label={[t('sync.status.syncNow'), title, ...details].join(', ')}
      leading={
        <IconTile icon={STATE_ICONS[state]} color={state === 'failed' ? 'danger' : 'action'} />
      }
      trailing={
        state === 'running' ? (
          <ActivityIndicator color={colors.action} />
        ) : (
          <Icon icon={RefreshCw} />
        )
      }
      onPress={requestSync}
    />
  );
}
