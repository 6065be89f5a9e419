import { errorResponseSchema } from '@miska/core/contract/error';
import type { z } from 'zod';

import { ApiError } from './api-error';

const REQUEST_TIMEOUT_MS = 20_000;

export interface ApiRequest<Result> {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  body?: object;
  token?: string | null;
  responseSchema: z.ZodType<Result>;
}

interface JsonResponse {
  isOk: boolean;
  json: unknown;
}

async function fetchJson(
  apiUrl: string,
  { method, path, body, token }: ApiRequest<unknown>,
): Promise<JsonResponse> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(apiUrl + path, {
      method,
      headers: {
        ...(body && { 'Content-Type': 'application/json' }),
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      body: body && JSON.stringify(body),
      signal: controller.signal,
    });
    return { isOk: response.ok, json: response.status === 204 ? undefined : await response.json() };
  } catch (error) {
    // A body that is not JSON comes from a proxy or a captive portal, so it counts as no connection.
    throw new ApiError('no_connection', `${method} ${path} failed: ${String(error)}`);
  } finally {
    clearTimeout(timer);
  }
}

export function parseResponse<Result>(schema: z.ZodType<Result>, json: unknown): Result {
  const parsed = schema.safeParse(json);
  if (!parsed.success) {
    throw new ApiError(
      'service_unavailable',
      `Response violates the contract: ${parsed.error.message}`,
    );
  }
  return parsed.data;
}

/** Rejects only with `ApiError`. */
export async function sendRequest<Result>(
  apiUrl: string,
  request: ApiRequest<Result>,
): Promise<Result> {
  const { isOk, json } = await fetchJson(apiUrl, request);
  if (!isOk) {
    const { code, message } = parseResponse(errorResponseSchema, json);
    throw new ApiError(code, message);
  }
  return parseResponse(request.responseSchema, json);
}
