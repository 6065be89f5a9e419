import type { SyncRecord } from '@miska/core/contract/sync';
import { NOW } from '@test/fixtures/builders';
import { createPhoneDatabase } from '@test/fixtures/phone-database';
import type { SignedInClient } from '@test/server/api-client';
import { isNotNull } from 'drizzle-orm';

import { createAccountApi } from '@/api/account-api';
import { ApiError } from '@/api/api-error';
import { storeAccount } from '@/db/account-cache';
import { toSyncRecord } from '@/db/record-row';
import { records } from '@/db/schema';
import { runSync } from '@/sync/run-sync';
import type { SyncContext } from '@/sync/sync-context';

export interface SyncPhone extends SyncContext {
  /** The phone's clock stands still until a test sets it. */
  clock: { nowMs: number };
}

type SyncCall = 'getAccount' | 'updateAccount' | 'pushRecords' | 'pullRecords';

/** Creates an empty phone database with the real HTTP client, signed in as `client`. */
export async function createSyncPhone(apiUrl: string, client: SignedInClient): Promise<SyncPhone> {
  const clock = { nowMs: NOW.getTime() };
  const database = await createPhoneDatabase({ getNow: () => new Date(clock.nowMs) });
  storeAccount(database, client.account);
  const api = createAccountApi({ apiUrl, readToken: async () => client.token, onError: () => {} });
  return { api, database, clock };
}

/** Runs `onResponse` after the server has handled the first `call`, before the phone sees it. */
export function interceptFirstResponse(
  phone: SyncPhone,
  call: SyncCall,
  onResponse: () => unknown,
): SyncPhone {
  let isFirstCall = true;

  async function callAndIntercept(argument: never): Promise<unknown> {
    const response = await phone.api[call](argument);
    if (isFirstCall) {
      isFirstCall = false;
      await onResponse();
    }
    return response;
  }

  return { ...phone, api: { ...phone.api, [call]: callAndIntercept } };
}

export function dropResponse(): never {
  throw new ApiError('no_connection', 'The response was lost');
}

export async function syncInOrder(...phones: SyncPhone[]): Promise<void> {
  for (const phone of phones) {
    await runSync(phone);
  }
}

/** Lists the phone's records without tombstones, ordered by id. */
export function listLiveRecords({ database }: SyncPhone): SyncRecord[] {
  const rows = database.orm
    .select()
    .from(records)
    .where(isNotNull(records.data))
    .orderBy(records.id)
    .all();
  return rows.map(toSyncRecord);
}
