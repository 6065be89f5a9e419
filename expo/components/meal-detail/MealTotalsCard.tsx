import type { FoodItem } from '@miska/core/meals/food-item';
import { MACROS, sumNutrients } from '@miska/core/meals/nutrients';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MACRO_COLORS } from '@/components/meals/MacroBars';
import { Card } from '@/design-system/Card';
import { Column, Row } from '@/design-system/Layout';
import { Text } from '@/design-system/Text';
import { radii, spacing } from '@/design-system/tokens';
import { useColors } from '@/design-system/use-colors';
import { useFormatter } from '@/providers/contexts';

export function MealTotalsCard({ items }: { items: readonly FoodItem[] }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatInteger } = useFormatter();
  const colors = useColors();
  const totals = sumNutrients(items);
  const presentMacros = MACROS.filter((macro) => Math.round(totals[macro]) > 0);

  return (
    <Card>
      <Row
        accessible
        aria-label={formatAmount(totals.kcal, 'kcal')}
        gap="sm"
        align="baseline"
        canWrap
      >
        <Text variant="display">{formatInteger(totals.kcal)}</Text>
        <Text color="textSecondary">{t('units.kcal')}</Text>
      </Row>
      {presentMacros.length > 0 && (
        <Row gap="xs" aria-hidden>
          {presentMacros.map((macro) => (
            <View
              key={macro}
              style={[
                styles.marker,
                { flexGrow: totals[macro], backgroundColor: colors[MACRO_COLORS[macro]] },
              ]}
            />
          ))}
        </Row>
      )}
      <Row gap="md" canWrap>
        {MACROS.map((macro) => (
          <Column key={macro} accessible style={styles.macro}>
            <Row gap="xs">
              <View style={[styles.marker, { backgroundColor: colors[MACRO_COLORS[macro]] }]} />
              <Text variant="captionStrong" color="textSecondary">
                {t(`meal.macros.${macro}`)}
              </Text>
            </Row>
            <Text variant="subheading">{formatAmount(totals[macro], 'g')}</Text>
          </Column>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  marker: { width: spacing.sm, height: spacing.sm, borderRadius: radii.full },
  macro: { flexGrow: 1 },
});
