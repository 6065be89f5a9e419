import type { StoreApi } from 'zustand';

import { type AccountApi, createAccountApi } from '@/api/account-api';
import { hasErrorCode } from '@/api/api-error';
import type { Database } from '@/db/database';
import { type CalendarState, createCalendarStore } from '@/stores/calendar-store';
import { runSync } from '@/sync/run-sync';
import { createSyncScheduler, type SyncScheduler } from '@/sync/sync-scheduler';

import { openAccountDatabase, openHealthCache } from './account-storage';
import type { AppRuntime } from './app-runtime';
import { endSession } from './end-session';

/** What exists while one account is signed in. */
export interface Session extends AppRuntime {
  accountId: string;
  api: AccountApi;
  database: Database;
  healthCache: Database;
  syncScheduler: SyncScheduler;
  calendarStore: StoreApi<CalendarState>;
}

export async function openSession(runtime: AppRuntime, accountId: string): Promise<Session> {
  const { services } = runtime;
  const database = await openAccountDatabase(services, accountId);
  const healthCache = await openHealthCache(services, accountId);
  const api = createAccountApi({
    apiUrl: services.apiUrl,
    readToken: () => services.tokenStorage.readToken(accountId),
    onError: (error) => {
      if (hasErrorCode(error, 'unauthorized')) {
        endSession(runtime, accountId, 'sessionExpired');
      } else if (hasErrorCode(error, 'account_deleted')) {
        endSession(runtime, accountId, 'accountDeleted');
      }
    },
  });

  return {
    ...runtime,
    accountId,
    api,
    database,
    healthCache,
    syncScheduler: createSyncScheduler((options) => runSync({ api, database }, options)),
    calendarStore: createCalendarStore(),
  };
}
