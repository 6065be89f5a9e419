import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Icon } from '@/design-system/Icon';
import { Row } from '@/design-system/Layout';
import { Text } from '@/design-system/Text';
import { radii, spacing } from '@/design-system/tokens';
import { Touchable } from '@/design-system/Touchable';
import { useColors } from '@/design-system/use-colors';

import { CATEGORIES, type Category, CATEGORY_APPEARANCE } from './categories';

const MIN_SINGLE_ROW_WIDTH = 320;

interface CategorySelectorProps {
  value: Category;
  onChange: (category: Category) => void;
}

export function CategorySelector({ value, onChange }: CategorySelectorProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { width, fontScale } = useWindowDimensions();
  const flexBasis = width / fontScale < MIN_SINGLE_ROW_WIDTH ? '33%' : '16%';
  const selectedStyle = { backgroundColor: colors.card, borderColor: colors.outline };

  return (
    <Row role="radiogroup" aria-label={t('progress.category')} canWrap>
      {CATEGORIES.map((category) => {
        const { icon, color } = CATEGORY_APPEARANCE[category];
        const isSelected = category === value;
        const label = t(`progress.names.${category}`);
        return (
          <Touchable
            key={category}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => onChange(category)}
            style={[styles.option, { flexBasis }, isSelected && selectedStyle]}
          >
            <Icon icon={icon} color={isSelected ? color : 'textSecondary'} />
            <Text variant="micro" color={isSelected ? 'text' : 'textSecondary'}>
              {label}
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
    borderColor: 'transparent',
  },
});
