import type { IncomingMessage, Server, ServerResponse } from 'node:http';
import { constants as zlibConstants } from 'node:zlib';

import compressionPlugin, { type FastifyCompressOptions } from '@fastify/compress';
import { fastify, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import {
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';

import { ApiError } from './api-error';
import { drainConnectionsOnClose } from './drain-connections';
import { DEFAULT_BODY_LIMIT_BYTES } from './endpoints';
import { handleError } from './handle-error';
import { createLoggerOptions, type LogOptions } from './logger-options';

const REQUEST_TIMEOUT_MS = 60_000;

/** Holds a typical compressed page. Each further chunk is a round trip to the thread pool. */
const COMPRESSION_CHUNK_BYTES = 256 * 1024;

/** The fastest levels. A route opts in with `reply.compress`; request bodies are never inflated. */
const COMPRESSION_OPTIONS: FastifyCompressOptions = {
  global: false,
  encodings: ['br', 'gzip'],
  brotliOptions: {
    chunkSize: COMPRESSION_CHUNK_BYTES,
    params: { [zlibConstants.BROTLI_PARAM_QUALITY]: zlibConstants.BROTLI_MIN_QUALITY },
  },
  zlibOptions: { chunkSize: COMPRESSION_CHUNK_BYTES, level: zlibConstants.Z_BEST_SPEED },
};

export type HttpServer = FastifyInstance<
  Server,
  IncomingMessage,
  ServerResponse,
  FastifyBaseLogger,
  ZodTypeProvider
>;

interface HttpOptions {
  log: LogOptions;
  isBehindProxy: boolean;
}

/** The proxy appends the last `X-Forwarded-For` entry. The client controls the earlier ones. */
function isNearestProxy(_address: string, hopIndex: number): boolean {
  return hopIndex === 0;
}

/** Creates a Fastify instance with validation, error responses and logging, and no routes. */
export async function createHttpServer({ log, isBehindProxy }: HttpOptions): Promise<HttpServer> {
  const server = fastify({
    logger: createLoggerOptions(log),
    trustProxy: isBehindProxy && isNearestProxy,
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // The default rejects the whole body, so one record could fail a push.
    onProtoPoisoning: 'remove',
    onConstructorPoisoning: 'remove',
    // Fastify's own 503 and 400 bodies are not in the API's error format.
    return503OnClosing: false,
    frameworkErrors: handleError,
  }).withTypeProvider<ZodTypeProvider>();

  // Otherwise a DELETE with a JSON content type and no body is rejected.
  server.addHttpMethod('DELETE', { hasBody: false, overrideExisting: true });
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(() => {
    throw new ApiError('not_found');
  });
  // A phone's HTTP cache could otherwise reuse a pulled page, and keep it after sign-out.
  server.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });
  drainConnectionsOnClose(server);
  await server.register(compressionPlugin, COMPRESSION_OPTIONS);
  return server;
}
