import { randomUUID } from 'expo-crypto';

import { createDatabase, type Database, type DatabaseOptions } from '@/db/database';
import healthCacheMigrations from '@/db/health-cache/migrations/migrations';
import accountMigrations from '@/db/migrations/migrations';
import type { AppServices } from '@/services/app-services';
import type { DatabaseFile } from '@/services/storage/database-storage';

import type { AppRuntime } from './app-runtime';
import { unbindHealthProfile } from './health-binding';
import { deleteWatchMessages } from './watch-inbox';

function getDatabaseFile(accountId: string): DatabaseFile {
  return { name: `account-${accountId}.db`, directory: 'documents' };
}

/** The cache directory keeps health data out of device backups. */
function getHealthCacheFile(accountId: string): DatabaseFile {
  return { name: `health-${accountId}.db`, directory: 'cache' };
}

async function openDatabase(
  services: AppServices,
  file: DatabaseFile,
  migrations: DatabaseOptions['migrations'],
): Promise<Database> {
  const client = await services.databaseStorage.openDatabase(file);
  return createDatabase({ client, migrations, createId: randomUUID, getNow: () => new Date() });
}

export function openAccountDatabase(services: AppServices, accountId: string): Promise<Database> {
  return openDatabase(services, getDatabaseFile(accountId), accountMigrations);
}

export function openHealthCache(services: AppServices, accountId: string): Promise<Database> {
  return openDatabase(services, getHealthCacheFile(accountId), healthCacheMigrations);
}

/** Erases everything that this phone holds of an account. Safe to repeat. */
export async function eraseAccountStorage(runtime: AppRuntime, accountId: string): Promise<void> {
  const { services, authStore } = runtime;
  unbindHealthProfile(runtime, accountId);
  await services.databaseStorage.deleteDatabase(getHealthCacheFile(accountId));
  await services.databaseStorage.deleteDatabase(getDatabaseFile(accountId));
  await services.fileStorage.deleteAccountFiles(accountId);
  await deleteWatchMessages(services.watchBridge, [accountId]);
  await services.tokenStorage.deleteToken(accountId);
  authStore.setState(({ accountIdsToErase, erasedAccountIds }) => ({
    accountIdsToErase: accountIdsToErase.filter((id) => id !== accountId),
    erasedAccountIds: [...new Set([...erasedAccountIds, accountId])],
  }));
}
