import { randomUUID } from 'node:crypto';

import { type SignInResponse, signInResponseSchema } from '@miska/core/contract/auth';

import type { SmtpMock } from './smtp-mock';

export interface ApiResponse {
  status: number;
  headers: Headers;
  /** The parsed JSON, or `undefined` for an empty body. */
  body: unknown;
}

export interface ApiClient {
  get(path: string): Promise<ApiResponse>;
  post(path: string, body: unknown): Promise<ApiResponse>;
  put(path: string, body: unknown): Promise<ApiResponse>;
  delete(path: string): Promise<ApiResponse>;
}

export interface SignedInClient extends ApiClient, SignInResponse {
  email: string;
}

/** Creates an HTTP client that returns error responses instead of throwing. */
export function createApiClient(serverUrl: string, token?: string): ApiClient {
  async function sendRequest(method: string, path: string, body?: unknown): Promise<ApiResponse> {
    const response = await fetch(`${serverUrl}${path}`, {
      method,
      headers: {
        ...(token !== undefined && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    const { status, headers } = response;
    return { status, headers, body: text === '' ? undefined : JSON.parse(text) };
  }

  return {
    get: (path) => sendRequest('GET', path),
    post: (path, body) => sendRequest('POST', path, body),
    put: (path, body) => sendRequest('PUT', path, body),
    delete: (path) => sendRequest('DELETE', path),
  };
}

export function createUniqueEmail(): string {
  return `${randomUUID()}@miska.test`;
}

/** Signs in with the code that the server at `serverUrl` sends to `smtp`. */
export async function signInByEmail(
  serverUrl: string,
  smtp: SmtpMock,
  email = createUniqueEmail(),
): Promise<SignedInClient> {
  const client = createApiClient(serverUrl);
  await client.post('/auth/code', { email, language: 'en' });
  const code = smtp.getLatestCode(email);
  const response = await client.post('/auth/verify', { email, code, timeZone: 'Europe/Kyiv' });
  const { token, account } = signInResponseSchema.parse(response.body);
  return { ...createApiClient(serverUrl, token), email, token, account };
}
