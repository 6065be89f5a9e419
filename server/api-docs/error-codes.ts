import type { ErrorCode } from '@miska/core/contract/error';

import type { Endpoint } from '../http/endpoints';

export const COMMON_ERROR_CODES: ErrorCode[] = [
  'rate_limited',
  'service_unavailable',
  'internal_error',
];
export const INPUT_ERROR_CODES: ErrorCode[] = ['invalid_request', 'payload_too_large'];
export const TOKEN_ERROR_CODES: ErrorCode[] = ['unauthorized', 'account_deleted'];

export function listErrorCodes({ config, schema }: Endpoint): ErrorCode[] {
  return [
    ...(schema.body || schema.querystring ? INPUT_ERROR_CODES : []),
    ...(config.isPublic ? [] : TOKEN_ERROR_CODES),
    ...config.errorCodes,
    ...COMMON_ERROR_CODES,
  ];
}
