import { createHmac } from 'node:crypto';

import {
  type RateLimiterAbstract,
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
} from 'rate-limiter-flexible';

import type { Database } from '../db/database';
import { ApiError } from './api-error';

const SECONDS_PER_MINUTE = 60;
const SECONDS_PER_HOUR = 3600;

export const DEFAULT_RATE_LIMITS = {
  requestsPerIpPerMinute: 3000,
  codesPerEmailPerHour: 5,
  codesPerIpPerHour: 60,
  signInsPerIpPerHour: 120,
  aiFailuresPerAccountPerHour: 20,
};
export type RateLimits = typeof DEFAULT_RATE_LIMITS;

interface RateLimiter {
  /** Counts one event for `key`, and throws `rate_limited` if that exceeds the limit. */
  consume(key: string): Promise<void>;
  /** Throws `rate_limited` if `key` has reached the limit. Counts nothing. */
  assertAvailable(key: string): Promise<void>;
  /** Adds `eventCount`, which can be negative, to the count of `key` without checking the limit. */
  addEvents(key: string, eventCount: number): Promise<void>;
}

export type RateLimiters = Record<
  'requestsPerIp' | 'codesPerEmail' | 'codesPerIp' | 'signInsPerIp' | 'aiFailuresPerAccount',
  RateLimiter
>;

function createRateLimiter(
  store: RateLimiterAbstract,
  toStoredKey: (key: string) => string = (key) => key,
): RateLimiter {
  return {
    async consume(key) {
      try {
        await store.consume(toStoredKey(key));
      } catch (rejection) {
        if (rejection instanceof RateLimiterRes) {
          throw new ApiError('rate_limited', { retryAfterMs: rejection.msBeforeNext });
        }
        throw rejection;
      }
    },
    async assertAvailable(key) {
      const state = await store.get(toStoredKey(key));
      if (state?.remainingPoints === 0) {
        throw new ApiError('rate_limited', { retryAfterMs: state.msBeforeNext });
      }
    },
    async addEvents(key, eventCount) {
      await store.penalty(toStoredKey(key), eventCount);
    },
  };
}

export function createRateLimiters(
  database: Database,
  secret: string,
  limits: RateLimits,
): RateLimiters {
  /** All instances share the counts. Keys are hashed, so the table holds no address or id. */
  function createHourlyLimiter(keyPrefix: string, points: number): RateLimiter {
    const store = new RateLimiterPostgres({
      storeClient: database.$client,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      duration: SECONDS_PER_HOUR,
      keyPrefix,
      points,
    });
    return createRateLimiter(store, (key) =>
      createHmac('sha256', secret).update(key).digest('hex'),
    );
  }

  return {
    // Counted per instance: this limit protects the database, so it must not query it.
    requestsPerIp: createRateLimiter(
      new RateLimiterMemory({
        points: limits.requestsPerIpPerMinute,
        duration: SECONDS_PER_MINUTE,
      }),
    ),
    codesPerEmail: createHourlyLimiter('codes-per-email', limits.codesPerEmailPerHour),
    codesPerIp: createHourlyLimiter('codes-per-ip', limits.codesPerIpPerHour),
    signInsPerIp: createHourlyLimiter('sign-ins-per-ip', limits.signInsPerIpPerHour),
    aiFailuresPerAccount: createHourlyLimiter('ai-failures', limits.aiFailuresPerAccountPerHour),
  };
}
