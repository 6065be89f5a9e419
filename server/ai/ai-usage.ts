import type { LocalDate } from '@miska/core/calendar/local-date';
import type { AiUsage } from '@miska/core/contract/account';
import { getEffectivePlan, PLAN_LIMITS } from '@miska/core/plans/plan';

import type { AccountRow } from '../db/schema';

type QuotaFields = Pick<
  AccountRow,
  'plan' | 'planExpiresAt' | 'timeZone' | 'aiPeriodStart' | 'aiUsedCount'
>;

/** Constructing a formatter is far slower than using one. */
const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getDateInTimeZone(instant: Date, timeZone: string): LocalDate {
  // Time zone names ignore case, so the lower-case key bounds the size of the cache.
  const key = timeZone.toLowerCase();
  // The Swedish date format is YYYY-MM-DD.
  const formatter = formattersByTimeZone.get(key) ?? new Intl.DateTimeFormat('sv-SE', { timeZone });
  formattersByTimeZone.set(key, formatter);
  return formatter.format(instant);
}

/** The period is the account's local day, unless the stored period is later. */
export function getAiUsage(account: QuotaFields, now: Date): AiUsage {
  const limit = PLAN_LIMITS[getEffectivePlan(account, now)].dailyAiActionCount;
  const localDate = getDateInTimeZone(now, account.timeZone);
  if (localDate > account.aiPeriodStart) {
    return { periodStart: localDate, used: 0, limit };
  }
  return { periodStart: account.aiPeriodStart, used: account.aiUsedCount, limit };
}
