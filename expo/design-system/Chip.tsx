import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { radii, spacing } from './tokens';
import { Touchable } from './Touchable';
import { useColors } from './use-colors';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  /** Makes the chip one option of a single choice. Omit it for a chip that performs an action. */
  isSelected?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  icon,
  isSelected,
  accessibilityLabel = label,
}: ChipProps): ReactNode {
  const colors = useColors();
  const surface = isSelected
    ? { backgroundColor: colors.actionSurface, borderColor: colors.action }
    : { backgroundColor: colors.card, borderColor: colors.outline };
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <Row gap="xs" justify="center" style={[styles.chip, surface]}>
        {icon && <Icon icon={icon} color="action" size="small" />}
        <Text variant="label" color={isSelected ? 'action' : 'text'}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', flexShrink: 1 },
  chip: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
  },
});
