import type { ErrorResponse } from '@miska/core/contract/error';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { isConnectionError } from '../db/connection-error';
import { ApiError } from './api-error';

function toApiError(error: FastifyError | ApiError): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  const [issue] = error.validation ?? [];
  if (issue) {
    const message = `${error.validationContext}${issue.instancePath}: ${issue.message}`;
    return new ApiError('invalid_request', { message });
  }
  if (error.statusCode === 413) {
    return new ApiError('payload_too_large');
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    const message = `The URL, the content type or the JSON body is malformed (${error.code}).`;
    return new ApiError('invalid_request', { message });
  }
  const code = isConnectionError(error) ? 'service_unavailable' : 'internal_error';
  return new ApiError(code, { cause: error });
}

export function handleError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const apiError = toApiError(error);
  if (apiError.status >= 500) {
    request.log.error({ req: request, err: apiError }, 'request failed');
  }
  if (apiError.retryAfterMs !== undefined) {
    reply.header('retry-after', Math.ceil(apiError.retryAfterMs / 1000));
  }
  const body: ErrorResponse = { code: apiError.code, message: apiError.message };
  reply.status(apiError.status).send(body);
}
