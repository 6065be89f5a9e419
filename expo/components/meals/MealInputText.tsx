import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text } from '@/design-system/Text';
import { spacing } from '@/design-system/tokens';

/** Quotes what the user typed or said. */
export function MealInputText({ text }: { text: string | null }): ReactNode {
  const { t } = useTranslation();
  if (!text) {
    return null;
  }
  return (
    <Text variant="detail" color="textSecondary" style={styles.quote}>
      {t('mealDetail.quote', { text })}
    </Text>
  );
}

const styles = StyleSheet.create({
  quote: { paddingHorizontal: spacing.lg },
});
