import type { Account } from '@miska/core/contract/account';
import { getEffectivePlan, type Plan, PLAN_LIMITS } from '@miska/core/plans/plan';
import type { UseMutationResult } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { getAccount, updateAccount } from '@/db/account-cache';

import { useCalendar } from './calendar';
import { useDatabaseMutation, useDatabaseQuery } from './database';

const EXPIRY_CHECK_INTERVAL_MS = 60_000;

export function useAccount(): Account {
  return useDatabaseQuery(['account'], ['account'], getAccount);
}

/** Timers do not run in the background, so the foreground also calls `listener`. */
function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, EXPIRY_CHECK_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** An expired plan is free, also on an offline phone whose screen stays open. */
export function usePlan(): Plan {
  const account = useAccount();
  return useSyncExternalStore(subscribeToClock, () => getEffectivePlan(account, new Date()));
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
