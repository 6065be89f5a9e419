import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/design-system/Toast';
import { useSession } from '@/providers/contexts';
import { getErrorText } from '@/providers/error-text';
import { BillingError, type PlanOffer } from '@/services/billing/billing';
import {
  type BillingAction,
  runBillingAction,
  UndeliveredReceiptError,
} from '@/use-cases/run-billing-action';

const MUTATION_KEY = ['billingAction'];

export interface BillingActions {
  runAction: (action: BillingAction) => void;
  pendingKind: BillingAction['kind'] | null;
  /** A purchase is paid for, and Restore has yet to complete it. */
  hasUndeliveredReceipt: boolean;
}

export function usePlanOffers(): UseQueryResult<PlanOffer[]> {
  const { billing } = useSession().services;
  return useQuery({ queryKey: ['planOffers'], queryFn: () => billing.getPlans() });
}

function getBillingErrorText(t: TFunction, error: Error): string {
  if (error instanceof BillingError) {
    return t(`paywall.errors.${error.reason}`);
  }
  if (error instanceof UndeliveredReceiptError) {
    return t('paywall.errors.undeliveredReceipt');
  }
  return getErrorText(t, error);
}

/** Runs one action at a time. Its toast shows also after the Paywall has closed. */
export function useBillingActions(): BillingActions {
  const { t } = useTranslation();
  const session = useSession();
  const queryClient = useQueryClient();
  const [hasUndeliveredReceipt, setHasUndeliveredReceipt] = useState(false);
  const { mutate, isPending, variables } = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: (action: BillingAction) => runBillingAction(session, action),
    meta: { hasOwnErrorHandling: true },
    onSuccess: ({ isSubscribed }, { kind }) => {
      setHasUndeliveredReceipt(false);
      showToast({
        text: t(`paywall.results.${isSubscribed ? 'subscribed' : 'notSubscribed'}.${kind}`),
      });
    },
    onError: (error) => {
      if (error instanceof UndeliveredReceiptError) {
        setHasUndeliveredReceipt(true);
      }
      showToast({ text: getBillingErrorText(t, error) });
    },
  });

  function runAction(action: BillingAction): void {
    // `isPending` changes only with the next render, which a double tap can precede.
    if (queryClient.isMutating({ mutationKey: MUTATION_KEY }) === 0) {
      mutate(action);
    }
  }

  return { runAction, pendingKind: isPending ? variables.kind : null, hasUndeliveredReceipt };
}
