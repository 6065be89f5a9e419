import { toLocalDate } from '@miska/core/calendar/local-date';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout } from '@/design-system/Callout';
import { Column, Row } from '@/design-system/Layout';
import { Text } from '@/design-system/Text';
import { useIsCompact } from '@/design-system/use-is-compact';
import { useAccount, usePlan } from '@/hooks/account';
import { useFormatter } from '@/providers/contexts';

import { PlanCard } from './PlanCard';

function PlanExpiry(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { planExpiresAt } = useAccount();
  const isPro = usePlan() === 'pro';
  if (planExpiresAt === null) {
    return isPro && <Callout icon={CalendarDays} text={t('paywall.expiry.none')} />;
  }
  const date = formatDate(toLocalDate(new Date(planExpiresAt)), 'dayMonthYear');
  const text = t(isPro ? 'paywall.expiry.future' : 'paywall.expiry.past', { date });
  return <Callout icon={CalendarDays} text={text} />;
}

export function PlanComparison(): ReactNode {
  const { t } = useTranslation();
  const Container = useIsCompact() ? Column : Row;
  return (
    <Column gap="md">
      <PlanExpiry />
      <Container gap="sm" align="stretch">
        <PlanCard plan="free" />
        <PlanCard plan="pro" />
      </Container>
      <Text variant="caption" color="textSecondary" align="center">
        {t('paywall.comparisonNote')}
      </Text>
    </Column>
  );
}
