import { createPrivateKey } from 'node:crypto';

import { z } from 'zod';

import type { LlmConfig } from './ai/chat-client';
import type { AppleConfig } from './auth/apple-client';
import { DEFAULT_RATE_LIMITS } from './http/rate-limiters';

type Environment = Record<string, string | undefined>;

const databaseVariablesSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
});

const llmVariablesSchema = z.object({
  LLM_BASE_URL: z
    .string()
    .pipe(z.url({ protocol: /^https?$/, error: 'must be an http(s):// URL' })),
  LLM_MODEL: z.string(),
  LLM_API_KEY: z.string().optional(),
});

const appleVariablesSchema = z.object({
  APPLE_CLIENT_ID: z.string(),
  APPLE_TEAM_ID: z.string(),
  APPLE_KEY_ID: z.string(),
  APPLE_PRIVATE_KEY: z
    .string()
    .overwrite((pem) => pem.replaceAll('\\n', '\n'))
    .refine(isEllipticCurveKey, 'must be the contents of a .p8 key file'),
});

const serverVariablesSchema = z.object({
  ...databaseVariablesSchema.shape,
  ...llmVariablesSchema.shape,
  SMTP_URL: z.string().pipe(z.url({ protocol: /^smtps?$/, error: 'must be an smtp(s):// URL' })),
  MAIL_FROM: z.string().includes('@', 'must contain an email address'),
  AUTH_CODE_SECRET: z.string().min(16, 'must have at least 16 characters'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUST_PROXY: z.stringbool({ truthy: ['true'], falsy: ['false'] }).default(false),
  LOG_LEVEL: z.enum(['info', 'warn', 'error']).default('warn'),
  REQUESTS_PER_MINUTE: z.coerce
    .number()
    .int()
    .min(1)
    .default(DEFAULT_RATE_LIMITS.requestsPerIpPerMinute),
});

interface Config {
  databaseUrl: string;
  smtpUrl: string;
  mailFrom: string;
  authCodeSecret: string;
  host: string;
  port: number;
  isBehindProxy: boolean;
  logLevel: string;
  requestsPerIpPerMinute: number;
  llm: LlmConfig;
  apple: AppleConfig | null;
}

function isEllipticCurveKey(pem: string): boolean {
  try {
    return createPrivateKey(pem).asymmetricKeyType === 'ec';
  } catch {
    return false;
  }
}

/** Treats an empty variable as unset. The error names each invalid variable, never its value. */
function parseVariables<Variables>(
  schema: z.ZodType<Variables>,
  environment: Environment,
): Variables {
  const entries = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(entries), {
    error: (issue) => (issue.input === undefined ? 'is required' : undefined),
  });
  if (!result.success) {
    const lines = result.error.issues.map(({ path, message }) => `  ${path.join('.')}: ${message}`);
    throw new Error(['Invalid environment variables (see .env.example):', ...lines].join('\n'));
  }
  return result.data;
}

export function readDatabaseUrl(environment: Environment): string {
  return parseVariables(databaseVariablesSchema, environment).DATABASE_URL;
}

export function readLlmConfig(environment: Environment): LlmConfig {
  const variables = parseVariables(llmVariablesSchema, environment);
  return {
    baseUrl: variables.LLM_BASE_URL,
    model: variables.LLM_MODEL,
    apiKey: variables.LLM_API_KEY,
  };
}

function readAppleConfig(environment: Environment): AppleConfig | null {
  const hasAnyVariable = Object.keys(appleVariablesSchema.shape).some((name) => environment[name]);
  if (!hasAnyVariable) {
    return null;
  }
  const variables = parseVariables(appleVariablesSchema, environment);
  return {
    clientId: variables.APPLE_CLIENT_ID,
    teamId: variables.APPLE_TEAM_ID,
    keyId: variables.APPLE_KEY_ID,
    privateKey: createPrivateKey(variables.APPLE_PRIVATE_KEY),
  };
}

export function readConfig(environment: Environment): Config {
  const variables = parseVariables(serverVariablesSchema, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    authCodeSecret: variables.AUTH_CODE_SECRET,
    host: variables.HOST,
    port: variables.PORT,
    isBehindProxy: variables.TRUST_PROXY,
    logLevel: variables.LOG_LEVEL,
    requestsPerIpPerMinute: variables.REQUESTS_PER_MINUTE,
    llm: readLlmConfig(environment),
    apple: readAppleConfig(environment),
  };
}
