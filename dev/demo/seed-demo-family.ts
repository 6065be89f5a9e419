import { MAX_PUSH_RECORD_COUNT, type SyncRecord } from '@miska/core/contract/sync';
import { addYears } from 'date-fns/addYears';

import { type AccountApi, createAccountApi } from '@/api/account-api';
import { createAuthApi } from '@/api/auth-api';

import { createDevReceipt } from '../server/dev-receipt';
import { FAMILY_LOGIN_EMAIL, TEST_LOGIN_CODE } from '../server/test-logins';
import { generateRecords } from './generate-records';

const DEMO_FAMILY = { seed: 1, profileCount: 4, dayCount: 42, waterEntriesPerDay: 5 };

async function signInAsFamily(apiUrl: string): Promise<AccountApi> {
  const authApi = createAuthApi(apiUrl);
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  await authApi.requestCode({ email: FAMILY_LOGIN_EMAIL, language: 'en' });
  const { token } = await authApi.verifyCode({
    email: FAMILY_LOGIN_EMAIL,
    code: TEST_LOGIN_CODE,
    timeZone,
  });
  return createAccountApi({ apiUrl, readToken: async () => token, onError: () => {} });
}

export async function pushInBatches(api: AccountApi, records: SyncRecord[]): Promise<void> {
  for (let offset = 0; offset < records.length; offset += MAX_PUSH_RECORD_COUNT) {
    await api.pushRecords({ records: records.slice(offset, offset + MAX_PUSH_RECORD_COUNT) });
  }
}

/** Gives the family test login a pro plan and six weeks of records, unless it has records. */
export async function seedDemoFamily(apiUrl: string): Promise<void> {
  const api = await signInAsFamily(apiUrl);
  const { records } = await api.pullRecords(0);
  if (records.length > 0) {
    return;
  }
  const now = new Date();
  const receipt = createDevReceipt({ plan: 'pro', expiresAt: addYears(now, 1).toISOString() });
  await api.submitReceipt({ receipt });
  await pushInBatches(api, generateRecords({ ...DEMO_FAMILY, now }));
}
