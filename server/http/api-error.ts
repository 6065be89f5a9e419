import type { ErrorCode } from '@miska/core/contract/error';

export const ERROR_DEFINITIONS: Record<ErrorCode, { status: number; message: string }> = {
  invalid_request: { status: 400, message: 'The request does not match its schema.' },
  invalid_receipt: { status: 400, message: 'The receipt could not be verified.' },
  unauthorized: { status: 401, message: 'The bearer token is missing, unknown or expired.' },
  account_deleted: { status: 401, message: 'The account of the bearer token was deleted.' },
  invalid_code: { status: 401, message: 'The code is wrong, expired, used or out of attempts.' },
  invalid_apple_token: { status: 401, message: 'The Apple credential could not be verified.' },
  consent_required: { status: 403, message: 'The account has not consented to AI processing.' },
  not_found: { status: 404, message: 'No route has this method and path.' },
  payload_too_large: { status: 413, message: "The body exceeds the route's size limit." },
  no_food_found: { status: 422, message: 'The LLM found no food in the text or the photo.' },
  quota_exceeded: { status: 429, message: "The plan's AI actions for today are used." },
  rate_limited: { status: 429, message: 'Too many requests. Retry-After gives the delay.' },
  internal_error: { status: 500, message: 'The server failed unexpectedly.' },
  llm_failed: { status: 502, message: 'The LLM failed, timed out or gave an invalid reply.' },
  mail_failed: { status: 502, message: 'The SMTP server failed or timed out.' },
  apple_unavailable: { status: 503, message: 'Sign in with Apple is unreachable or turned off.' },
  service_unavailable: { status: 503, message: 'The database is unavailable.' },
};

interface ApiErrorOptions {
  /** Sent to the client and logged, so it must hold no secret and no user text. */
  message?: string;
  cause?: unknown;
  retryAfterMs?: number;
}

/** A failure that the client receives as `{code, message}`. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly status: number;
  readonly retryAfterMs: number | undefined;

  constructor(code: ErrorCode, { message, cause, retryAfterMs }: ApiErrorOptions = {}) {
    super(message ?? ERROR_DEFINITIONS[code].message, { cause });
    this.code = code;
    this.status = ERROR_DEFINITIONS[code].status;
    this.retryAfterMs = retryAfterMs;
  }
}
