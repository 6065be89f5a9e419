import type { FastifyRequest } from 'fastify';

import type { Database } from '../db/database';
import { ApiError } from '../http/api-error';
import type { HttpServer } from '../http/http-server';
import { createSessionResolver, type Session } from './sessions';

const SESSION_DECORATOR = 'session';
const BEARER_PATTERN = /^Bearer +(\S+)$/i;

/** Requires a bearer token on every route that is not marked `isPublic`. */
export function registerAuthentication(server: HttpServer, database: Database): void {
  const resolveSession = createSessionResolver(database);
  server.decorateRequest(SESSION_DECORATOR, null);
  server.addHook('preParsing', async (request) => {
    if (request.is404 || request.routeOptions.config.isPublic) {
      return;
    }
    const token = request.headers.authorization?.match(BEARER_PATTERN)?.[1];
    if (token === undefined) {
      throw new ApiError('unauthorized');
    }
    request.setDecorator<Session>(SESSION_DECORATOR, await resolveSession(token));
  });
}

/** Returns the session of a request to a route that is not public. */
export function getSession(request: FastifyRequest): Session {
  return request.getDecorator<Session>(SESSION_DECORATOR);
}
