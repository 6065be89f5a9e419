import type { FastifyServerOptions } from 'fastify';

import { ApiError } from './api-error';

export interface LogOptions {
  level: string;
  /** Standard output by default. */
  stream?: { write(line: string): void };
}

type SerializedError = {
  type: string;
  message: string;
  stack: string;
  code?: unknown;
  cause?: SerializedError;
};

/** Returns `error.stack` without the message that starts it. */
function getStackFrames({ stack = '', message }: Error): string {
  const lines = stack.replace(message, '').split('\n');
  return lines.filter((line) => line.startsWith('    at ')).join('\n');
}

/** Omits the message of a library's error: it can quote SQL parameters, an address or a prompt. */
function serializeError(error: unknown): SerializedError {
  if (!(error instanceof Error)) {
    return { type: typeof error, message: '', stack: '' };
  }
  return {
    type: error.constructor.name,
    message: error instanceof ApiError ? error.message : '',
    stack: getStackFrames(error),
    code: 'code' in error ? error.code : undefined,
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

export function createLoggerOptions(options: LogOptions): FastifyServerOptions['logger'] {
  return {
    ...options,
    serializers: {
      // The route pattern stands in for the URL, which is the client's text.
      req: (request) => ({ method: request.method, url: request.routeOptions.url }),
      err: serializeError,
    },
  };
}
