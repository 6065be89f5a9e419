import swaggerPlugin from '@fastify/swagger';
import { errorResponseSchema } from '@miska/core/contract/error';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { ERROR_DEFINITIONS } from '../http/api-error';
import { type Endpoint, ENDPOINTS } from '../http/endpoints';
import { createHttpServer } from '../http/http-server';
import { listErrorCodes } from './error-codes';

function createErrorSchemas(endpoint: Endpoint): Record<number, z.ZodType> {
  const codes = listErrorCodes(endpoint);
  const schemasByStatus: Record<number, z.ZodType> = {};
  for (const status of new Set(codes.map((code) => ERROR_DEFINITIONS[code].status))) {
    const statusCodes = codes.filter((code) => ERROR_DEFINITIONS[code].status === status);
    schemasByStatus[status] = errorResponseSchema.extend({ code: z.enum(statusCodes) });
  }
  return schemasByStatus;
}

/** Registers the routes with empty handlers, so that no database or service is needed. */
export async function createOpenApiDocument(): Promise<object> {
  const server = await createHttpServer({ log: { level: 'silent' }, isBehindProxy: false });
  await server.register(swaggerPlugin, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Miska HTTP API', version: '1' },
      components: { securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } } },
    },
  });
  for (const [operationId, endpoint] of Object.entries<Endpoint>(ENDPOINTS)) {
    server.route({
      ...endpoint,
      schema: {
        ...endpoint.schema,
        operationId,
        security: endpoint.config.isPublic ? [] : [{ bearerToken: [] }],
        response: { ...endpoint.schema.response, ...createErrorSchemas(endpoint) },
      },
      handler: () => {},
    });
  }
  await server.ready();
  return server.swagger();
}
