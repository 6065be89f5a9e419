import type { ErrorCode } from '@miska/core/contract/error';

/** `no_connection` covers an unreachable server and a timeout. */
type ApiErrorCode = ErrorCode | 'no_connection';

export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    message: string,
  ) {
    super(message);
  }
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}
