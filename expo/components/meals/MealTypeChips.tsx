import { MEAL_TYPES, type MealType } from '@miska/core/meals/meal-type';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/design-system/Chip';
import { Row } from '@/design-system/Layout';

interface MealTypeChipsProps {
  value: MealType;
  onChange: (type: MealType) => void;
}

export function MealTypeChips({ value, onChange }: MealTypeChipsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row role="radiogroup" aria-label={t('meal.type')} gap="xs" canWrap>
      {MEAL_TYPES.map((type) => (
        <Chip
          key={type}
          label={t(`meal.types.${type}`)}
          isSelected={type === value}
          onPress={() => onChange(type)}
        />
      ))}
    </Row>
  );
}
