import type { Account } from '@miska/core/contract/account';
import { getEffectivePlan } from '@miska/core/plans/plan';

import { getAiUsage } from '../ai/ai-usage';
import type { AccountRow } from '../db/schema';

export function toAccountResponse(account: AccountRow): Account {
  const now = new Date();
  return {
    id: account.id,
    authUserId: account.email ?? `apple:${account.appleUserId}`,
    plan: getEffectivePlan(account, now),
    planExpiresAt: account.planExpiresAt?.toISOString() ?? null,
    aiConsentAt: account.aiConsentAt?.toISOString() ?? null,
    disclaimerAcceptedAt: account.disclaimerAcceptedAt?.toISOString() ?? null,
    language: account.language,
    units: account.units,
    activeProfileId: account.activeProfileId,
    timeZone: account.timeZone,
    aiUsage: getAiUsage(account, now),
  };
}
