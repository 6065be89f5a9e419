import { MACROS } from '@miska/core/meals/nutrients';
import type { SuggestedTargets } from '@miska/core/profiles/goal-suggestion';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/design-system/Button';
import { Column, Row } from '@/design-system/Layout';
import { Text } from '@/design-system/Text';
import { useFormatter } from '@/providers/contexts';

interface SuggestionStepProps {
  suggestion: SuggestedTargets;
  ageGroup: 'adult' | 'child';
  onApply: (suggestion: SuggestedTargets) => void;
}

function TargetRow({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Row accessible gap="sm" justify="space-between" canWrap>
      <Text variant="detail">{label}</Text>
      <Text variant="label">{value}</Text>
    </Row>
  );
}

export function SuggestionStep({ suggestion, ageGroup, onApply }: SuggestionStepProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatInteger, formatQuantity } = useFormatter();
  return (
    <Column gap="lg">
      <Text variant="display" color="action">
        {formatInteger(suggestion.kcal)}{' '}
        <Text variant="detail" color="textSecondary">
          {t('profiles.suggestion.kcalPerDay')}
        </Text>
      </Text>
      <Column gap="sm">
        {MACROS.map((macro) => (
          <TargetRow
            key={macro}
            label={t(`meal.macros.${macro}`)}
            value={formatAmount(suggestion[macro], 'g')}
          />
        ))}
        <TargetRow label={t('water.title')} value={formatQuantity(suggestion.waterMl, 'volume')} />
      </Column>
      <Text variant="caption" color="textSecondary">
        {t(`profiles.suggestion.sources.${ageGroup}`)} {t('profiles.suggestion.sources.common')}
      </Text>
      <Button label={t('profiles.suggestion.apply')} onPress={() => onApply(suggestion)} />
    </Column>
  );
}
