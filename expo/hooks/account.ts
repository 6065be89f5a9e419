import type { Account } from '@miska/core/contract/account';
import { getEffectivePlan, type Plan, PLAN_LIMITS } from '@miska/core/plans/plan';
import type { UseMutationResult } from '@tanstack/react-query';

import { getAccount, updateAccount } from '@/db/account-cache';

import { useCalendar } from './calendar';
import { useDatabaseMutation, useDatabaseQuery } from './database';

export function useAccount(): Account {
  return useDatabaseQuery(['account'], ['account'], getAccount);
}

/** An expired plan is free, also while the phone is offline. */
export function usePlan(): Plan {
  return getEffectivePlan(useAccount(), new Date());
}

export function useRemainingAiActionCount(): number {
  const { aiUsage } = useAccount();
  const { dailyAiActionCount } = PLAN_LIMITS[usePlan()];
  const { today } = useCalendar();
  const usedCount = aiUsage.periodStart < today ? 0 : aiUsage.used;
  return Math.max(dailyAiActionCount - usedCount, 0);
}

export function useSetAiConsent(): UseMutationResult<void, Error, boolean> {
  return useDatabaseMutation((database, hasConsent: boolean) =>
    updateAccount(database, { aiConsentAt: hasConsent ? database.getNow().toISOString() : null }),
  );
}
