import {
  type Account,
  accountSchema,
  type AccountUpdate,
  type PlanRequest,
} from '@miska/core/contract/account';
import {
  type CoachRequest,
  type CoachResponse,
  coachResponseSchema,
} from '@miska/core/contract/coach';
import {
  type EstimateRequest,
  type EstimateResponse,
  estimateResponseSchema,
} from '@miska/core/contract/estimate';
import {
  pullResponseSchema,
  type PushRequest,
  type PushResponse,
  pushResponseSchema,
} from '@miska/core/contract/sync';
import { z } from 'zod';

import { hasErrorCode } from './api-error';
import { type ApiRequest, sendRequest } from './send-request';

/** The caller validates `records` in chunks: a whole page at once would block the UI. */
const pulledPageSchema = pullResponseSchema.extend({ records: z.array(z.unknown()) });
export type PulledPage = z.infer<typeof pulledPageSchema>;

/** The calls of one signed-in account. */
export interface AccountApi {
  getAccount(): Promise<Account>;
  updateAccount(body: AccountUpdate): Promise<Account>;
  deleteAccount(): Promise<void>;
  deleteSession(): Promise<void>;
  submitReceipt(body: PlanRequest): Promise<Account>;
  estimateMeal(body: EstimateRequest): Promise<EstimateResponse>;
  askCoach(body: CoachRequest): Promise<CoachResponse>;
  pushRecords(body: PushRequest): Promise<PushResponse>;
  pullRecords(cursor: number): Promise<PulledPage>;
}

interface AccountApiOptions {
  apiUrl: string;
  readToken: () => Promise<string | null>;
  /** Sees a failure before the caller does, except `unauthorized` for a token no longer stored. */
  onError: (error: unknown) => void;
}

export function createAccountApi({ apiUrl, readToken, onError }: AccountApiOptions): AccountApi {
  async function callApi<Result>(
    method: ApiRequest<Result>['method'],
    path: string,
    responseSchema: z.ZodType<Result>,
    body?: object,
  ): Promise<Result> {
    const token = await readToken();
    try {
      return await sendRequest(apiUrl, { method, path, body, responseSchema, token });
    } catch (error) {
      // A late response must not present a sign-out as an expiry, or end the next session.
      const isOutdated = hasErrorCode(error, 'unauthorized') && (await readToken()) !== token;
      if (!isOutdated) {
        onError(error);
      }
      throw error;
    }
  }

  return {
    getAccount: () => callApi('GET', '/account', accountSchema),
    updateAccount: (body) => callApi('PUT', '/account', accountSchema, body),
    deleteAccount: () => callApi('DELETE', '/account', z.void()),
    deleteSession: () => callApi('DELETE', '/auth/session', z.void()),
    submitReceipt: (body) => callApi('POST', '/account/plan', accountSchema, body),
    estimateMeal: (body) => callApi('POST', '/ai/estimate', estimateResponseSchema, body),
    askCoach: (body) => callApi('POST', '/ai/coach', coachResponseSchema, body),
    pushRecords: (body) => callApi('POST', '/sync/push', pushResponseSchema, body),
    pullRecords: (cursor) => callApi('GET', `/sync/pull?cursor=${cursor}`, pulledPageSchema),
  };
}
