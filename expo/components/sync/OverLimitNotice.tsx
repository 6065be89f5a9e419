import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/design-system/Button';
import { Callout } from '@/design-system/Callout';
import { usePlan } from '@/hooks/account';
import { useOverLimitProfileIds } from '@/hooks/sync';
import { useActiveProfile } from '@/providers/contexts';

export function OverLimitNotice(): ReactNode {
  const { t } = useTranslation();
  const { id, name } = useActiveProfile();
  const isOverLimit = useOverLimitProfileIds().includes(id);
  const plan = usePlan();

  if (!isOverLimit) {
    return null;
  }
  if (plan === 'pro') {
    return <Callout icon={CloudOff} text={t('sync.notice.overProLimit', { name })} />;
  }
  return (
    <Callout icon={CloudOff} text={t('sync.notice.overLimit', { name })}>
      <Button
        variant="plain"
        label={t('sync.notice.seePlans')}
        onPress={() => router.navigate('/paywall?reason=profileLimit')}
      />
    </Callout>
  );
}
