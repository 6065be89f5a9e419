import { getSession } from '../auth/authentication';
import type { Database } from '../db/database';
import { ENDPOINTS } from '../http/endpoints';
import type { HttpServer } from '../http/http-server';
import { pullRecordsAsJson } from './pull-records';
import { pushRecords } from './push-records';

export function registerSyncRoutes(server: HttpServer, database: Database): void {
  server.route({
    ...ENDPOINTS.pushRecords,
    handler: (request) => pushRecords(database, getSession(request).account.id, request.body),
  });

  server.route({
    ...ENDPOINTS.pullRecords,
    handler: async (request, reply) => {
      const accountId = getSession(request).account.id;
      const json = await pullRecordsAsJson(database, accountId, request.query.cursor);
      reply.type('application/json; charset=utf-8').compress(Buffer.from(json));
      return reply;
    },
  });
}
