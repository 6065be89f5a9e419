import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { radii, spacing } from './tokens';
import { Touchable } from './Touchable';
import { useColors } from './use-colors';

interface RadioRowProps {
  title: string;
  subtitle: string;
  isSelected: boolean;
  onPress: () => void;
}

/** One option of a single choice whose options need an explanation. */
export function RadioRow({ title, subtitle, isSelected, onPress }: RadioRowProps): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      role="radio"
      aria-label={`${title}, ${subtitle}`}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.row, isSelected && { backgroundColor: colors.actionSurface }]}
    >
      {isSelected ? <Icon icon={CircleCheck} color="action" /> : <Icon icon={Circle} />}
      <Column flex={1}>
        <Text variant="label">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {subtitle}
        </Text>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
  },
});
