import { PLAN_LIMITS } from '@miska/core/plans/plan';
import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/design-system/Button';
import { Callout } from '@/design-system/Callout';
import { usePlan } from '@/hooks/account';
import { useProfiles } from '@/hooks/profiles';

const LIMITS = { freeLimit: PLAN_LIMITS.free.profileCount, proLimit: PLAN_LIMITS.pro.profileCount };

export function ProfileLimitNotice(): ReactNode {
  const { t } = useTranslation();
  const plan = usePlan();
  const limitState = useProfiles().length > LIMITS.freeLimit ? 'exceeded' : 'reached';

  if (plan === 'pro') {
    return <Callout icon={Info} text={t('profiles.limit.pro', LIMITS)} />;
  }
  return (
    <Callout icon={Info} text={t(`profiles.limit.${limitState}`, LIMITS)}>
      <Button
        label={t('profiles.limit.seePlans')}
        onPress={() => router.navigate('/paywall?reason=profileLimit')}
      />
    </Callout>
  );
}
