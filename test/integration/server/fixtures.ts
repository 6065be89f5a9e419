import { createDevReceipt } from '@dev/server/dev-receipt';
import { accountSchema, type AiUsage } from '@miska/core/contract/account';
import { errorResponseSchema } from '@miska/core/contract/error';
import type { Plan } from '@miska/core/plans/plan';
import type { ApiClient, ApiResponse, SignedInClient } from '@test/server/api-client';
import { startTestServer, type TestServer } from '@test/server/start-test-server';
import { test as baseTest, onTestFinished, vi } from 'vitest';

export const ESTIMATE_REQUEST = { language: 'en', text: 'two boiled eggs and toast' };

interface Fixtures {
  sharedServer: TestServer;
  /** One server for the whole file, with its mocks reset for each test. */
  server: TestServer;
  /** A new free account that has consented to AI processing. */
  client: SignedInClient;
}

export const test = baseTest.extend<Fixtures>({
  sharedServer: [
    // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's dependencies from it.
    async ({}, provide) => {
      const server = await startTestServer();
      await provide(server);
      await server.close();
    },
    { scope: 'file' },
  ],
  server: async ({ sharedServer }, provide) => {
    sharedServer.llm.reset();
    sharedServer.smtp.setBehavior('accept');
    await provide(sharedServer);
  },
  client: async ({ server }, provide) => {
    await provide(await signInWithConsent(server));
  },
});

/** Starts a server that is closed when the current test ends. */
export async function startServerForTest(
  options?: Parameters<typeof startTestServer>[0],
): Promise<TestServer> {
  const server = await startTestServer(options);
  onTestFinished(() => server.close());
  return server;
}

export async function signInWithConsent(server: TestServer): Promise<SignedInClient> {
  const client = await server.signIn();
  await client.put('/account', { aiConsentAt: new Date().toISOString() });
  return client;
}

export async function setPlan(
  client: ApiClient,
  plan: Plan,
  expiresAt: string | null = null,
): Promise<void> {
  await client.post('/account/plan', { receipt: createDevReceipt({ plan, expiresAt }) });
}

export function requestEstimate(client: ApiClient, overrides?: object): Promise<ApiResponse> {
  return client.post('/ai/estimate', { ...ESTIMATE_REQUEST, ...overrides });
}

export async function getAiUsage(client: ApiClient): Promise<AiUsage> {
  const response = await client.get('/account');
  return accountSchema.parse(response.body).aiUsage;
}

/** Counts the responses by error code, and the successful ones as `success`. */
export function countOutcomes(responses: { body: unknown }[]): Record<string, number> {
  const counts: Record<string, number> = {};
  for (const { body } of responses) {
    const outcome = errorResponseSchema.safeParse(body).data?.code ?? 'success';
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

export function runInParallel<Result>(
  count: number,
  operation: (index: number) => Promise<Result>,
): Promise<Result[]> {
  return Promise.all(Array.from({ length: count }, (_, index) => operation(index)));
}

export async function waitUntil(condition: () => boolean | Promise<boolean>): Promise<void> {
  await vi.waitUntil(condition, { timeout: 20_000 });
}

/** Returns every row of every table as one string. */
export async function dumpDatabase(server: TestServer): Promise<string> {
  const tables = await server.query("SELECT tablename FROM pg_tables WHERE schemaname = 'public'");
  const rows = await Promise.all(tables.map(({ tablename }) => server.query(`TABLE ${tablename}`)));
  return JSON.stringify(rows);
}
