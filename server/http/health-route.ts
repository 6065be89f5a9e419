import { sql } from 'drizzle-orm';

import type { Database } from '../db/database';
import { ApiError } from './api-error';
import { ENDPOINTS } from './endpoints';
import type { HttpServer } from './http-server';

export function registerHealthRoute(server: HttpServer, database: Database): void {
  server.route({
    ...ENDPOINTS.checkHealth,
    handler: async () => {
      try {
        await database.execute(sql`SELECT 1`);
      } catch (cause) {
        throw new ApiError('service_unavailable', { cause });
      }
      return { status: 'ok' as const };
    },
  });
}
