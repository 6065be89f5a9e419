import { expect, test } from 'vitest';

import { getAiUsage } from './ai-usage';

const ACCOUNT = {
  plan: 'free',
  planExpiresAt: null,
  timeZone: 'Europe/Kyiv',
  aiPeriodStart: '2026-01-08',
  aiUsedCount: 4,
};

test('usage holds until local midnight', () => {
  const usage = getAiUsage(ACCOUNT, new Date('2026-01-08T21:59:59Z'));

  expect(usage).toEqual({ periodStart: '2026-01-08', used: 4, limit: 5 });
});

test('usage resets at local midnight', () => {
  const usage = getAiUsage(ACCOUNT, new Date('2026-01-08T22:00:00Z'));

  expect(usage).toEqual({ periodStart: '2026-01-09', used: 0, limit: 5 });
});

test('usage holds in a time zone that is still on the previous day', () => {
  const account = { ...ACCOUNT, timeZone: 'America/New_York' };

  const usage = getAiUsage(account, new Date('2026-01-08T01:00:00Z'));

  expect(usage).toEqual({ periodStart: '2026-01-08', used: 4, limit: 5 });
});
