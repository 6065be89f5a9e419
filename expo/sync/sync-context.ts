import type { AccountApi } from '@/api/account-api';
import type { Database } from '@/db/database';

export interface SyncContext {
  api: AccountApi;
  database: Database;
}

export interface SyncOptions {
  /** Aborted when the session ends. */
  signal?: AbortSignal;
  /** Called after each pulled page with the share of the account's revisions pulled, 0 to 1. */
  onProgress?: (pullRatio: number) => void;
}

/**
 * Must follow every response: once the session has ended, its database is erased or belongs to the
 * next session. React Native's `AbortSignal` has no `throwIfAborted`.
 */
export function assertNotAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) {
    throw new Error('The sync was aborted');
  }
}
