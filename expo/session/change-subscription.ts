import { RECORD_TYPES } from '@miska/core/contract/sync';
import type { Query, QueryClient } from '@tanstack/react-query';

import type { DatabaseChange, Resource } from '@/db/database';
import { disconnectDeletedHealthProfile } from '@/use-cases/connect-health-store';
import { deleteExpiredFiles } from '@/use-cases/delete-expired-files';
import type { Session } from '@/use-cases/open-session';
import { publishSnapshot } from '@/use-cases/publish-snapshot';
import { receiveWatchMessages } from '@/use-cases/receive-watch-messages';

import { runInBackground } from './run-in-background';

const SYNCED_RESOURCES: Resource[] = ['account', ...RECORD_TYPES];
const SNAPSHOT_RESOURCES: Resource[] = ['profile', 'goal', 'meal', 'waterEntry', 'watchReceipt'];
const RESOURCES_WITH_FILES: Resource[] = ['meal', 'draft'];

function isAnyChanged(change: DatabaseChange, resources: readonly Resource[]): boolean {
  return resources.some((resource) => change.resources.includes(resource));
}

function invalidateQueries(queryClient: QueryClient, change: DatabaseChange): void {
  const predicate = (query: Query): boolean => isAnyChanged(change, query.meta?.resources ?? []);
  // A screen that mounts later must not start from an outdated result.
  queryClient.removeQueries({ predicate, type: 'inactive' });
  void queryClient.invalidateQueries({ predicate });
}

function handleChange(session: Session, queryClient: QueryClient, change: DatabaseChange): void {
  invalidateQueries(queryClient, change);
  if (change.origin === 'local' && isAnyChanged(change, SYNCED_RESOURCES)) {
    void session.syncScheduler.requestSync();
  }
  if (isAnyChanged(change, RESOURCES_WITH_FILES)) {
    runInBackground(deleteExpiredFiles, session);
  }
  if (isAnyChanged(change, ['profile'])) {
    runInBackground(disconnectDeletedHealthProfile, session);
  }
  // Watch messages wait for the end of the first pull.
  if (isAnyChanged(change, ['syncState'])) {
    runInBackground(receiveWatchMessages, session);
  }
  if (isAnyChanged(change, SNAPSHOT_RESOURCES)) {
    runInBackground(publishSnapshot, session);
  }
}

/** The one subscriber to committed writes. No screen refreshes a query or requests a sync itself. */
export function subscribeToChanges(session: Session, queryClient: QueryClient): () => void {
  const unsubscribeFunctions = [session.database, session.healthCache].map((database) =>
    database.subscribe((change) => handleChange(session, queryClient, change)),
  );
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}
