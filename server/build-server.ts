import { registerAccountRoutes } from './account/account-routes';
import { registerAiRoutes } from './ai/ai-routes';
import type { Llm } from './ai/llm';
import type { AppleVerifier } from './auth/apple-verifier';
import { registerAuthRoutes } from './auth/auth-routes';
import { registerAuthentication } from './auth/authentication';
import { type CodeGenerator, generateRandomCode } from './auth/sign-in-codes';
import { registerBillingRoutes } from './billing/billing-routes';
import type { PurchaseVerifier } from './billing/purchase-verifier';
import type { Database } from './db/database';
import { getClientKey } from './http/client-key';
import { registerHealthRoute } from './http/health-route';
import { createHttpServer, type HttpServer } from './http/http-server';
import type { LogOptions } from './http/logger-options';
import { createRateLimiters, DEFAULT_RATE_LIMITS, type RateLimits } from './http/rate-limiters';
import type { Mailer } from './mail/mailer';
import { registerSyncRoutes } from './sync/sync-routes';

export interface ServerOptions {
  database: Database;
  mailer: Mailer;
  llm: Llm;
  /** `null` turns Sign in with Apple off. */
  appleVerifier: AppleVerifier | null;
  purchaseVerifier: PurchaseVerifier;
  /** The HMAC key of sign-in codes and rate limit keys. All instances need the same value. */
  authCodeSecret: string;
  log: LogOptions;
  generateCode?: CodeGenerator;
  rateLimits?: Partial<RateLimits>;
  isBehindProxy?: boolean;
}

/** Builds the server without listening. The caller migrates and closes `database`. */
export async function buildServer({
  generateCode = generateRandomCode,
  isBehindProxy = false,
  rateLimits,
  log,
  ...services
}: ServerOptions): Promise<HttpServer> {
  const { database, authCodeSecret } = services;
  const limits = { ...DEFAULT_RATE_LIMITS, ...rateLimits };
  const rateLimiters = createRateLimiters(database, authCodeSecret, limits);
  const dependencies = { ...services, generateCode, rateLimiters };
  const server = await createHttpServer({ log, isBehindProxy });

  // Both checks run before the body is read, so a refused request costs little.
  server.addHook('preParsing', async (request) => {
    await rateLimiters.requestsPerIp.consume(getClientKey(request.ip));
  });
  registerAuthentication(server, database);

  registerHealthRoute(server, database);
  registerAuthRoutes(server, dependencies);
  registerAccountRoutes(server, dependencies);
  registerBillingRoutes(server, dependencies);
  registerAiRoutes(server, dependencies);
  registerSyncRoutes(server, database);
  return server;
}
