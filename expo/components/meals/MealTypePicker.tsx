import { MEAL_TYPES, type MealType } from '@miska/core/meals/meal-type';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Icon } from '@/design-system/Icon';
import { Row } from '@/design-system/Layout';
import { Text } from '@/design-system/Text';
import { radii, spacing } from '@/design-system/tokens';
import { Touchable } from '@/design-system/Touchable';
import { useColors } from '@/design-system/use-colors';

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
  const colors = useColors();
  const { width, fontScale } = useWindowDimensions();
  const minWidth = width / fontScale >= MIN_SINGLE_ROW_WIDTH ? '23%' : '45%';

  return (
    <Row role="radiogroup" aria-label={t('meal.type')} gap="xs" canWrap>
      {MEAL_TYPES.map((type) => {
        const isSelected = type === value;
        const color = isSelected ? 'action' : 'textSecondary';
        const surface = isSelected
          ? { backgroundColor: colors.actionSurface, borderColor: colors.action }
          : { backgroundColor: colors.card, borderColor: colors.card };
        return (
          <Touchable
            key={type}
            role="radio"
            aria-label={t(`meal.types.${type}`)}
            aria-checked={isSelected}
            onPress={() => onChange(type)}
            style={[styles.option, surface, { minWidth }]}
          >
            <Icon icon={MEAL_TYPE_ICONS[type]} color={color} />
            <Text variant="caption" color={color}>
              {t(`meal.types.${type}`)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  option: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
    borderWidth: 1,
  },
});
