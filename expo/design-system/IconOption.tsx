import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { type DimensionValue, StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { radii, spacing } from './tokens';
import { Touchable } from './Touchable';
import { useColors } from './use-colors';

interface IconOptionProps {
  icon: LucideIcon;
  label: string;
  labelVariant: 'caption' | 'micro';
  isSelected: boolean;
  /** Decides how many options share a row. */
  minWidth: DimensionValue;
  onPress: () => void;
}

/** One option of a single choice, as an icon above its label. */
export function IconOption({
  icon,
  label,
  labelVariant,
  isSelected,
  minWidth,
  onPress,
}: IconOptionProps): ReactNode {
  const colors = useColors();
  const color = isSelected ? 'action' : 'textSecondary';
  const selectedStyle = { backgroundColor: colors.actionSurface, borderColor: colors.action };
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, { minWidth }, isSelected && selectedStyle]}
    >
      <Icon icon={icon} color={color} />
      <Text variant={labelVariant} color={color}>
        {label}
      </Text>
    </Touchable>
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
