import { parseDevReceipt } from '@dev/server/dev-receipt';
import { classifyQuestion } from '@miska/core/coach/classify-question';
import { getReferralText } from '@miska/core/coach/referral-text';
import {
  type Account,
  accountUpdateSchema,
  type AiUsage,
  planRequestSchema,
} from '@miska/core/contract/account';
import { codeRequestSchema, verifyRequestSchema } from '@miska/core/contract/auth';
import { type CoachRequest, coachRequestSchema } from '@miska/core/contract/coach';
import type { ErrorCode } from '@miska/core/contract/error';
import { type EstimateRequest, estimateRequestSchema } from '@miska/core/contract/estimate';
import { pushRequestSchema, type SyncRecord, syncRecordSchema } from '@miska/core/contract/sync';
import { getEffectivePlan, PLAN_LIMITS } from '@miska/core/plans/plan';
import { buildAccount, buildFoodItem } from '@test/fixtures/builders';
import { http, HttpResponse } from 'msw';
import { setupServer } from 'msw/node';

export const API_URL = 'http://127.0.0.1:3999';
export const SIGN_IN_CODE = '123456';
export const COACH_REPLY = 'Add vegetables to one more meal today.';

const EPOCH = 'epoch-1';
const ESTIMATED_ITEMS = [
  buildFoodItem(),
  buildFoodItem({ name: 'Toast', grams: 30, kcal: 80, proteinG: 3, carbsG: 15, fatG: 1 }),
];

interface BackendState {
  /** `false` makes every request fail with a network error. */
  isReachable: boolean;
  account: Account;
  /** Every version that was pushed, in order. Append one to simulate another phone. */
  records: SyncRecord[];
  estimateRequests: EstimateRequest[];
  coachRequests: CoachRequest[];
}

function createBackendState(): BackendState {
  const account = buildAccount({ aiConsentAt: null, disclaimerAcceptedAt: null });
  return { isReachable: true, account, records: [], estimateRequests: [], coachRequests: [] };
}

/** The state behind the handlers. It is reset before each test. */
export const backend = createBackendState();

export function resetBackend(): void {
  Object.assign(backend, createBackendState());
  mockServer.resetHandlers();
}

export function createErrorResponse(status: number, code: ErrorCode): Response {
  return HttpResponse.json({ code, message: code }, { status });
}

/** Applies consent and quota as the server does, and adds the usage to `body`. */
function createAiResponse(body: object): Response {
  const { aiConsentAt, aiUsage: previousUsage } = backend.account;
  if (aiConsentAt === null) {
    return createErrorResponse(403, 'consent_required');
  }
  if (previousUsage.used >= previousUsage.limit) {
    return createErrorResponse(429, 'quota_exceeded');
  }
  const aiUsage: AiUsage = { ...previousUsage, used: previousUsage.used + 1 };
  backend.account = { ...backend.account, aiUsage };
  return HttpResponse.json({ ...body, aiUsage });
}

/** Applies the real referral rules, with an LLM that flags nothing. */
function createCoachResponse({ question, language }: CoachRequest): Response {
  const kind = classifyQuestion(question);
  if (kind === 'ordinary') {
    return createAiResponse({ reply: COACH_REPLY, isReferral: false });
  }
  return createAiResponse({ reply: getReferralText(kind, language), isReferral: true });
}

function createPlanResponse(receipt: string): Response {
  const purchase = parseDevReceipt(receipt);
  if (!purchase) {
    return createErrorResponse(400, 'invalid_receipt');
  }
  const planExpiresAt = purchase.expiresAt;
  const plan = getEffectivePlan({ plan: purchase.plan, planExpiresAt }, new Date());
  const aiUsage = { ...backend.account.aiUsage, limit: PLAN_LIMITS[plan].dailyAiActionCount };
  backend.account = { ...backend.account, plan, planExpiresAt, aiUsage };
  return HttpResponse.json(backend.account);
}

function createSignInResponse(): Response {
  return HttpResponse.json({ token: 'session-token', account: backend.account });
}

function createEmptyResponse(): Response {
  return new HttpResponse(null, { status: 204 });
}

export const mockServer = setupServer(
  http.all('*', () => (backend.isReachable ? undefined : HttpResponse.error())),
  http.post(`${API_URL}/auth/code`, async ({ request }) => {
    codeRequestSchema.parse(await request.json());
    return createEmptyResponse();
  }),
  http.post(`${API_URL}/auth/verify`, async ({ request }) => {
    const { code } = verifyRequestSchema.parse(await request.json());
    return code === SIGN_IN_CODE
      ? createSignInResponse()
      : createErrorResponse(401, 'invalid_code');
  }),
  http.post(`${API_URL}/auth/apple`, createSignInResponse),
  http.delete(`${API_URL}/auth/session`, createEmptyResponse),
  http.get(`${API_URL}/account`, () => HttpResponse.json(backend.account)),
  http.put(`${API_URL}/account`, async ({ request }) => {
    const update = accountUpdateSchema.parse(await request.json());
    backend.account = { ...backend.account, ...update };
    return HttpResponse.json(backend.account);
  }),
  http.delete(`${API_URL}/account`, createEmptyResponse),
  http.post(`${API_URL}/account/plan`, async ({ request }) => {
    const { receipt } = planRequestSchema.parse(await request.json());
    return createPlanResponse(receipt);
  }),
  http.post(`${API_URL}/ai/coach`, async ({ request }) => {
    const coachRequest = coachRequestSchema.parse(await request.json());
    backend.coachRequests.push(coachRequest);
    return createCoachResponse(coachRequest);
  }),
  http.post(`${API_URL}/ai/estimate`, async ({ request }) => {
    backend.estimateRequests.push(estimateRequestSchema.parse(await request.json()));
    return createAiResponse({ items: ESTIMATED_ITEMS });
  }),
  http.post(`${API_URL}/sync/push`, async ({ request }) => {
    const { records } = pushRequestSchema.parse(await request.json());
    backend.records.push(...records.map((record) => syncRecordSchema.parse(record)));
    const results = records.map(({ id }) => ({ id, status: 'accepted' }));
    return HttpResponse.json({ epoch: EPOCH, results });
  }),
  http.get(`${API_URL}/sync/pull`, ({ request }) => {
    const cursor = Number(new URL(request.url).searchParams.get('cursor'));
    const latestById = new Map(backend.records.slice(cursor).map((record) => [record.id, record]));
    const records = [...latestById.values()];
    return HttpResponse.json({
      epoch: EPOCH,
      records,
      cursor: backend.records.length,
      remainingCount: 0,
    });
  }),
);
