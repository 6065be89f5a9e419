import type { AppleVerifier } from '../auth/apple-verifier';
import { getSession } from '../auth/authentication';
import { type Database, runTransaction } from '../db/database';
import { ApiError } from '../http/api-error';
import { ENDPOINTS } from '../http/endpoints';
import type { HttpServer } from '../http/http-server';
import { toAccountResponse } from './account-response';
import { deleteAccount, updateAccount } from './accounts';

const MIN_YEAR = 1970;
const MAX_YEAR = 9999;

interface Dependencies {
  database: Database;
  appleVerifier: AppleVerifier | null;
}

/** Keeps `null`, which clears the field, and `undefined`, which leaves it unchanged. */
function parseInstant(name: string, instant: string | null | undefined): Date | null | undefined {
  if (typeof instant !== 'string') {
    return instant;
  }
  const date = new Date(instant);
  // ISO 8601 allows years, such as 0000, that do not round-trip through a timestamp column.
  if (date.getUTCFullYear() < MIN_YEAR || date.getUTCFullYear() > MAX_YEAR) {
    const message = `body/${name}: Expected a year from ${MIN_YEAR} to ${MAX_YEAR} in UTC`;
    throw new ApiError('invalid_request', { message });
  }
  return date;
}

export function registerAccountRoutes(
  server: HttpServer,
  { database, appleVerifier }: Dependencies,
): void {
  server.route({
    ...ENDPOINTS.getAccount,
    // Every sync calls this route. toAccountResponse names each field, so it needs no second check.
    serializerCompiler: () => JSON.stringify,
    handler: (request) => toAccountResponse(getSession(request).account),
  });

  server.route({
    ...ENDPOINTS.updateAccount,
    handler: async (request) => {
      const { aiConsentAt, disclaimerAcceptedAt, ...preferences } = request.body;
      const changes = {
        ...preferences,
        aiConsentAt: parseInstant('aiConsentAt', aiConsentAt),
        disclaimerAcceptedAt: parseInstant('disclaimerAcceptedAt', disclaimerAcceptedAt),
      };
      const account = await runTransaction(database, (transaction) =>
        updateAccount(transaction, getSession(request).account.id, changes),
      );
      return toAccountResponse(account);
    },
  });

  server.route({
    ...ENDPOINTS.deleteAccount,
    handler: async (request, reply) => {
      const { account } = getSession(request);
      // Revoked first: once the row is deleted, a failed revocation cannot be retried.
      if (appleVerifier && account.appleRefreshToken !== null) {
        await appleVerifier.revokeToken(account.appleRefreshToken);
      }
      await deleteAccount(database, account.id);
      return reply.status(204).send();
    },
  });
}
