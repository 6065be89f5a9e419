import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/design-system/Icon';
import { Text } from '@/design-system/Text';
import { FLOATING_SHADOW, radii, spacing } from '@/design-system/tokens';
import { Touchable } from '@/design-system/Touchable';
import { useColors } from '@/design-system/use-colors';
import { useHasLargeFont } from '@/design-system/use-has-large-font';

export const LOG_MEAL_BUTTON_HEIGHT = 56;

/** Floats over Today. At a large font size it shows only its icon. */
export function LogMealButton(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const hasLargeFont = useHasLargeFont();
  return (
    <Touchable
      aria-label={t('today.logMeal')}
      onPress={() => router.navigate('/log-meal')}
      style={[styles.button, { backgroundColor: colors.action }]}
    >
      <Icon icon={Plus} color="onAction" size="large" />
      {!hasLargeFont && (
        <Text variant="subheading" color="onAction" style={styles.label}>
          {t('today.logMeal')}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    height: LOG_MEAL_BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.full,
    boxShadow: FLOATING_SHADOW,
  },
  label: { marginHorizontal: spacing.sm },
});
