import { randomUUID } from 'expo-crypto';

import { createDatabase, type Database } from '@/db/database';
import migrations from '@/db/migrations/migrations';
import type { AppServices } from '@/services/app-services';
import type { DatabaseFile } from '@/services/storage/database-storage';

import type { AppRuntime } from './app-runtime';
import { deleteWatchMessages } from './watch-inbox';

function getDatabaseFile(accountId: string): DatabaseFile {
  return { name: `account-${accountId}.db`, directory: 'documents' };
}

export async function openAccountDatabase(
  services: AppServices,
  accountId: string,
): Promise<Database> {
  const client = await services.databaseStorage.openDatabase(getDatabaseFile(accountId));
  return createDatabase({ client, migrations, createId: randomUUID, getNow: () => new Date() });
}

/** Erases everything that this phone holds of an account. Safe to repeat. */
export async function eraseAccountStorage(
  { services, authStore }: AppRuntime,
  accountId: string,
): Promise<void> {
  await services.databaseStorage.deleteDatabase(getDatabaseFile(accountId));
  await services.fileStorage.deleteAccountFiles(accountId);
  await deleteWatchMessages(services.watchBridge, accountId);
  await services.tokenStorage.deleteToken(accountId);
  authStore.setState({ accountIdToErase: null });
}
