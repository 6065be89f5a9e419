import type { LocalDate } from '@miska/core/calendar/local-date';
import type { AiUsage } from '@miska/core/contract/account';
import { getEffectivePlan, PLAN_LIMITS } from '@miska/core/plans/plan';

import type { AccountRow } from '../db/schema';

type QuotaFields = Pick<
  AccountRow,
  'plan' | 'planExpiresAt' | 'timeZone' | 'aiPeriodStart' | 'aiUsedCount'
>;

const MS_PER_MINUTE = 60_000;

/** Intl is slow, and a time zone's date changes only at the start of a minute. */
const datesByTimeZone = new Map<string, { epochMinute: number; date: LocalDate }>();

function getDateInTimeZone(instant: Date, timeZone: string): LocalDate {
  // Time zone names ignore case, so the lower-case key bounds the size of the cache.
  const key = timeZone.toLowerCase();
  const epochMinute = Math.floor(instant.getTime() / MS_PER_MINUTE);
  const cachedEntry = datesByTimeZone.get(key);
  if (cachedEntry?.epochMinute === epochMinute) {
    return cachedEntry.date;
  }
  // The Swedish date format is YYYY-MM-DD.
  const date = instant.toLocaleDateString('sv-SE', { timeZone });
  datesByTimeZone.set(key, { epochMinute, date });
  return date;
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
