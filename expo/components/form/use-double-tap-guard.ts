import { useRef } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 400;

/**
 * Wraps `onPress` so that it ignores the second tap of a double tap. For an action that the user
 * may repeat; one that closes its screen needs `useMutateOnce`.
 */
export function useDoubleTapGuard<Value>(onPress: (value: Value) => void): (value: Value) => void {
  const lastPressAtMsRef = useRef(-Infinity);
  return (value) => {
    const nowMs = performance.now();
    if (nowMs - lastPressAtMsRef.current >= DOUBLE_TAP_INTERVAL_MS) {
      lastPressAtMsRef.current = nowMs;
      onPress(value);
    }
  };
}
