import { parseArgs } from 'node:util';

import { localDateSchema } from '@miska/core/calendar/local-date';
import { planSchema } from '@miska/core/plans/plan';

import type { Subscription } from '../billing/purchase-verifier';

export const USAGE = `Usage: npm run operator -- <command>

  grant-plan <email | account id> <free | pro> [--until YYYY-MM-DD]
      Sets an account's plan, through the end of that day in UTC or with no expiry.
  change-epoch
      Makes every phone send its records again. Run it after restoring a backup.`;

type OperatorCommand =
  | { name: 'help' }
  | { name: 'change-epoch' }
  | { name: 'grant-plan'; emailOrId: string; subscription: Subscription };

function parseExpiry(untilDate: string, now: Date): Date {
  if (!localDateSchema.safeParse(untilDate).success) {
    throw new Error(`--until must be a date as YYYY-MM-DD, but is "${untilDate}".`);
  }
  const expiresAt = new Date(`${untilDate}T23:59:59.999Z`);
  if (expiresAt <= now) {
    throw new Error(`--until must not be in the past, but is ${untilDate}.`);
  }
  return expiresAt;
}

function parseSubscription(planName: string, until: string | undefined, now: Date): Subscription {
  const { data: plan } = planSchema.safeParse(planName.toLowerCase());
  if (!plan) {
    throw new Error(`The plan must be free or pro, but is "${planName}".`);
  }
  return { plan, planExpiresAt: until === undefined ? null : parseExpiry(until, now) };
}

export function parseCommand(args: string[], now: Date): OperatorCommand {
  const { positionals, values } = parseArgs({
    args,
    allowPositionals: true,
    options: { until: { type: 'string' }, help: { type: 'boolean', short: 'h' } },
  });
  const [name, emailOrId, planName] = positionals;
  if (values.help) {
    return { name: 'help' };
  }
  if (name === 'change-epoch' && args.length === 1) {
    return { name };
  }
  if (name === 'grant-plan' && emailOrId && planName && positionals.length === 3) {
    const subscription = parseSubscription(planName, values.until, now);
    return { name, emailOrId: emailOrId.trim().toLowerCase(), subscription };
  }
  throw new Error(USAGE);
}
