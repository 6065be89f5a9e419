import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { Row } from './Layout';
import { Text } from './Text';
import { FLOATING_SHADOW, radii, spacing, TOUCH_TARGET_SIZE } from './tokens';
import { Touchable } from './Touchable';
import { useColors } from './use-colors';

const VISIBILITY_MS = 6000;

/** Clears the tab bar with its floating button, and a screen's footer. */
const BOTTOM_OFFSET = 136;

interface ToastProps {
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

function ToastView({ text, action }: ToastProps): ReactNode {
  const colors = useColors();

  function handleAction(): void {
    hideToast();
    action?.onPress();
  }

  return (
    <Row justify="space-between" style={[styles.toast, { backgroundColor: colors.text }]}>
      <Text variant="detail" color="page" style={styles.cell}>
        {text}
      </Text>
      {action && (
        <Touchable aria-label={action.label} onPress={handleAction} style={styles.cell}>
          <Text variant="label" color="actionSurface">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const TOAST_CONFIG: ToastConfig = {
  // A hidden toast stays mounted off screen, where a screen reader could still reach its action.
  message: ({ isVisible, props }) => isVisible && <ToastView {...(props as ToastProps)} />,
};

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
      keyboardOffset={BOTTOM_OFFSET}
    />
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
  cell: { justifyContent: 'center', paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
