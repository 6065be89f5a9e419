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
  type PullResponse,
  pullResponseSchema,
  type PushRequest,
  type PushResponse,
  pushResponseSchema,
} from '@miska/core/contract/sync';
import { z } from 'zod';

import { hasErrorCode } from './api-error';
import { type ApiRequest, sendRequest } from './send-request';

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
  pullRecords(cursor: number): Promise<PullResponse>;
}

interface AccountApiOptions {
  apiUrl: string;
  readToken: () => Promise<string | null>;
  /** Sees a failure before the caller does, except `unauthorized` once the session has ended. */
  onError: (error: unknown) => void;
}

export function createAccountApi({ apiUrl, readToken, onError }: AccountApiOptions): AccountApi {
  let hasSessionEnded = false;

  // A late `unauthorized` must not present a sign-out as an expiry, or end the next session.
  function reportError(error: unknown): void {
    const isUnauthorized = hasErrorCode(error, 'unauthorized');
    if (isUnauthorized && hasSessionEnded) {
      return;
    }
    hasSessionEnded ||= isUnauthorized;
    onError(error);
  }

  async function callApi<Result>(
    method: ApiRequest<Result>['method'],
    path: string,
    responseSchema: z.ZodType<Result>,
    body?: object,
  ): Promise<Result> {
    try {
      return await sendRequest(apiUrl, {
        method,
        path,
        body,
        responseSchema,
        token: await readToken(),
      });
    } catch (error) {
      reportError(error);
      throw error;
    }
  }

  return {
    getAccount: () => callApi('GET', '/account', accountSchema),
    updateAccount: (body) => callApi('PUT', '/account', accountSchema, body),
    deleteAccount: () => callApi('DELETE', '/account', z.void()),
    deleteSession: () => {
      hasSessionEnded = true;
      return callApi('DELETE', '/auth/session', z.void());
    },
    submitReceipt: (body) => callApi('POST', '/account/plan', accountSchema, body),
    estimateMeal: (body) => callApi('POST', '/ai/estimate', estimateResponseSchema, body),
    askCoach: (body) => callApi('POST', '/ai/coach', coachResponseSchema, body),
    pushRecords: (body) => callApi('POST', '/sync/push', pushResponseSchema, body),
    pullRecords: (cursor) => callApi('GET', `/sync/pull?cursor=${cursor}`, pullResponseSchema),
  };
}
