import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from './Layout';
import { Text } from './Text';
import { radii, spacing } from './tokens';
import { Touchable } from './Touchable';
import { useColors } from './use-colors';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const colors = useColors();
  return (
    <Row
      role="radiogroup"
      aria-label={label}
      align="stretch"
      canWrap
      style={[styles.track, { backgroundColor: colors.track }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <Column
              justify="center"
              style={[styles.segment, isSelected && { backgroundColor: colors.action }]}
            >
              <Text variant="label" color={isSelected ? 'onAction' : 'text'} align="center">
                {option.label}
              </Text>
            </Column>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.button },
  target: { flexGrow: 1, flexShrink: 1, padding: spacing.xs },
  segment: { flexGrow: 1, padding: spacing.sm, borderRadius: radii.input },
});
