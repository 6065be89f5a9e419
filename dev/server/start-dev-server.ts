import { createLlm } from '@miska/server/ai/llm';
import { generateRandomCode } from '@miska/server/auth/sign-in-codes';
import { buildServer } from '@miska/server/build-server';
import { readLlmConfig } from '@miska/server/config';
import { closeDatabase, openDatabase } from '@miska/server/db/database';
import { migrateDatabase } from '@miska/server/db/migrate-database';
import type { Mailer } from '@miska/server/mail/mailer';

import { fakeAppleVerifier } from './apple-verifier.fake';
import { fakeLlm } from './llm.fake';
import { createDatabaseIfMissing } from './local-database';
import { allowPreviewOrigins } from './preview-cors';
import { fakePurchaseVerifier } from './purchase-verifier.fake';
import { RELAXED_RATE_LIMITS } from './relaxed-rate-limits';
import { isTestLogin, TEST_LOGIN_CODE } from './test-logins';

interface DevServerOptions {
  databaseUrl: string;
  host: string;
  port: number;
}

interface DevServer {
  url: string;
  close(): Promise<void>;
}

const consoleMailer: Mailer = {
  async sendSignInCode({ email, code }) {
    console.log(`Sign-in code for ${email}: ${code}`);
  },
};

/** Runs the real server with fakes for mail, Apple, purchases and, by default, the LLM. */
export async function startDevServer({
  databaseUrl,
  host,
  port,
}: DevServerOptions): Promise<DevServer> {
  const llm = process.env.LLM_BASE_URL ? createLlm(readLlmConfig(process.env)) : fakeLlm;
  await createDatabaseIfMissing(databaseUrl);
  await migrateDatabase(databaseUrl);
  const database = openDatabase(databaseUrl);
  const server = await buildServer({
    database,
    llm,
    mailer: consoleMailer,
    appleVerifier: fakeAppleVerifier,
    purchaseVerifier: fakePurchaseVerifier,
    authCodeSecret: 'development-auth-code-secret',
    generateCode: (email) => (isTestLogin(email) ? TEST_LOGIN_CODE : generateRandomCode()),
    rateLimits: RELAXED_RATE_LIMITS,
    log: { level: 'warn' },
  });
  await allowPreviewOrigins(server);
  return {
    url: await server.listen({ host, port }),
    async close() {
      await server.close();
      await closeDatabase(database);
    },
  };
}
