import { type Plan, PLAN_LIMITS } from '@miska/core/plans/plan';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/design-system/Card';
import type { ColorName } from '@/design-system/colors';
import { Column, Row } from '@/design-system/Layout';
import { Text } from '@/design-system/Text';
import { useColors } from '@/design-system/use-colors';
import { useIsCompact } from '@/design-system/use-is-compact';
import { usePlan } from '@/hooks/account';

const PLAN_COLORS: Record<Plan, Record<'background' | 'primary' | 'secondary', ColorName>> = {
  free: { background: 'card', primary: 'text', secondary: 'textSecondary' },
  pro: { background: 'action', primary: 'onAction', secondary: 'onAction' },
};

export function PlanCard({ plan }: { plan: Plan }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const isCompact = useIsCompact();
  const isCurrentPlan = usePlan() === plan;
  const { background, primary, secondary } = PLAN_COLORS[plan];
  const { dailyAiActionCount, profileCount } = PLAN_LIMITS[plan];
  const limits = [
    { count: dailyAiActionCount, label: t('paywall.aiActions', { count: dailyAiActionCount }) },
    { count: profileCount, label: t('paywall.profiles', { count: profileCount }) },
  ];
  const name = t(`paywall.plans.${plan}`);
  const labelParts = [
    isCurrentPlan ? `${name}, ${t('paywall.currentPlan')}` : name,
    ...limits.map(({ count, label }) => `${count} ${label}`),
  ];
  const LimitContainer = isCompact ? Row : Column;

  return (
    <Card
      accessible
      aria-label={labelParts.join(', ')}
      gap="sm"
      justify="space-between"
      flex={isCompact ? undefined : 1}
      style={{ backgroundColor: colors[background] }}
    >
      <Row gap="xs" align="baseline" justify="space-between" canWrap>
        <Text variant="subheading" color={primary}>
          {name}
        </Text>
        {isCurrentPlan && (
          <Text variant="captionStrong" color={secondary}>
            {t('paywall.currentPlan')}
          </Text>
        )}
      </Row>
      <LimitContainer gap="sm" align="flex-start">
        {limits.map(({ count, label }) => (
          <Column key={label} flex={isCompact ? 1 : undefined}>
            <Text variant="title" color={primary}>
              {count}
            </Text>
            <Text variant="caption" color={secondary}>
              {label}
            </Text>
          </Column>
        ))}
      </LimitContainer>
    </Card>
  );
}
