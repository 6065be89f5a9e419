import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Column, Row } from './Layout';
import { Text } from './Text';
import { radii, spacing } from './tokens';
import { Touchable } from './Touchable';
import { useColors } from './use-colors';

/** Points of window width that a label needs for each character, with all padding included. */
const WIDTH_PER_CHARACTER = 13;

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Segments are equal if the longest label allows. Otherwise they follow their labels and wrap. */
export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const colors = useColors();
  const { width, fontScale } = useWindowDimensions();
  const maxLabelLength = Math.max(...options.map((option) => option.label.length));
  const hasEqualWidths = maxLabelLength * WIDTH_PER_CHARACTER * fontScale <= width / options.length;
  // The shares add up to under 100%, so that a rounding error cannot wrap the last segment.
  const minWidth = `${99.9 / options.length}%` as const;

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
            style={[styles.target, hasEqualWidths && { minWidth }]}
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
  segment: {
    flexGrow: 1,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
  },
});
