import { type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { Column, Row } from './Layout';
import { Text } from './Text';
import { radii, spacing, TOUCH_TARGET_SIZE, typography } from './tokens';
import { useColors } from './use-colors';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Hides the caption above the field. Screen readers still get `label`. */
  isLabelHidden?: boolean;
  unit?: string;
  errorText?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  unit,
  errorText,
  accessibilityLabel = label,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactNode {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.action : colors.outline;
  const borderColor = errorText ? colors.danger : validBorderColor;

  return (
    <Column gap="xs">
      {!isLabelHidden && (
        <Text variant="captionStrong" color="textSecondary" aria-hidden>
          {label}
        </Text>
      )}
      <Row gap="xs" style={[styles.frame, { backgroundColor: colors.card, borderColor }]}>
        <TextInput
          {...inputProps}
          aria-label={accessibilityLabel}
          accessibilityHint={errorText ?? unit}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.action}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, { color: colors.text }, style]}
        />
        {unit !== undefined && (
          <Text variant="detail" color="textSecondary" aria-hidden>
            {unit}
          </Text>
        )}
      </Row>
      {errorText !== undefined && (
        <Text variant="caption" color="danger" role="alert">
          {errorText}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { paddingRight: spacing.md, borderRadius: radii.input, borderWidth: 1 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    paddingLeft: spacing.md,
    paddingVertical: spacing.md,
    fontSize: typography.body.fontSize,
    // The frame's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
