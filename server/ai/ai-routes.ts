import type { ServerResponse } from 'node:http';
import { finished } from 'node:stream';

import { getSession } from '../auth/authentication';
import type { Database } from '../db/database';
import { ApiError } from '../http/api-error';
import { ENDPOINTS } from '../http/endpoints';
import type { HttpServer } from '../http/http-server';
import type { RateLimiters } from '../http/rate-limiters';
import { answerCoachQuestion } from './coach';
import type { Llm } from './llm';
import { runAiAction } from './run-ai-action';

interface Dependencies {
  database: Database;
  rateLimiters: RateLimiters;
  llm: Llm;
}

/** Aborts when the client disconnects, so a result that nobody receives costs no action. */
function createDisconnectSignal(response: ServerResponse): AbortSignal {
  const controller = new AbortController();
  finished(response, () => controller.abort());
  return controller.signal;
}

export function registerAiRoutes(server: HttpServer, dependencies: Dependencies): void {
  const { llm } = dependencies;

  server.route({
    ...ENDPOINTS.estimateMeal,
    handler: (request, reply) =>
      runAiAction(dependencies, getSession(request).account.id, async () => {
        const items = await llm.estimateMeal(request.body, createDisconnectSignal(reply.raw));
        if (items.length === 0) {
          throw new ApiError('no_food_found');
        }
        return { items };
      }),
  });

  server.route({
    ...ENDPOINTS.askCoach,
    handler: (request, reply) =>
      runAiAction(dependencies, getSession(request).account.id, () =>
        answerCoachQuestion(llm, request.body, createDisconnectSignal(reply.raw)),
      ),
  });
}
