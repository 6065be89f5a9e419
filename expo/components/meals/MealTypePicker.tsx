import { MEAL_TYPES, type MealType } from '@miska/core/meals/meal-type';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { IconOption } from '@/design-system/IconOption';
import { Row } from '@/design-system/Layout';

import { MEAL_TYPE_ICONS } from './meal-type-icons';

/** The window width at font scale 1 that fits all four labels in a row. */
const MIN_SINGLE_ROW_WIDTH = 320;

interface MealTypePickerProps {
  value: MealType;
  onChange: (type: MealType) => void;
}

/** Four options in a row, or two in each of two rows at a larger font size. */
export function MealTypePicker({ value, onChange }: MealTypePickerProps): ReactNode {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const minWidth = width / fontScale >= MIN_SINGLE_ROW_WIDTH ? '23%' : '45%';

  return (
    <Row role="radiogroup" aria-label={t('meal.type')} gap="xs" canWrap>
      {MEAL_TYPES.map((type) => (
        <IconOption
          key={type}
          icon={MEAL_TYPE_ICONS[type]}
          label={t(`meal.types.${type}`)}
          labelVariant="caption"
          isSelected={type === value}
          minWidth={minWidth}
          onPress={() => onChange(type)}
        />
      ))}
    </Row>
  );
}
