import type { Meal } from '@miska/core/meals/meal';
import { getMealTitle } from '@miska/core/meals/meal-title';
import { sumNutrients } from '@miska/core/meals/nutrients';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Icon } from '@/design-system/Icon';
import { Column, Row } from '@/design-system/Layout';
import { Text } from '@/design-system/Text';
import { radii, spacing } from '@/design-system/tokens';
import { Touchable } from '@/design-system/Touchable';
import { useColors } from '@/design-system/use-colors';
import { useFormatter } from '@/providers/contexts';

/** Of the window. Part of the next chip stays visible, which shows that the row scrolls. */
const MAX_WIDTH_RATIO = 0.7;

interface FrequentMealChipProps {
  meal: Meal;
  onPress: () => void;
}

export function FrequentMealChip({ meal, onPress }: FrequentMealChipProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormatter();
  const colors = useColors();
  const { width } = useWindowDimensions();
  const name = getMealTitle(meal.items);
  const amount = formatAmount(sumNutrients(meal.items).kcal, 'kcal');

  return (
    <Touchable
      aria-label={t('frequentMeals.logMeal', { name, amount })}
      onPress={onPress}
      style={[styles.chip, { backgroundColor: colors.card, maxWidth: width * MAX_WIDTH_RATIO }]}
    >
      <Row gap="sm" aria-hidden>
        <Icon icon={Plus} color="action" />
        <Column style={styles.labels}>
          <Text variant="label" numberOfLines={1}>
            {name}
          </Text>
          <Text variant="caption" color="textSecondary">
            {amount}
          </Text>
        </Column>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  labels: { flexShrink: 1 },
});
