import CloudOff from 'lucide-react-native/icons/cloud-off';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Button } from '@/design-system/Button';
import { Callout } from '@/design-system/Callout';
import { Card } from '@/design-system/Card';
import { useColors } from '@/design-system/use-colors';

interface OffersNoticeProps {
  isLoading: boolean;
  isStoreUnavailable: boolean;
  onRetry: () => void;
}

/** Says why there is no offer to show. */
export function OffersNotice({
  isLoading,
  isStoreUnavailable,
  onRetry,
}: OffersNoticeProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  if (isStoreUnavailable) {
    return <Callout icon={Info} text={t('paywall.storeUnavailable')} />;
  }
  if (isLoading) {
    return (
      <Card accessible role="progressbar" aria-label={t('paywall.loadingOffers')}>
        <ActivityIndicator aria-hidden color={colors.action} />
      </Card>
    );
  }
  return (
    <Callout icon={CloudOff} tone="danger" text={t('paywall.offersFailed')}>
      <Button label={t('common.retry')} variant="plainDanger" onPress={onRetry} />
    </Callout>
  );
}
