import { useRef } from 'react';

export const DOUBLE_TAP_INTERVAL_MS = 400;

/**
 * Wraps `onPress` so that it ignores the second tap of a double tap. For an action that the user
 * may repeat; one that closes its screen needs `useMutateOnce`.
 */
export function useDoubleTapGuard<Value>(onPress: (value: Value) => void): (value: Value) => void {
  const isLockedRef = useRef(false);
  return (value) => {
    if (isLockedRef.current) {
      return;
    }
    isLockedRef.current = true;
    // A slow render can delay the second tap's handler beyond the interval, so timestamps would
    // accept it. The timer's callback is queued after that tap.
    setTimeout(() => {
      isLockedRef.current = false;
    }, DOUBLE_TAP_INTERVAL_MS);
    onPress(value);
  };
}
