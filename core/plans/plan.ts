import { z } from 'zod';

export const planSchema = z.enum(['free', 'pro']);
export type Plan = z.infer<typeof planSchema>;

interface PlanLimits {
  profileCount: number;
  dailyAiActionCount: number;
}

export const PLAN_LIMITS: Record<Plan, PlanLimits> = {
  free: { profileCount: 3, dailyAiActionCount: 5 },
  pro: { profileCount: 8, dailyAiActionCount: 100 },
};

interface Subscription {
  plan: Plan;
  /** `null` means that the plan does not expire. */
  planExpiresAt: Date | string | null;
}

export function getEffectivePlan({ plan, planExpiresAt }: Subscription, now: Date): Plan {
  const isExpired = planExpiresAt !== null && new Date(planExpiresAt) <= now;
  return isExpired ? 'free' : plan;
}
