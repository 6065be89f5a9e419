import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/design-system/Button';
import { Row } from '@/design-system/Layout';

import type { BillingActions } from './use-billing';

const ACTION_KINDS = ['restore', 'manage'] as const;

export function SubscriptionButtons({ billing }: { billing: BillingActions }): ReactNode {
  const { t } = useTranslation();
  const { runAction, pendingKind } = billing;
  return (
    <Row justify="center" canWrap>
      {ACTION_KINDS.map((kind) => (
        <Button
          key={kind}
          label={t(`paywall.${kind}`)}
          variant="plain"
          isLoading={pendingKind === kind}
          isDisabled={pendingKind !== null}
          onPress={() => runAction({ kind })}
        />
      ))}
    </Row>
  );
}
