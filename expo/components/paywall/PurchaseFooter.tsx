import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/design-system/Button';
import { Column } from '@/design-system/Layout';
import { Text } from '@/design-system/Text';
import { useIsConnected } from '@/hooks/network';
import type { PlanOffer } from '@/services/billing/billing';

import type { BillingActions } from './use-billing';

interface PurchaseFooterProps {
  offer: PlanOffer;
  billing: BillingActions;
}

export function PurchaseFooter({ offer, billing }: PurchaseFooterProps): ReactNode {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  const { runAction, pendingKind, hasUndeliveredReceipt } = billing;

  // Restore replaces the purchase button, so that the user does not pay twice.
  if (hasUndeliveredReceipt) {
    return (
      <Column gap="sm">
        <Text variant="caption" align="center">
          {t('paywall.restoreRequired')}
        </Text>
        <Button
          label={t('paywall.completePurchase')}
          isLoading={pendingKind === 'restore'}
          isDisabled={pendingKind !== null}
          onPress={() => runAction({ kind: 'restore' })}
        />
      </Column>
    );
  }
  return (
    <Column gap="sm">
      {!isConnected && (
        <Text variant="caption" color="textSecondary" align="center">
          {t('paywall.offline')}
        </Text>
      )}
      <Button
        label={t(`paywall.offers.${offer.period}.purchase`, { price: offer.price })}
        isLoading={pendingKind === 'purchase'}
        isDisabled={pendingKind !== null || !isConnected}
        onPress={() => runAction({ kind: 'purchase', offerId: offer.id })}
      />
    </Column>
  );
}
