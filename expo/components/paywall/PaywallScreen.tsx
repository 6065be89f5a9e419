import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { LegalLinks } from '@/components/legal/LegalLinks';
import { Column } from '@/design-system/Layout';
import { usePlan } from '@/hooks/account';
import { BillingError } from '@/services/billing/billing';

import { OfferList } from './OfferList';
import { OffersNotice } from './OffersNotice';
import { PaywallHeading } from './PaywallHeading';
import { PlanComparison } from './PlanComparison';
import { PurchaseFooter } from './PurchaseFooter';
import { SubscriptionButtons } from './SubscriptionButtons';
import { useBillingActions, usePlanOffers } from './use-billing';

export function PaywallScreen(): ReactNode {
  const { t } = useTranslation();
  const isFreePlan = usePlan() === 'free';
  const billing = useBillingActions();
  const { data: offers = [], error, isFetching, refetch } = usePlanOffers();
  const [selectedOfferId, setSelectedOfferId] = useState<string | null>(null);
  const selectedOffer = offers.find(({ id }) => id === selectedOfferId) ?? offers[0];
  const isStoreUnavailable = error instanceof BillingError && error.reason === 'unavailable';

  return (
    <Screen
      header={<ScreenHeader title={t('paywall.title')} backIcon="close" />}
      footer={
        isFreePlan && selectedOffer && <PurchaseFooter offer={selectedOffer} billing={billing} />
      }
    >
      <PaywallHeading />
      <PlanComparison />
      {isFreePlan && selectedOffer && (
        <OfferList
          offers={offers}
          selectedOffer={selectedOffer}
          isDisabled={billing.pendingKind !== null || billing.hasUndeliveredReceipt}
          onSelect={setSelectedOfferId}
        />
      )}
      {isFreePlan && !selectedOffer && (
        <OffersNotice
          isLoading={isFetching}
          isStoreUnavailable={isStoreUnavailable}
          onRetry={refetch}
        />
      )}
      <Column>
        {!isStoreUnavailable && <SubscriptionButtons billing={billing} />}
        <LegalLinks />
      </Column>
    </Screen>
  );
}
