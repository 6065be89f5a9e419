import type { Database } from '../db/database';
import { ApiError } from '../http/api-error';
import { getClientKey } from '../http/client-key';
import { ENDPOINTS } from '../http/endpoints';
import type { HttpServer } from '../http/http-server';
import type { RateLimiters } from '../http/rate-limiters';
import type { Mailer } from '../mail/mailer';
import type { AppleVerifier } from './apple-verifier';
import { getSession } from './authentication';
import { deleteSession } from './sessions';
import { signInWithApple, signInWithCode } from './sign-in';
import { type CodeGenerator, hashCode, storeCode } from './sign-in-codes';

interface Dependencies {
  database: Database;
  mailer: Mailer;
  appleVerifier: AppleVerifier | null;
  rateLimiters: RateLimiters;
  authCodeSecret: string;
  generateCode: CodeGenerator;
}

export function registerAuthRoutes(
  server: HttpServer,
  { database, mailer, appleVerifier, rateLimiters, authCodeSecret, generateCode }: Dependencies,
): void {
  server.route({
    ...ENDPOINTS.requestCode,
    handler: async (request, reply) => {
      const { email, language } = request.body;
      await rateLimiters.codesPerIp.consume(getClientKey(request.ip));
      await rateLimiters.codesPerEmail.consume(email);
      const code = generateCode(email);
      try {
        await mailer.sendSignInCode({ email, code, language });
      } catch (cause) {
        // Retries during an SMTP outage must not lock the address out.
        await rateLimiters.codesPerEmail.addEvents(email, -1);
        throw new ApiError('mail_failed', { cause });
      }
      // Stored after the delivery, so a failed one leaves the earlier code valid.
      await storeCode(database, hashCode(authCodeSecret, email, code), language);
      return reply.status(204).send();
    },
  });

  server.route({
    ...ENDPOINTS.verifyCode,
    handler: async (request) => {
      await rateLimiters.signInsPerIp.consume(getClientKey(request.ip));
      return signInWithCode(database, authCodeSecret, request.body);
    },
  });

  server.route({
    ...ENDPOINTS.signInWithApple,
    handler: async (request) => {
      await rateLimiters.signInsPerIp.consume(getClientKey(request.ip));
      if (!appleVerifier) {
        throw new ApiError('apple_unavailable');
      }
      const identity = await appleVerifier.verifyCredential(request.body);
      return signInWithApple(database, identity, request.body.timeZone);
    },
  });

  server.route({
    ...ENDPOINTS.signOut,
    handler: async (request, reply) => {
      await deleteSession(database, getSession(request).tokenHash);
      return reply.status(204).send();
    },
  });
}
