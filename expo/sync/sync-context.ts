import type { AccountApi } from '@/api/account-api';
import type { Database } from '@/db/database';

export interface SyncContext {
  api: AccountApi;
  database: Database;
}
