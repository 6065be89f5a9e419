import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import Toast from 'react-native-toast-message';

import { Text } from './Text';
import { durationsMs, FLOATING_SHADOW, radii, spacing, TOUCH_TARGET_SIZE } from './tokens';
import { Touchable } from './Touchable';
import { useColors } from './use-colors';
import { useHasLargeFont } from './use-has-large-font';

const VISIBILITY_MS = 6000;

export interface ToastProps {
  text: string;
  action?: { label: string; onPress: () => void };
}

/** Replaces the visible toast. */
export function showToast(props: ToastProps): void {
  Toast.show({ type: 'message', props, visibilityTime: VISIBILITY_MS });
  AccessibilityInfo.announceForAccessibility(props.text);
}

export function hideToast(): void {
  Toast.hide();
}

export function ToastView({ text, action }: ToastProps): ReactNode {
  const colors = useColors();
  const hasLargeFont = useHasLargeFont();

  function handleAction(): void {
    hideToast();
    action?.onPress();
  }

  return (
    <Animated.View
      entering={FadeIn.duration(durationsMs.short)}
      style={[styles.toast, !hasLargeFont && styles.row, { backgroundColor: colors.text }]}
    >
      <Text variant="detail" color="page" style={styles.text}>
        {text}
      </Text>
      {action && (
        <Touchable aria-label={action.label} onPress={handleAction} style={styles.action}>
          <Text variant="label" color="actionSurface" align="right">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    minHeight: TOUCH_TARGET_SIZE,
    marginHorizontal: spacing.lg,
    borderRadius: radii.button,
    boxShadow: FLOATING_SHADOW,
  },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  text: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  action: { justifyContent: 'center', paddingHorizontal: spacing.lg },
});
