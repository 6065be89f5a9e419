import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Introduction } from '@/components/layout/Introduction';
import { usePlan } from '@/hooks/account';

const reasonSchema = z.enum(['aiQuota', 'profileLimit', 'general']).catch('general');

/** Names the limit that opened the Paywall, until a change of plan replaces that limit. */
export function PaywallHeading(): ReactNode {
  const { t } = useTranslation();
  const params = useLocalSearchParams();
  const plan = usePlan();
  const [initialPlan] = useState(plan);
  const reason = plan === initialPlan ? reasonSchema.parse(params.reason) : 'general';

  return (
    <Introduction
      hasLogo={plan === 'pro' && reason === 'general'}
      title={t(`paywall.headings.${plan}.${reason}.title`)}
      text={t(`paywall.headings.${plan}.${reason}.text`)}
    />
  );
}
