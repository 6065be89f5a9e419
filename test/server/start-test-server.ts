import { fakeAppleVerifier } from '@dev/server/apple-verifier.fake';
import { allowPreviewOrigins } from '@dev/server/preview-cors';
import { fakePurchaseVerifier } from '@dev/server/purchase-verifier.fake';
import { RELAXED_RATE_LIMITS } from '@dev/server/relaxed-rate-limits';
import { createLlm } from '@miska/server/ai/llm';
import { buildServer, type ServerOptions } from '@miska/server/build-server';
import { closeDatabase, type Database, openDatabase } from '@miska/server/db/database';
import { migrateDatabase } from '@miska/server/db/migrate-database';
import { createSmtpMailer } from '@miska/server/mail/mailer';

import { type ApiClient, createApiClient, type SignedInClient, signInByEmail } from './api-client';
import { type LlmMock, startLlmMock } from './llm-mock';
import { type SmtpMock, startSmtpMock } from './smtp-mock';
import { createTestDatabase } from './test-database';

export const TEST_AUTH_CODE_SECRET = 'test-auth-code-secret';

interface TestServerOptions extends Partial<Omit<ServerOptions, 'database'>> {
  /** The database of another test server, to run a second instance. By default a new one. */
  databaseUrl?: string;
  llmTimeoutMs?: number;
  smtpTimeoutMs?: number;
}

export interface TestServer {
  url: string;
  databaseUrl: string;
  database: Database;
  smtp: SmtpMock;
  llm: LlmMock;
  /** A client with no bearer token. */
  anonymous: ApiClient;
  /** Signs in over HTTP, by default to a new free account that has not consented to AI. */
  signIn(email?: string): Promise<SignedInClient>;
  /** Runs SQL in the server's database and returns the rows. */
  query(statement: string, values?: unknown[]): Promise<Record<string, unknown>[]>;
  /** Stops the server and its mocks, and drops the database if it created it. */
  close(): Promise<void>;
}

/** Starts the real server on an ephemeral loopback port, with no effective rate limits. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const { databaseUrl, llmTimeoutMs, smtpTimeoutMs, rateLimits, ...overrides } = options;
  const testDatabase = databaseUrl ? { url: databaseUrl, drop: null } : await createTestDatabase();
  await migrateDatabase(testDatabase.url);
  const database = openDatabase(testDatabase.url);
  const smtp = await startSmtpMock();
  const llm = await startLlmMock();
  const server = await buildServer({
    database,
    mailer: createSmtpMailer({ url: smtp.url, from: 'miska@miska.test', timeoutMs: smtpTimeoutMs }),
    llm: createLlm({ baseUrl: llm.baseUrl, model: 'mock-model', timeoutMs: llmTimeoutMs }),
    appleVerifier: fakeAppleVerifier,
    purchaseVerifier: fakePurchaseVerifier,
    authCodeSecret: TEST_AUTH_CODE_SECRET,
    rateLimits: { ...RELAXED_RATE_LIMITS, ...rateLimits },
    log: { level: 'silent' },
    ...overrides,
  });
  await allowPreviewOrigins(server);
  const url = await server.listen({ host: '127.0.0.1', port: 0 });

  return {
    url,
    databaseUrl: testDatabase.url,
    database,
    smtp,
    llm,
    anonymous: createApiClient(url),
    signIn: (email) => signInByEmail(url, smtp, email),
    async query(statement, values) {
      const { rows } = await database.$client.query(statement, values);
      return rows;
    },
    async close() {
      await Promise.all([llm.close(), smtp.close()]);
      await server.close();
      await closeDatabase(database);
      await testDatabase.drop?.();
    },
  };
}
