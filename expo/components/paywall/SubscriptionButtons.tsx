import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/design-system/Button';

import type { BillingActions } from './use-billing';

export function SubscriptionButtons({ billing }: { billing: BillingActions }): ReactNode {
  const { t } = useTranslation();
  const { runAction, pendingKind } = billing;
  return (['restore', 'manage'] as const).map((kind) => (
    <Button
      key={kind}
      label={t(`paywall.${kind}`)}
      variant="plain"
      isLoading={pendingKind === kind}
      isDisabled={pendingKind !== null}
      onPress={() => runAction({ kind })}
    />
  ));
}
