import type { RateLimits } from '@miska/server/http/rate-limiters';

const UNREACHABLE_COUNT = 1_000_000_000;

export const RELAXED_RATE_LIMITS: RateLimits = {
  requestsPerIpPerMinute: UNREACHABLE_COUNT,
  codesPerEmailPerHour: UNREACHABLE_COUNT,
  codesPerIpPerHour: UNREACHABLE_COUNT,
  signInsPerIpPerHour: UNREACHABLE_COUNT,
  aiFailuresPerAccountPerHour: UNREACHABLE_COUNT,
};
