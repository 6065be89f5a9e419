import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { type GestureResponderEvent, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastPosition } from 'react-native-toast-message';

import { Column } from './Layout';
import { type ToastProps, ToastView } from './Toast';
import { TOUCH_TARGET_SIZE } from './tokens';

/** Clears a screen's header. */
const TOP_OFFSET = 64;
/** Clears the tab bar with its floating button, and a screen's footer. */
const BOTTOM_OFFSET = 136;
/** Two lines at font scale 1. */
const TOAST_HEIGHT = 66;

/** The library's slide ignores Reduce Motion. `ToastView` fades in instead. */
const NO_ANIMATION = { type: 'timing', duration: 0 } as const;

const TOAST_CONFIG: ToastConfig = {
  // A hidden toast stays mounted off screen, where a screen reader could still reach its action.
  message: ({ isVisible, props }) => isVisible && <ToastView {...(props as ToastProps)} />,
};

/**
 * Shows toasts over `children`. A toast opens at the bottom, unless it would cover the control that
 * was touched last: a second tap on that control would then press Undo.
 */
export function ToastHost({ children }: PropsWithChildren): ReactNode {
  const insets = useSafeAreaInsets();
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const [nextPosition, setNextPosition] = useState<ToastPosition>('bottom');
  const bottomOffset = insets.bottom + BOTTOM_OFFSET;

  /** Returns `false`, so the touch still goes to its target. */
  function updateNextPosition({ nativeEvent: { pageY } }: GestureResponderEvent): boolean {
    const toastBottomY = windowHeight - bottomOffset;
    const toastTopY = toastBottomY - TOAST_HEIGHT * fontScale;
    const isTouchCovered =
      pageY > toastTopY - TOUCH_TARGET_SIZE && pageY < toastBottomY + TOUCH_TARGET_SIZE;
    setNextPosition(isTouchCovered ? 'top' : 'bottom');
    return false;
  }

  return (
    <>
      <Column flex={1} onStartShouldSetResponderCapture={updateNextPosition}>
        {children}
      </Column>
      <Toast
        config={TOAST_CONFIG}
        animationConfig={NO_ANIMATION}
        position={nextPosition}
        topOffset={insets.top + TOP_OFFSET}
        bottomOffset={bottomOffset}
        keyboardOffset={BOTTOM_OFFSET}
      />
    </>
  );
}
